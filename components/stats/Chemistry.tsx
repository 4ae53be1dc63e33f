import {
  CHEMISTRY_MIN_MATCHES,
  SPORT_LABELS,
  winRateLabel,
  type PairStats,
  type Sport,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { Section } from '@/components/layout';
import { Text } from '@/components/ui';

import { FigureRow } from './FigureRow';

export function Chemistry({ pairs }: { pairs: (PairStats & { sport: Sport })[] }): ReactElement {
  return (
    <Section title="Partner Chemistry" testID="chemistry">
      {pairs.map((pair) => (
        <FigureRow
          key={[pair.sport, ...pair.players.map((player) => player.playerId)].join()}
          clubId={pair.clubId}
          players={pair.players}
          subtitle={`${SPORT_LABELS[pair.sport]} · ${pair.wins} won · ${pair.losses} lost`}
          figure={winRateLabel(pair)}
        />
      ))}
      {pairs.length === 0 && (
        <Text variant="caption">
          A pair shows here after {CHEMISTRY_MIN_MATCHES} doubles matches together at a club. Casual
          games do not count.
        </Text>
      )}
    </Section>
  );
}
