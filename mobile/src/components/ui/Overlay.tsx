import { useEffect, useId, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal } from 'react-native';
import { FeedbackOutlet } from '@/components/shared/FeedbackOutlet';
import { watchTouches } from '@/lib/activity';
import { useFeedback } from '@/stores/feedback';
import { useSession } from '@/stores/session';

export interface OverlayProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A layer over the whole app. It is open while it is rendered, and steps aside while the till is locked. */
export function Overlay({ title, onClose, children }: OverlayProps) {
  const layer = useId();
  const suspended = useSession(({ locked, userId }) => locked && userId !== null);
  useEffect(() => {
    if (suspended) return;
    // A notice about the screen beneath would only cover this layer.
    useFeedback.setState(({ layers }) => ({ layers: [...layers, layer], notice: null }));
    return () =>
      useFeedback.setState(({ layers }) => ({ layers: layers.filter((other) => other !== layer) }));
  }, [layer, suspended]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={!suspended}
      onRequestClose={onClose}
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }} {...watchTouches}>
        {children}
        <FeedbackOutlet layer={layer} />
      </KeyboardAvoidingView>
    </Modal>
  );
}
