import { sideName, SIDES, type Side } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout';
import { SIDE_COLORS, type Players } from '@/components/setup';
import { Icon, Text } from '@/components/ui';
import { colors } from '@/constants/theme';

interface FinalScoreProps {
  players: Players;
  score: Record<Side, number>;
  winner: Side | null;
}

/** The board in small: each side's colour and final number, with a cup for the winner. */
export function FinalScore({ players, score, winner }: FinalScoreProps): ReactElement {
  const fontSize = Math.max(score.A, score.B) > 99 ? 72 : 96;
  return (
    <Card className="flex-row gap-[3px] overflow-hidden border-0 p-0">
      {SIDES.map((side) => (
        <View
          key={side}
          className="flex-1 items-center px-[8px] py-[16px]"
          style={{ backgroundColor: SIDE_COLORS[side] }}
        >
          <View className="h-[28px]">
            {side === winner && (
              <Icon name="emoji-events" label="Winner" size={28} color={colors.surface} />
            )}
          </View>
          <Text
            testID={`score-${side}`}
            variant="score"
            allowFontScaling={false}
            className="text-white"
            style={{ fontSize, lineHeight: fontSize * 1.15 }}
          >
            {score[side]}
          </Text>
          <Text variant="strong" className="max-w-full text-center text-lg text-white">
            {sideName(players, side)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
