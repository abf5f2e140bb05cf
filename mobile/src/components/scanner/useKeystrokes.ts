import { burstOf, noKeys, withKey } from '@point-sale/core/sales/keystrokes';
import { useRef } from 'react';
import { Platform, type TextInputKeyPressEvent } from 'react-native';

/** Times the keys that a field gets, to tell a keyboard-wedge scanner's from a hand's. */
export function useKeystrokes() {
  const run = useRef(noKeys);
  const burst = () => burstOf(run.current, performance.now());
  return {
    note: (text: string) => void (run.current = withKey(run.current, text, performance.now())),
    /** What has just come at a scanner's pace, if anything has. */
    burst,
    textBeforeBurst: () => run.current.before,
    isLongNumber: () => /^\d{8,}$/.test(run.current.text),
  };
}

/** A field's props that call `end` for the Tab that ends a scan. Any other Tab moves the focus. */
export function useScannersTab({ burst, isLongNumber }: ReturnType<typeof useKeystrokes>, end: () => void) {
  return {
    onKeyPress(event: TextInputKeyPressEvent) {
      if (event.nativeEvent.key !== 'Tab' || !(burst() ?? isLongNumber())) return;
      event.preventDefault();
      end();
    },
    // A tablet does not report a hardware Tab. It only moves the focus on.
    onEndEditing() {
      if (Platform.OS !== 'web' && burst()) end();
    },
  };
}
