import {
  CHEMISTRY_MIN_MATCHES,
  SPORT_LABELS,
  winRateLabel,
  type PairStats,
  type Sport,
  type Tally,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Row, Section } from '@/components/layout';
import { Heading, Text } from '@/components/ui';

const NO_MATCHES: Tally = { wins: 0, losses: 0 };

function tallyLine({ wins, losses }: Tally): string {
  return `${wins} won · ${losses} lost`;
}

export function TallyCard({
  title,
  tally = NO_MATCHES,
}: {
  title: string;
  tally: Tally | undefined;
}): ReactElement {
  const figures = { Wins: tally.wins, Losses: tally.losses, 'Win rate': winRateLabel(tally) };
  return (
    <Card role="group" aria-label={title}>
      <Heading level={3}>{title}</Heading>
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(figures).map(([label, figure]) => (
          <View key={label} accessible className="min-w-20 flex-1">
            <Text variant="score" className="text-3xl" maxFontSizeMultiplier={1.5}>
              {figure}
            </Text>
            <Text variant="caption">{label}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

interface FigureRowProps {
  rank?: number;
  title: string;
  subtitle?: string;
  figure: string | number;
  unit?: string;
  testID?: string;
}

export function FigureRow({ rank, figure, unit, ...row }: FigureRowProps): ReactElement {
  return (
    <Row
      {...row}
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
  );
}

export function Chemistry({ pairs }: { pairs: (PairStats & { sport: Sport })[] }): ReactElement {
  return (
    <Section title="Partner Chemistry" testID="chemistry">
      {pairs.map((pair) => (
        <FigureRow
          key={[pair.sport, ...pair.players.map((player) => player.userId)].join()}
          title={pair.players.map((player) => player.name).join(' & ')}
          subtitle={`${SPORT_LABELS[pair.sport]} · ${tallyLine(pair)}`}
          figure={winRateLabel(pair)}
        />
      ))}
      {pairs.length === 0 && (
        <Text variant="caption">
          A pair shows here after {CHEMISTRY_MIN_MATCHES} finished doubles matches together.
        </Text>
      )}
    </Section>
  );
}
