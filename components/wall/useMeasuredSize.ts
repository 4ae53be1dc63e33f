import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from './wallLayout';

/** A view's size, and the `onLayout` that keeps it current. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  return [size, ({ nativeEvent }) => setSize(nativeEvent.layout)];
}
