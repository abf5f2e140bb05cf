/// <reference types="nativewind/types" />

declare module '*.css';
declare module '*.wasm' {
  const asset: number;
  export default asset;
}
