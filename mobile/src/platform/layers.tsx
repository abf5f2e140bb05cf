import { FiberProvider, useContextBridge } from 'its-fine';
import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { useBackButton } from '@/hooks/useBackButton';

export interface LayerProps {
  title: string;
  /** It is out of sight and reach, but keeps its place among the layers. */
  hidden?: boolean;
  /** Called for Android's Back button and a browser's Escape key. */
  onClose: () => void;
  children: ReactNode;
}

/** In the order of their opening. */
const useLayers = create(() => new Map<string, LayerProps>());

function editLayers(edit: (layers: Map<string, LayerProps>) => void): void {
  const layers = new Map(useLayers.getState());
  edit(layers);
  useLayers.setState(layers, true);
}

/**
 * Draws its children in the `LayerHost`, with the contexts that they would have here.
 * Not a `Modal`: iOS loses those that nest or swap, and opens no share sheet while one closes.
 */
export function Layer({ children, ...layer }: LayerProps): ReactNode {
  const id = useId();
  const Contexts = useContextBridge();
  useLayoutEffect(() =>
    editLayers((layers) => layers.set(id, { ...layer, children: <Contexts>{children}</Contexts> })),
  );
  useLayoutEffect(() => () => editLayers((layers) => layers.delete(id)), [id]);
  // Or a scanner would go on typing into a field that is no longer in front.
  useLayoutEffect(() => Keyboard.dismiss(), [layer.hidden]);
  return null;
}

/** Never flattened, since that would attach the views inside anew whenever they are covered. */
const reachable = (inFront: boolean) =>
  ({ collapsable: false, 'aria-hidden': !inFront, pointerEvents: inFront ? 'auto' : 'none' }) as const;

/** Draws every layer over its children. Only the top one takes touches, Back and a screen reader's attention. */
export function LayerHost({ children }: { children: ReactNode }): ReactNode {
  const layers = useLayers();
  const top = [...layers.values()].findLast(({ hidden }) => !hidden);
  useBackButton(top?.onClose);
  return (
    <FiberProvider>
      <View style={{ flex: 1 }} {...reachable(!top)}>
        {children}
      </View>
      {[...layers].map(([id, layer]) => (
        <View
          key={id}
          role="dialog"
          aria-label={layer.title}
          onAccessibilityEscape={layer.onClose}
          style={layer.hidden ? { display: 'none' } : StyleSheet.absoluteFill}
          {...reachable(layer === top)}
        >
          {layer.children}
        </View>
      ))}
    </FiberProvider>
  );
}
