import type { Size } from '@mistmark/domain';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size, and the onLayout that keeps it current. Null until it has been laid out. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  return [
    size,
    ({ nativeEvent: { layout } }) =>
      layout.width > 0 && setSize({ width: layout.width, height: layout.height }),
  ];
}
