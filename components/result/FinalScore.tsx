import { sideName, SIDES, type Players, type Side } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { scoreSize } from '@/components/scoreboard/frame/scoreboardLayout';
import type { Box } from '@/components/scoreboard/text/fitText';
import { scoreType } from '@/components/scoreboard/text/scoreType';
import { Card } from '@/components/layout';
import { SIDE_COLORS } from '@/components/setup';
import { Icon, Text } from '@/components/ui';
import { colors, fonts } from '@/constants/theme';

interface FinalScoreProps {
  players: Players;
  score: Record<Side, number>;
  winner: Side | null;
  /** The room for each side's number. */
  box: Box;
  /** A line under each side's name. */
  notes?: Record<Side, string>;
  stacked?: boolean;
}

/** Each side's colour and final number, with a cup for the winner. */
export function FinalScore({
  players,
  score,
  winner,
  box,
  notes,
  stacked,
}: FinalScoreProps): ReactElement {
  const fontSize = scoreSize(box, Math.max(score.A, score.B));
  const large = box.height > 200;
  return (
    <Card className={`gap-[3px] overflow-hidden border-0 p-0 ${stacked ? 'flex-col' : 'flex-row'}`}>
      {SIDES.map((side) => (
        <View
          key={side}
          className={`items-center gap-[4px] py-[12px] ${stacked ? 'flex-none' : 'flex-1'}`}
          style={{ backgroundColor: SIDE_COLORS[side] }}
        >
          <View className="h-[28px]">
            {side === winner && (
              <Icon name="emoji-events" label="Winner" size={28} color={colors.surface} />
            )}
          </View>
          <Text
            testID={`score-${side}`}
            allowFontScaling={false}
            className="text-white"
            style={[scoreType(fontSize), { fontFamily: fonts.digits }]}
          >
            {score[side]}
          </Text>
          <Text
            variant="strong"
            className={`max-w-full px-[8px] text-center text-white ${large ? 'text-3xl' : 'text-lg'}`}
          >
            {sideName(players, side)}
          </Text>
          {notes?.[side] ? (
            <Text
              testID={`note-${side}`}
              className={`max-w-full px-[8px] text-center text-white ${large ? 'text-2xl' : 'text-base'}`}
            >
              {notes[side]}
            </Text>
          ) : null}
        </View>
      ))}
    </Card>
  );
}
