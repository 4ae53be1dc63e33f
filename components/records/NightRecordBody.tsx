import {
  SPORTS,
  type HistoryFilter,
  type MatchSummary,
  type NightRecord,
} from '@club-scoreboard/core';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Section, SIDE_BY_SIDE_FROM } from '@/components/layout';
import { SportSwitch } from '@/components/setup';
import { Banner, EmptyState } from '@/components/shared';
import { useUnsyncedMatches } from '@/hooks/records/useUnsyncedMatches';

import { AddResultDialog } from './AddResultDialog';
import { MatchRow } from './MatchRow';
import { NightStandings } from './NightStandings';

interface NightBodyProps {
  night: NightRecord;
  /** As the history list had it. */
  filter: HistoryFilter;
  staff: boolean;
}

export function NightRecordBody({ night, filter, staff }: NightBodyProps): ReactElement {
  const [chosenSport, setSport] = useState(filter.sport);
  const [playerId, setPlayerId] = useState(filter.playerId);
  const [adding, setAdding] = useState(false);
  const unsynced = useUnsyncedMatches();
  const columns = useWindowDimensions().width >= SIDE_BY_SIDE_FROM ? 2 : 1;

  const player = night.people.find((person) => person.userId === playerId);
  const hasPlayer = (match: MatchSummary): boolean =>
    !player || match.players.some(({ checkInId }) => checkInId === player.checkInId);
  const sports = SPORTS.filter((sport) => night.matches.some(({ setup }) => setup.sport === sport));
  const sport =
    sports.find((played) => played === chosenSport) ??
    sports.find((played) =>
      night.matches.some((match) => match.setup.sport === played && hasPlayer(match)),
    ) ??
    'tt';
  const matches = night.matches.filter((match) => match.setup.sport === sport);

  const header = (
    <View className="gap-2">
      <SportSwitch sports={sports} value={sport} onChange={setSport} />
      <NightStandings sport={sport} matches={matches} />
      <Section
        title="Games"
        action={staff ? { label: 'Add a result', onPress: () => setAdding(true) } : undefined}
      >
        {player && (
          <View className="pb-2">
            <Banner
              icon="filter-list"
              text={`Only those that ${player.name} played`}
              action={{ label: 'Show all', onPress: () => setPlayerId(undefined) }}
            />
          </View>
        )}
      </Section>
    </View>
  );

  const renderItem = ({ item, index }: { item: MatchSummary; index: number }): ReactElement => {
    const onDevice = unsynced.find(({ id }) => id === item.id);
    const gutter = columns === 1 ? 'px-0' : index % 2 === 0 ? 'pr-3' : 'pl-3';
    return (
      <View className={`pb-2 ${gutter}`}>
        <MatchRow match={onDevice ?? item} unsynced={onDevice !== undefined} />
      </View>
    );
  };

  return (
    <>
      <FlashList
        data={matches.filter(hasPlayer).reverse()}
        numColumns={columns}
        renderItem={renderItem}
        keyExtractor={(match) => match.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="scoreboard"
            title="No games"
            message="Games show here once players are seated."
          />
        }
      />
      {adding && (
        <AddResultDialog
          night={night}
          sport={sport}
          onSport={(added) => {
            setSport(added);
            setPlayerId(undefined);
          }}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
