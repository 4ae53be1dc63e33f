import { sideName, type Side } from '@club-scoreboard/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { SIDE_COLORS } from '@/components/setup';
import { play } from '@/hooks/scoreboard/play';
import type { MatchFacts } from '@/hooks/scoreboard/useMatchFacts';

import { DIVIDER, type ScoreboardLayout } from './frame/scoreboardLayout';
import { PointButton } from './touch/PointButton';

export interface ScoreboardProps {
  match: MatchFacts;
  layout: ScoreboardLayout;
}

export interface SideProps extends ScoreboardProps {
  side: Side;
}

interface HalfProps extends SideProps {
  /** Whether a tap anywhere on it is a point. */
  scores: boolean;
  children: ReactNode;
}

export function Half({ match, layout, side, scores, children }: HalfProps): ReactElement {
  const name = sideName(match.players, side);
  const common = {
    testID: `half-${side}`,
    style: [styles.half, { backgroundColor: SIDE_COLORS[side], paddingTop: layout.banner }],
  };
  return scores ? (
    <PointButton
      {...common}
      aria-label={`Point for ${name}`}
      onPress={() => play(match.id, { type: 'point', side })}
    >
      {children}
    </PointButton>
  ) : (
    <View {...common} role="group" aria-label={name}>
      {children}
    </View>
  );
}

interface HalvesProps {
  sideBySide: boolean;
  first: Side;
  /** Side A's half, anything between the two, then side B's. */
  children: ReactNode;
}

/** Changing ends reverses the drawing and not the tree, so a screen reader keeps its place. */
export function Halves({ sideBySide, first, children }: HalvesProps): ReactElement {
  const axis = sideBySide ? 'row' : 'column';
  const flexDirection: ViewStyle['flexDirection'] = first === 'A' ? axis : `${axis}-reverse`;
  return <View style={{ flex: 1, flexDirection, columnGap: DIVIDER }}>{children}</View>;
}

const styles = StyleSheet.create({
  half: { flex: 1, alignItems: 'center', overflow: 'hidden', userSelect: 'none' },
});
