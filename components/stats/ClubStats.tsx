import {
  byWins,
  kingsOfQueen,
  ranked,
  SPORT_LABELS,
  SPORTS,
  winRateLabel,
  type PlayerStats,
  type Sport,
  type Stats,
} from '@club-scoreboard/core';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RowGap, Section } from '@/components/layout';
import { SportSwitch } from '@/components/setup';
import { QueryState } from '@/components/shared';
import { Text } from '@/components/ui';
import { useClubStats } from '@/hooks/records/reads';
import { useAccount } from '@/stores/account';

import { Chemistry } from './Chemistry';
import { FigureRow } from './FigureRow';
import { TallyCard } from './TallyCard';

const FIRST_SHOWN = 10;

function KingOfQueen({ players }: { players: PlayerStats[] }): ReactElement {
  const kings = kingsOfQueen(players).slice(0, FIRST_SHOWN);
  return (
    <Section title="King of Queen" testID="queens">
      <Text variant="caption">
        {kings.length > 0 ? 'Queens covered in finished matches.' : 'No queen is covered yet.'}
      </Text>
      {kings.map(({ userId, rank, name, queens }) => (
        <FigureRow key={userId} rank={rank} title={name} figure={queens} />
      ))}
    </Section>
  );
}

function ClubFigures({ stats, clubSports }: { stats: Stats; clubSports: Sport[] }): ReactElement {
  const myId = useAccount((account) => account.user?.id);
  const [chosen, setSport] = useState<Sport>();
  const [showsAll, setShowsAll] = useState(false);
  const played = SPORTS.filter((sport) => stats[sport].players.length > 0);
  // A sport that the club has dropped keeps its figures.
  const sports = SPORTS.filter((sport) => played.includes(sport) || clubSports.includes(sport));
  const sport = chosen ?? played[0] ?? sports[0] ?? 'tt';
  const { players, pairs } = stats[sport];
  const leaderboard = ranked(players, byWins).filter(
    (player, index) => showsAll || index < FIRST_SHOWN || player.userId === myId,
  );
  const toggle = {
    label: showsAll ? 'Show fewer' : `Show all ${players.length}`,
    onPress: () => setShowsAll(!showsAll),
  };

  return (
    <FlashList
      tabIndex={0}
      data={leaderboard}
      keyExtractor={(player) => player.userId}
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={RowGap}
      renderItem={({ item }) => (
        <FigureRow
          testID="leaderboard-row"
          rank={item.rank}
          title={item.userId === myId ? `${item.name} (you)` : item.name}
          subtitle={`${item.losses} lost · ${winRateLabel(item)} win rate`}
          figure={item.wins}
          unit="won"
        />
      )}
      ListHeaderComponent={
        <View className="gap-3">
          <SportSwitch sports={sports} value={sport} onChange={setSport} />
          <TallyCard
            title={`Your ${SPORT_LABELS[sport].toLowerCase()} here`}
            tally={players.find((player) => player.userId === myId)}
          />
          <Section title="Leaderboard" action={players.length > FIRST_SHOWN ? toggle : undefined} />
        </View>
      }
      ListEmptyComponent={<Text variant="caption">No games yet</Text>}
      ListFooterComponent={
        <View className="gap-2 pb-4 pt-2">
          <Chemistry pairs={pairs.map((pair) => ({ ...pair, sport }))} />
          {sport === 'carrom' && <KingOfQueen players={players} />}
        </View>
      }
    />
  );
}

export function ClubStats({
  clubId,
  clubSports,
}: {
  clubId: string;
  clubSports: Sport[];
}): ReactElement {
  return (
    <QueryState query={useClubStats(clubId)}>
      {(stats) => <ClubFigures stats={stats} clubSports={clubSports} />}
    </QueryState>
  );
}
