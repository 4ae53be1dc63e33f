import {
  countOf,
  localDateOf,
  nightLabel,
  SPORT_LABELS,
  SPORTS,
  type HistoryFilter,
  type NightListing,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/layout';
import { MatchRow } from '@/components/records/MatchRow';
import { EmptyState, Pill } from '@/components/shared';
import { openNight } from '@/hooks/records/navigation';
import { useMyMatches, useNights } from '@/hooks/records/reads';
import { useUnsyncedMatches } from '@/hooks/records/useUnsyncedMatches';
import type { DeviceMatch } from '@/stores/matches';

import { isFiltered } from './Filters';
import { PagedList } from './PagedList';
import { StaffTools } from './StaffTools';

function useUnsynced({ sport, playerId, from, to }: HistoryFilter): DeviceMatch[] {
  return useUnsyncedMatches().filter(
    ({ setup, players, startedAt }) =>
      (!sport || setup.sport === sport) &&
      (!playerId || players.some((player) => (player.playerId ?? player.userId) === playerId)) &&
      (!from || localDateOf(startedAt) >= from) &&
      (!to || localDateOf(startedAt) <= to),
  );
}

function UnsyncedRows({ matches }: { matches: DeviceMatch[] }): ReactElement | null {
  if (matches.length === 0) return null;
  return (
    <View className="gap-2 pb-2">
      {matches.map((match) => (
        <MatchRow key={match.id} match={match} dated unsynced />
      ))}
    </View>
  );
}

interface NothingProps {
  filter: HistoryFilter;
  title: string;
  message: string;
}

function Nothing({ filter, ...words }: NothingProps): ReactElement {
  return isFiltered(filter) ? (
    <EmptyState
      icon="filter-list"
      title="Nothing found"
      message="Try another sport, player or month."
    />
  ) : (
    <EmptyState icon="history" {...words} />
  );
}

function nightLine({ matches, people }: NightListing): string {
  const [first, second] = SPORTS.filter((sport) => matches[sport] > 0);
  const total = countOf(matches.tt + matches.carrom, 'match', 'matches');
  const onlySport = first && !second ? [SPORT_LABELS[first]] : [];
  return [total, countOf(people, 'person', 'people'), ...onlySport].join(' · ');
}

export function NightList({
  clubId,
  filter,
  staff,
}: {
  clubId: string;
  filter: HistoryFilter;
  staff: boolean;
}): ReactElement {
  const unsynced = useUnsynced(filter).filter((match) => match.club?.id === clubId);
  return (
    <PagedList
      pages={useNights(clubId, filter)}
      header={
        <>
          {staff && <StaffTools clubId={clubId} />}
          <UnsyncedRows matches={unsynced} />
        </>
      }
      empty={
        <Nothing
          filter={filter}
          title="No club nights yet"
          message="The first check-in on the Club tab opens one."
        />
      }
      renderItem={(night) => (
        <Row
          chevron
          testID="night-row"
          title={nightLabel(night.date)}
          subtitle={nightLine(night)}
          trailing={night.closedAt === null && <Pill tone="live" label="Open" />}
          onPress={() =>
            openNight(clubId, night.id, { sport: filter.sport, playerId: filter.playerId })
          }
        />
      )}
    />
  );
}

export function MyMatchList({ filter }: { filter: HistoryFilter }): ReactElement {
  const unsynced = useUnsynced(filter);
  return (
    <PagedList
      pages={useMyMatches(filter)}
      header={<UnsyncedRows matches={unsynced} />}
      omit={unsynced}
      empty={
        unsynced.length > 0 ? null : (
          <Nothing
            filter={filter}
            title="No matches yet"
            message="Play at a club night, or start a casual game from Home."
          />
        )
      }
      renderItem={(match) => <MatchRow match={match} dated />}
    />
  );
}
