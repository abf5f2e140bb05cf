import { Keyboard } from 'react-native';

/** A tablet's field is cleared a moment after it is asked to be, and not at all if typing has gone on meanwhile. */
export const clearsAtOnce: boolean = false;

/** Calls back when the field that takes scans may have lost the focus to nothing in particular. */
export function onFocusAstray(listener: () => void): () => void {
  const subscription = Keyboard.addListener('keyboardDidHide', listener);
  return () => subscription.remove();
}
