import {
  gamesWon,
  isolated,
  nameAt,
  rulesOf,
  scoresLabel,
  sideName,
  type Players,
  type Setup,
  type SheetLine,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Section } from '@/components/layout';
import { gameDetails, gameName } from '@/components/result/gameWording';
import { SIDE_COLORS } from '@/components/setup';
import { Text } from '@/components/ui';

const FIGURE = 'min-w-14 text-right';

interface ScoreSheetProps {
  setup: Setup;
  players: Players;
  lines: readonly SheetLine[];
}

/** Each carrom board with its break, queen, points and running total. */
export function ScoreSheet({ setup, players, lines }: ScoreSheetProps): ReactElement | null {
  if (lines.length === 0) return null;
  const { addsUp } = rulesOf(setup);
  const totalLabel = addsUp ? 'Total' : 'Games';
  const games = lines.map((line) => line.game);

  const row = ({ game, breaker, total }: SheetLine, index: number): ReactElement => {
    const soFar = games.slice(0, index + 1);
    const running = scoresLabel(
      addsUp ? total : { scoreA: gamesWon(soFar, 'A'), scoreB: gamesWon(soFar, 'B') },
    );
    const title = `${gameName(setup, games, index)} · ${game.winner ? sideName(players, game.winner) : 'unfinished'}`;
    const notes = [
      breaker && `Break: ${isolated(nameAt(players, breaker))}`,
      gameDetails(setup, players, game),
      game.timeUp && "Time's up",
    ]
      .filter(Boolean)
      .join('\n');
    return (
      <View
        key={index}
        role="row"
        accessible
        aria-label={`${title}. ${notes}. Points ${scoresLabel(game)}, ${totalLabel} ${running}`}
        className="flex-row items-center gap-2 border-t border-line py-2"
      >
        <View role="rowheader" className="flex-1">
          <Text variant="strong" style={game.winner && { color: SIDE_COLORS[game.winner] }}>
            {title}
          </Text>
          <Text variant="caption">{notes}</Text>
        </View>
        <Text role="cell" variant="score" className={`${FIGURE} text-base text-muted`}>
          {scoresLabel(game)}
        </Text>
        <Text role="cell" variant="score" className={`${FIGURE} text-base`}>
          {running}
        </Text>
      </View>
    );
  };

  return (
    <Section title="Score sheet">
      <Card testID="games" role="table" aria-label="Score sheet" className="gap-0 py-1">
        <View role="row" className="flex-row gap-2 py-2">
          {['Board', 'Points', totalLabel].map((label, index) => (
            <Text
              key={label}
              role="columnheader"
              variant="caption"
              className={index === 0 ? 'flex-1' : FIGURE}
            >
              {label}
            </Text>
          ))}
        </View>
        {lines.map(row)}
      </Card>
    </Section>
  );
}
