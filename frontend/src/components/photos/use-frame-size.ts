import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from './photo-layout';

/** A view's size once it is laid out. A screen that goes behind another measures zero, which is ignored. */
export function useFrameSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };
  return [size, measure];
}
