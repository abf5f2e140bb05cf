import { useIsFocused } from 'expo-router';
import { use, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { OwnLayer } from '@/components/ui/Overlay';
import { onFocusAstray } from '@/platform/keyboard';
import { useFeedback } from '@/stores/feedback';
import { useSession } from '@/stores/session';

/**
 * Props that keep a screen's or an overlay's main field ready for a scanner or a keyboard while nothing covers it.
 * The on-screen keyboard stays down until the field is touched.
 */
export function useStandingFocus() {
  const ref = useRef<TextInput>(null);
  const [touched, setTouched] = useState(false);
  const ownLayer = use(OwnLayer);
  const covered = useFeedback(
    ({ layers, question }) => layers.some((layer) => layer > ownLayer) || question !== null,
  );
  const locked = useSession((session) => session.locked);
  const inFront = useIsFocused() && !covered && !locked;

  useEffect(() => {
    if (!inFront) return;
    const focus = () => ref.current?.focus();
    focus();
    // A browser hands the focus back to a closed dialog's button just after this.
    const frame = requestAnimationFrame(focus);
    const unsubscribe = onFocusAstray(focus);
    return () => {
      cancelAnimationFrame(frame);
      unsubscribe();
    };
  }, [inFront]);

  return {
    ref,
    showSoftInputOnFocus: touched,
    onTouchStart: () => setTouched(true),
    onBlur: () => setTouched(false),
  };
}
