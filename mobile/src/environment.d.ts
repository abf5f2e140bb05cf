/// <reference types="nativewind/types" />

declare module '*.css';
declare module '*.wasm' {
  const asset: number;
  export default asset;
}
declare module '*.wav' {
  /** An address in a browser, and an asset's number on a tablet. */
  const source: string | number;
  export default source;
}
