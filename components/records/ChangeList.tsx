import {
  gamesPlayed,
  sideName,
  type MatchChange,
  type Outcome,
  type Players,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Section } from '@/components/layout';
import { queenLine } from '@/components/result/GameList';
import { dateAndTime } from '@/components/shared';
import { Text } from '@/components/ui';

const VERBS: Record<MatchChange['kind'], string> = {
  added: 'added this result',
  corrected: 'corrected the result',
  voided: 'voided the result',
  restored: 'restored the result',
};

const STATES: Partial<Record<Outcome['status'], string>> = {
  live: 'unfinished at ',
  abandoned: 'abandoned at ',
  void: 'void, ',
};

/** A carrom board also names its winner and queen, since its score may tell neither. */
function describe({ status, games }: Outcome, players: Players): string {
  const lines = gamesPlayed(games).map((game) => {
    const score = `${game.scoreA}–${game.scoreB}`;
    const winner = game.winner ? ` to ${sideName(players, game.winner)}` : '';
    return game.queen ? `${score}${winner} (${queenLine(players, game)})` : score;
  });
  return (STATES[status] ?? '') + lines.join(', ');
}

export function ChangeList({
  changes,
  players,
}: {
  changes: readonly MatchChange[];
  players: Players;
}): ReactElement | null {
  if (changes.length === 0) return null;
  return (
    <Section title="Changes" testID="changes">
      <Card>
        {changes.map(({ kind, by, at, before, after }, index) => (
          <View key={index} accessible>
            <Text variant="strong">{`${by} ${VERBS[kind]}`}</Text>
            <Text variant="caption">{dateAndTime(at)}</Text>
            {before && kind !== 'restored' && <Text>{`Before: ${describe(before, players)}`}</Text>}
            {kind !== 'voided' && <Text>{`After: ${describe(after, players)}`}</Text>}
          </View>
        ))}
      </Card>
    </Section>
  );
}
