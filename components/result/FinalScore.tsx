import { sideName, SIDES, type Players, type Side } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { scoreSize } from '@/components/scoreboard/frame/scoreboardLayout';
import type { Box } from '@/components/scoreboard/text/fitText';
import { scoreType } from '@/components/scoreboard/text/scoreType';
import { Card } from '@/components/layout';
import { SIDE_COLORS } from '@/components/setup';
import { Icon, Text } from '@/components/ui';
import { colors } from '@/constants/theme';

interface FinalScoreProps {
  players: Players;
  score: Record<Side, number>;
  winner: Side | null;
  /** The room for each side's number. */
  box: Box;
}

/** The board in small: each side's colour and final number, with a cup for the winner. */
export function FinalScore({ players, score, winner, box }: FinalScoreProps): ReactElement {
  const fontSize = scoreSize(box, Math.max(score.A, score.B));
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
            style={scoreType(fontSize)}
          >
            {score[side]}
          </Text>
          <Text
            variant="strong"
            className={`max-w-full text-center text-white ${box.height > 200 ? 'text-3xl' : 'text-lg'}`}
          >
            {sideName(players, side)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
