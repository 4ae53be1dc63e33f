import {
  formatLabel,
  gamesPlayed,
  isolated,
  matchTitle,
  scoreLine,
  scoresLabel,
  sideName,
  type MatchChange,
  type Outcome,
  type Players,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Section } from '@/components/layout';
import { queenLine } from '@/components/result/gameWording';
import { dateAndTime } from '@/components/shared';
import { Text } from '@/components/ui';

const VERBS: Record<MatchChange['kind'], string> = {
  added: 'added this result',
  corrected: 'corrected the result',
  voided: 'voided the result',
  restored: 'restored the result',
  reopened: 'reopened the result with Undo',
  sent: 'sent this match from their device',
  accepted: 'accepted it',
};

const STATES: Partial<Record<Outcome['status'], string>> = {
  live: 'unfinished at ',
  abandoned: 'abandoned at ',
  void: 'void, ',
};

/** A carrom board also names its winner and queen, since its score may tell neither. */
function scoreText({ games, setup }: Outcome, players: Players): string {
  const { ending } = games.at(-1) ?? {};
  if (ending && setup) return `${scoreLine(setup, games)}, to ${sideName(players, ending.winner)}`;
  return gamesPlayed(games)
    .map((game) => {
      const winner = game.winner ? ` to ${sideName(players, game.winner)}` : '';
      return scoresLabel(game) + (game.queen ? `${winner} (${queenLine(players, game)})` : '');
    })
    .join(', ');
}

/** Names the players and the format only where the change touched them. */
function describe(outcome: Outcome, other: Outcome | null, seated: Players): string {
  const { status, setup, players } = outcome;
  const format =
    setup && other?.setup && formatLabel(setup) !== formatLabel(other.setup) && formatLabel(setup);
  const score = (STATES[status] ?? '') + scoreText(outcome, players ?? seated);
  return [players && matchTitle(players), format, score].filter(Boolean).join(' · ');
}

function headline({ kind, by, before, after }: MatchChange): string {
  const restored = kind === 'corrected' && before?.status === 'void' && after.status !== 'void';
  const marked = kind === 'sent' && after.status === 'corrected';
  const also = restored ? ' and restored it' : marked ? ', with a correction that it held' : '';
  return `${isolated(by)} ${VERBS[kind]}${also}`;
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
        {changes.map((change, index) => {
          const { kind, at, before, after } = change;
          // The players of that time are those whom the next change of seats found.
          const seated =
            changes.slice(index).find((later) => later.before?.players)?.before?.players ?? players;
          return (
            <View key={index} accessible>
              <Text variant="strong">{headline(change)}</Text>
              <Text variant="caption">{dateAndTime(at)}</Text>
              {before && kind !== 'restored' && (
                <Text>{`Before: ${describe(before, after, seated)}`}</Text>
              )}
              {kind !== 'voided' && kind !== 'accepted' && (
                <Text>{`After: ${describe(after, before, seated)}`}</Text>
              )}
            </View>
          );
        })}
      </Card>
    </Section>
  );
}
