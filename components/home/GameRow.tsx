import {
  formatLabel,
  matchTitle,
  SPORT_LABELS,
  type MatchSummary,
  type Side,
} from '@club-scoreboard/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/layout';
import { Pill } from '@/components/shared';
import { Text } from '@/components/ui';

export function Points({ A, B }: Record<Side, number>): ReactElement {
  return <Text variant="score">{`${A}–${B}`}</Text>;
}

interface GameRowProps {
  match: Pick<MatchSummary, 'id' | 'setup' | 'players' | 'club'>;
  score: ReactElement;
  pill: string;
}

export function GameRow({
  match: { id, setup, players, club },
  score,
  pill,
}: GameRowProps): ReactElement {
  return (
    <Row
      title={matchTitle(players)}
      subtitle={`${club?.stationLabel ?? SPORT_LABELS[setup.sport]} · ${formatLabel(setup)}`}
      trailing={
        <>
          {score}
          <Pill tone="live" label={pill} />
        </>
      }
      onPress={() => router.navigate(`/match/${id}`)}
    />
  );
}
