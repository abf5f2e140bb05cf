import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { FeedbackOutlet } from '@/components/shared/FeedbackOutlet';
import { watchTouches } from '@/lib/activity';
import { Layer } from '@/platform/layers';
import { useFeedback } from '@/stores/feedback';

export interface OverlayProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** True in the screens that the PIN Lock hides. Their overlays step aside with them. */
export const BehindLock = createContext(false);

/** The number of the overlay around a component, or 0 on a screen. */
export const OwnLayer = createContext(0);

let opened = 0;
const nextLayer = () => ++opened;

/** A layer over the whole app. It is open while it is rendered. */
export function Overlay({ title, onClose, children }: OverlayProps) {
  const [layer] = useState(nextLayer);
  const hidden = use(BehindLock);
  useEffect(() => {
    if (hidden) return;
    // A notice about the screen beneath would only cover this layer.
    useFeedback.setState(({ layers }) => ({ layers: [...layers, layer], notice: null }));
    return () =>
      useFeedback.setState(({ layers }) => ({ layers: layers.filter((other) => other !== layer) }));
  }, [layer, hidden]);

  return (
    <Layer {...{ title, hidden, onClose }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }} {...watchTouches}>
        <OwnLayer value={layer}>{children}</OwnLayer>
        <FeedbackOutlet layer={layer} />
      </KeyboardAvoidingView>
    </Layer>
  );
}
