import {
  longestRun,
  pointsOnServe,
  sideName,
  SIDES,
  type Players,
  type Rally,
  type Side,
  type Tally,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Section } from '@/components/layout';
import { SIDE_COLORS } from '@/components/setup';
import { Text } from '@/components/ui';

interface Figure {
  label: string;
  of: (side: Side) => string | number;
}

function figuresOf(rallies: readonly Rally[], headToHead: Tally | undefined): Figure[] {
  const onServe = (side: Side): string => {
    const { won, served } = pointsOnServe(rallies, side);
    return `${won}/${served}`;
  };
  const figures: (Figure | false | undefined)[] = [
    rallies.length > 0 && { label: 'Longest run', of: (side) => longestRun(rallies, side) },
    rallies.some((rally) => rally.server) && { label: 'Won on serve', of: onServe },
    headToHead && {
      label: 'All wins against each other',
      of: (side) => (side === 'A' ? headToHead.wins : headToHead.losses),
    },
  ];
  return figures.flatMap((figure) => figure || []);
}

interface SideBySideProps {
  players: Players;
  rallies: readonly Rally[];
  headToHead: Tally | undefined;
}

export function SideBySide({ players, rallies, headToHead }: SideBySideProps): ReactElement | null {
  const figures = figuresOf(rallies, headToHead);
  if (figures.length === 0) return null;
  const place = (side: Side): { color: string; textAlign: 'left' | 'right' } => ({
    color: SIDE_COLORS[side],
    textAlign: side === 'A' ? 'left' : 'right',
  });
  const value = (figure: Figure, side: Side): ReactElement => (
    <Text variant="score" className="min-w-16" style={place(side)}>
      {figure.of(side)}
    </Text>
  );
  const spoken = ({ label, of }: Figure): string =>
    `${label}: ${SIDES.map((side) => `${sideName(players, side)} ${of(side)}`).join(', ')}`;

  return (
    <Section title="Head to head">
      <Card className="gap-2">
        <View className="flex-row gap-3">
          {SIDES.map((side) => (
            <Text key={side} variant="strong" className="min-w-0 flex-1" style={place(side)}>
              {sideName(players, side)}
            </Text>
          ))}
        </View>
        {figures.map((figure) => (
          <View
            key={figure.label}
            accessible
            role="group"
            aria-label={spoken(figure)}
            className="flex-row items-center gap-2 border-t border-line pt-2"
          >
            {value(figure, 'A')}
            <Text variant="caption" className="flex-1 text-center">
              {figure.label}
            </Text>
            {value(figure, 'B')}
          </View>
        ))}
      </Card>
    </Section>
  );
}
