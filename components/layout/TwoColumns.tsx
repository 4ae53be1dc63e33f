import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Each column then has at least a small phone's width. */
export const SIDE_BY_SIDE_FROM = 720;

const GAPS = {
  sections: { across: 'gap-6', down: 'gap-2' },
  cards: { across: 'gap-3', down: 'gap-3' },
};

interface TwoColumnsProps {
  of?: keyof typeof GAPS;
  /** For content that needs other room than most. */
  sideBySide?: boolean;
  children: [ReactNode, ReactNode];
}

/** Two parts, side by side where there is room and otherwise one above the other. */
export function TwoColumns({ of = 'sections', children, ...props }: TwoColumnsProps): ReactElement {
  const { width } = useWindowDimensions();
  const sideBySide = props.sideBySide ?? width >= SIDE_BY_SIDE_FROM;
  const { across, down } = GAPS[of];
  const column = sideBySide ? `flex-1 ${down}` : down;
  return (
    <View className={sideBySide ? `flex-row items-start ${across}` : down}>
      <View className={column}>{children[0]}</View>
      <View className={column}>{children[1]}</View>
    </View>
  );
}
