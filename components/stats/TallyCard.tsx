import { winRateLabel, type Tally } from '@club-scoreboard/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout';
import { Heading, Text } from '@/components/ui';

const NO_MATCHES: Tally = { wins: 0, losses: 0 };

export function TallyCard({
  title,
  tally = NO_MATCHES,
  children,
}: {
  title: string;
  tally?: Tally;
  children?: ReactNode;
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
      {children}
    </Card>
  );
}
