import { execFileSync } from 'node:child_process';
import { Dimensions, Platform } from 'react-native';
import { act, registerCSS, setupAllComponents } from 'react-native-css-interop/test';

export const PHONE = { width: 360, height: 640 };
export const TABLET = { width: 1280, height: 800 };

export const resizeTo = (size) =>
  act(async () => Dimensions.set({ window: { ...size, scale: 1, fontScale: 1 } }));

let css;

/** Gives each `className` the style that Metro would compile for a tablet. Without this, it has none under Jest. */
export function applyNativeStyles() {
  css ??= execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
}
