import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Each column then has at least a small phone's width. */
export const SIDE_BY_SIDE_FROM = 720;

/** Two parts, side by side where there is room and otherwise one above the other. */
export function TwoColumns({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  const sideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  const column = sideBySide ? 'flex-1 gap-2' : 'gap-2';
  return (
    <View className={sideBySide ? 'flex-row items-start gap-6' : 'gap-2'}>
      <View className={column}>{children[0]}</View>
      <View className={column}>{children[1]}</View>
    </View>
  );
}
