import {
  gamesPlayed,
  scoresLabel,
  type Game,
  type Players,
  type Setup,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout';
import { SIDE_COLORS } from '@/components/setup';
import { Text } from '@/components/ui';

import { gameDetails, gameTitle } from './gameWording';

interface GameListProps {
  setup: Setup;
  players: Players;
  games: readonly Game[];
}

/** Each game's winner, score and queen. */
export function GameList({ setup, players, games }: GameListProps): ReactElement | null {
  if (games.length === 0) return null;
  return (
    <Card testID="games">
      {gamesPlayed(games).map((game, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="strong" style={game.winner && { color: SIDE_COLORS[game.winner] }}>
              {gameTitle(setup, players, games, index)}
            </Text>
            {setup.sport === 'carrom' && (
              <Text variant="caption">{gameDetails(setup, players, game)}</Text>
            )}
          </View>
          <Text variant="score">{scoresLabel(game)}</Text>
        </View>
      ))}
    </Card>
  );
}
