import {
  gameNoun,
  nameAt,
  sideName,
  type Game,
  type Players,
  type Setup,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout';
import { SIDE_COLORS } from '@/components/setup';
import { Text } from '@/components/ui';

interface GameListProps {
  setup: Setup;
  players: Players;
  games: readonly Game[];
}

export function gameTitle(setup: Setup, players: Players, { winner }: Game, index: number): string {
  return `${gameNoun(setup)} ${index + 1} · ${winner ? sideName(players, winner) : 'unfinished'}`;
}

export function queenLine(players: Players, { queen }: Game): string | null {
  if (!queen) return null;
  return queen === 'none' ? 'Queen not covered' : `Queen: ${nameAt(players, queen)}`;
}

/** Each game's winner, score and queen. */
export function GameList({ setup, players, games }: GameListProps): ReactElement | null {
  if (games.length === 0) return null;
  return (
    <Card testID="games">
      {games.map((game, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="strong" style={game.winner && { color: SIDE_COLORS[game.winner] }}>
              {gameTitle(setup, players, game, index)}
            </Text>
            {game.queen && <Text variant="caption">{queenLine(players, game)}</Text>}
          </View>
          <Text variant="score">
            {game.scoreA}–{game.scoreB}
          </Text>
        </View>
      ))}
    </Card>
  );
}
