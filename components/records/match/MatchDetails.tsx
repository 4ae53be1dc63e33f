import {
  formatLabel,
  MODE_LABELS,
  SPORT_LABELS,
  TEAM_SIZE_LABELS,
  wasTyped,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Section } from '@/components/layout';
import { lengthLabel } from '@/components/result/lengthLabel';
import { dateAndTime } from '@/components/shared';
import { Text } from '@/components/ui';
import type { RecordedMatch } from '@/hooks/records/useMatchRecord';

import { hasFormat } from '../wording';

function factsOf(match: RecordedMatch): [label: string, value: string | null | undefined][] {
  const { setup, club, startedAt, scorer } = match;
  const played = !wasTyped(match);
  return [
    ['Sport', `${SPORT_LABELS[setup.sport]} · ${TEAM_SIZE_LABELS[setup.teamSize]}`],
    ['Format', hasFormat(match) ? formatLabel(setup) : 'Kept as written'],
    ['Mode', played ? MODE_LABELS[setup.mode] : null],
    ['Station', match.origin === 'offline' ? 'Played offline' : club?.stationLabel],
    ['Started', played ? dateAndTime(startedAt) : null],
    ['Length', played && match.endedAt !== null ? (lengthLabel(match) ?? 'Under a minute') : null],
    ['Scorer', scorer?.name],
  ];
}

export function MatchDetails({ match }: { match: RecordedMatch }): ReactElement {
  return (
    <Section title="Details" testID="details">
      <Card className="gap-2">
        {factsOf(match).map(([label, value]) =>
          value ? (
            <View key={label} accessible className="flex-row gap-4">
              <Text className="text-muted">{label}</Text>
              <Text className="min-w-0 flex-1 text-right">{value}</Text>
            </View>
          ) : null,
        )}
      </Card>
    </Section>
  );
}
