import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '@/components/ui/Icon';
import { placesMoved } from './drop-place';

interface DraggableRowsProps<Item> {
  items: Item[];
  renderRow: (item: Item) => ReactNode;
  onMove: (id: string, places: number) => void;
}

/** Rows, each with a handle that drags it to another place. */
export function DraggableRows<Item extends { id: string; name: string }>({
  items,
  renderRow,
  onMove,
}: DraggableRowsProps<Item>) {
  const { t } = useTranslation();
  const [measured, setMeasured] = useState<Record<string, number>>({});
  const [drag, setDrag] = useState<{ index: number; by: number } | null>(null);
  const heights = items.map(({ id }) => measured[id] ?? 0);

  /** The dragged row follows the finger, and those that it has passed make way. */
  function offsetOf(index: number): number {
    if (!drag) return 0;
    if (index === drag.index) return drag.by;
    const [away, places] = [index - drag.index, placesMoved(heights, drag.index, drag.by)];
    return away * places > 0 && Math.abs(away) <= Math.abs(places)
      ? -Math.sign(away) * (heights[drag.index] ?? 0)
      : 0;
  }
  const panOf = (id: string, index: number) =>
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(1)
      .onUpdate(({ translationY }) => setDrag({ index, by: translationY }))
      .onEnd(({ translationY }, dropped) => dropped && onMove(id, placesMoved(heights, index, translationY)))
      .onFinalize(() => setDrag(null));

  return (
    <View>
      {items.map((item, index) => (
        <View
          key={item.id}
          onLayout={({ nativeEvent: { layout } }) =>
            setMeasured((all) => ({ ...all, [item.id]: layout.height }))
          }
          className="flex-row bg-background"
          style={{ transform: [{ translateY: offsetOf(index) }], zIndex: index === drag?.index ? 1 : 0 }}
        >
          <GestureDetector gesture={panOf(item.id, index)}>
            <View
              collapsable={false}
              role="img"
              aria-label={t('Drag {{name}}', { name: item.name })}
              className="w-12 items-center justify-center border-b border-rule"
            >
              <Icon name="menu" tone="subtle" />
            </View>
          </GestureDetector>
          <View className="flex-1">{renderRow(item)}</View>
        </View>
      ))}
    </View>
  );
}
