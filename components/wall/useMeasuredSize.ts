import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Box } from '@/components/scoreboard/text/fitText';

/** A view's size, and the `onLayout` that keeps it current. */
export function useMeasuredSize(): [Box | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Box | null>(null);
  return [size, ({ nativeEvent }) => setSize(nativeEvent.layout)];
}
