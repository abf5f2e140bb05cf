import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width: 0 until it is laid out. A screen that is hidden behind another keeps the width it had. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setWidth(layout.width);
  };
  return { width, onLayout };
}
