import {
  formatLabel,
  matchTitle,
  SPORT_LABELS,
  type MatchSummary,
  type Side,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { Row } from '@/components/layout';
import { Pill } from '@/components/shared';
import { Text } from '@/components/ui';
import { openScoreboard } from '@/hooks/night/navigation';

export function Points({ A, B }: Record<Side, number>): ReactElement {
  return <Text variant="score">{`${A}–${B}`}</Text>;
}

const PILLS = {
  mine: { label: 'Resume', tone: 'live' },
  watched: { label: 'Live', tone: 'live' },
  lost: { label: 'Scored elsewhere', tone: 'warning' },
} as const;

interface GameRowProps {
  match: Pick<MatchSummary, 'id' | 'setup' | 'players' | 'club'>;
  score?: ReactElement;
  state: keyof typeof PILLS;
}

export function GameRow({
  match: { id, setup, players, club },
  score,
  state,
}: GameRowProps): ReactElement {
  return (
    <Row
      title={matchTitle(players)}
      subtitle={`${club?.stationLabel ?? SPORT_LABELS[setup.sport]} · ${formatLabel(setup)}`}
      trailing={
        <>
          {score}
          <Pill {...PILLS[state]} />
        </>
      }
      onPress={() => openScoreboard(id)}
    />
  );
}
