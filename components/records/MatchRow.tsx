import {
  countedWinner,
  ENDING_LABELS,
  endingOf,
  formatLabel,
  hasScore,
  headlineScore,
  matchTitle,
  nightLabel,
  sideName,
  SIDES,
  SPORT_LABELS,
  wasTyped,
  winnerLabel,
} from '@club-scoreboard/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout';
import { SIDE_COLORS } from '@/components/setup';
import { clockTime, dateAndTime, Pill } from '@/components/shared';
import { Icon, Pressable, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { RecordedMatch } from '@/hooks/records/useMatchRecord';

import { hasFormat, statusPill } from './wording';

interface MatchRowProps {
  match: RecordedMatch;
  /** For a list that spans nights. */
  dated?: boolean;
  unsynced?: boolean;
}

function caption(match: RecordedMatch, dated: boolean): string {
  const { setup, club, startedAt, nightDate, games } = match;
  const ending = endingOf(games);
  const typed = wasTyped(match);
  const parts = dated
    ? [
        typed && nightDate ? nightLabel(nightDate) : dateAndTime(startedAt),
        SPORT_LABELS[setup.sport],
        !club && 'Casual',
      ]
    : [!typed && clockTime(startedAt), club?.stationLabel, hasFormat(match) && formatLabel(setup)];
  return [...parts, ending && ENDING_LABELS[ending]].filter(Boolean).join(' · ');
}

/** A result as a fixture list shows it: a line for each side, and the winner in bold. */
export function MatchRow({ match, dated = false, unsynced }: MatchRowProps): ReactElement {
  const { id, setup, players, games } = match;
  // Lists are not fetched again at each point, so a live score from the server would be old.
  const isOld = match.status === 'live' && !unsynced;
  const score = isOld || !hasScore(games) ? null : headlineScore(setup, games);
  const winner = countedWinner(match);
  const pill = statusPill(match);
  const spoken = [
    score ? `${matchTitle(players)}, ${score.A} to ${score.B}` : matchTitle(players),
    winner && winnerLabel(setup, players, winner),
    pill?.label,
    unsynced && 'Not synced',
    caption(match, dated),
  ];
  return (
    <Card testID="match-row" className="p-0">
      <Pressable
        role="button"
        aria-label={spoken.filter(Boolean).join('. ')}
        onPress={() => router.navigate(`/record/${id}`)}
        className="gap-0.5 rounded-xl px-4 py-2.5 active:bg-chip"
      >
        <View className="min-h-6 flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption" className="shrink grow">
            {caption(match, dated)}
          </Text>
          {pill && <Pill {...pill} />}
          {unsynced && <Pill tone="warning" label="Not synced" />}
        </View>
        {SIDES.map((side) => {
          const color = side === winner ? SIDE_COLORS[side] : colors.muted;
          return (
            <View key={side} className="min-h-7 flex-row items-center gap-2">
              <View
                className="h-5 w-1 rounded-full"
                style={{ backgroundColor: SIDE_COLORS[side] }}
              />
              <Text variant={side === winner ? 'strong' : 'body'} className="min-w-0 flex-1">
                {sideName(players, side)}
              </Text>
              {side === winner && <Icon name="emoji-events" size={18} color={color} />}
              <Text variant="score" className="min-w-7 text-right" style={{ color }}>
                {score?.[side]}
              </Text>
            </View>
          );
        })}
      </Pressable>
    </Card>
  );
}
