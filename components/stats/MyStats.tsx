import { SPORT_LABELS, SPORTS, type Stats } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Section } from '@/components/layout';
import { EmptyState, QueryState } from '@/components/shared';
import { useMyStats } from '@/hooks/players/stats';

import { Chemistry } from './Chemistry';
import { FigureRow } from './FigureRow';
import { TallyCard } from './TallyCard';

function MyFigures({ stats }: { stats: Stats }): ReactElement {
  const played = SPORTS.filter((sport) => stats[sport].players.length > 0);
  const pairs = SPORTS.flatMap((sport) => stats[sport].pairs.map((pair) => ({ ...pair, sport })));
  return (
    <ScrollView tabIndex={0}>
      <View className="gap-2 pb-4">
        {played.length === 0 && (
          <EmptyState
            icon="leaderboard"
            title="No games yet"
            message="Finish a club match, or a casual game with a seat marked as you."
          />
        )}
        {(played.length > 0 ? played : SPORTS).map((sport) => (
          <TallyCard key={sport} title={SPORT_LABELS[sport]} tally={stats[sport].players[0]} />
        ))}
        {played.length > 0 && <Chemistry pairs={pairs} />}
        {played.includes('carrom') && (
          <Section title="King of Queen" testID="queens">
            <FigureRow title="Queens you covered" figure={stats.carrom.players[0]?.queens ?? 0} />
          </Section>
        )}
      </View>
    </ScrollView>
  );
}

export function MyStats(): ReactElement {
  return <QueryState query={useMyStats()}>{(stats) => <MyFigures stats={stats} />}</QueryState>;
}
