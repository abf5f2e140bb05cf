import type * as native from './keyboard';

export const clearsAtOnce: typeof native.clearsAtOnce = true;

/** A clicked button keeps the focus, and a scan's Enter would press it again. Focus moved on keydown gets that key. */
export const onFocusAstray: typeof native.onFocusAstray = (listener) => {
  function onKeyDown({ key, ctrlKey, metaKey, target }: KeyboardEvent) {
    if (/^\S$/u.test(key) && !ctrlKey && !metaKey && !(target instanceof HTMLInputElement)) listener();
  }
  document.addEventListener('keydown', onKeyDown, true);
  return () => document.removeEventListener('keydown', onKeyDown, true);
};
