import { isolated, type NamedPlayer } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/layout';
import { PlayerLink } from '@/components/players/PlayerLink';
import { Text } from '@/components/ui';

interface FigureRowProps {
  /** With a club, the row leads to its players' pages. */
  clubId?: string;
  players?: NamedPlayer[];
  rank?: number;
  /** In place of the players' names. */
  title?: string;
  subtitle?: string;
  figure: string | number;
  unit?: string;
  testID?: string;
}

export function FigureRow({
  clubId,
  players = [],
  title = players.map(({ name }) => isolated(name)).join(' & '),
  rank,
  figure,
  unit,
  ...row
}: FigureRowProps): ReactElement {
  return (
    <PlayerLink clubId={clubId} players={players}>
      <Row
        {...row}
        title={title}
        leading={
          rank !== undefined && (
            <Text variant="score" className="min-w-6 text-base text-muted">
              {rank}
            </Text>
          )
        }
        trailing={
          <View className="flex-row items-baseline gap-1.5">
            <Text variant="score">{figure}</Text>
            {unit ? <Text variant="caption">{unit}</Text> : null}
          </View>
        }
      />
    </PlayerLink>
  );
}
