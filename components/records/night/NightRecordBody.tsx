import { isolated, SPORTS, type MatchSummary, type NightRecord } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Groups } from '@/components/groups/Groups';
import { Section, SIDE_BY_SIDE_FROM } from '@/components/layout';
import { ReopenNight } from '@/components/night/ReopenNight';
import { SportSwitch } from '@/components/setup';
import { Banner, EmptyState } from '@/components/shared';
import { Button } from '@/components/ui';
import { useClub } from '@/hooks/club/useClubs';
import { deleteEmptyNight } from '@/hooks/records/actions';
import type { NightOptions } from '@/hooks/records/navigation';
import { useUnsyncedMatches } from '@/hooks/records/useUnsyncedMatches';
import { goBack } from '@/hooks/shared/goBack';
import { useTask } from '@/hooks/shared/useTask';
import { showFailure } from '@/stores/toast';

import { AddResultDialog } from '../editing/AddResultDialog';
import { LongList } from '../LongList';
import { MatchRow } from '../MatchRow';
import { NightStandings } from './NightStandings';

interface NightProps {
  night: NightRecord;
  staff: boolean;
}

function NoGames({ night, staff }: NightProps): ReactElement {
  const remove = useTask(async () => {
    await deleteEmptyNight({ clubId: night.clubId, sessionId: night.id });
    goBack('/history');
  }, showFailure);
  const message =
    night.closedAt === null
      ? 'Games show here once players are seated.'
      : 'Staff can add the results of games that were played.';
  return (
    <EmptyState icon="scoreboard" title="No games" message={message}>
      {staff && night.people.length === 0 && (
        <Button
          needsConnection
          variant="dangerOutline"
          label="Delete this empty night"
          busy={remove.busy}
          onPress={remove.run}
        />
      )}
    </EmptyState>
  );
}

export function NightRecordBody({
  night,
  options,
  staff,
}: NightProps & { options: NightOptions }): ReactElement {
  const [chosenSport, setSport] = useState(options.sport);
  const [playerId, setPlayerId] = useState(options.playerId);
  const [adding, setAdding] = useState(options.add === 'result');
  const club = useClub(night.clubId).data;
  const unsynced = useUnsyncedMatches();
  const columns = useWindowDimensions().width >= SIDE_BY_SIDE_FROM ? 2 : 1;

  const player = night.people.find((person) => person.playerId === playerId);
  const hasPlayer = (match: MatchSummary): boolean =>
    !player || match.players.some((seated) => seated.playerId === playerId);
  const sports = SPORTS.filter((sport) => night.matches.some(({ setup }) => setup.sport === sport));
  const sport =
    sports.find((played) => played === chosenSport) ??
    sports.find((played) =>
      night.matches.some((match) => match.setup.sport === played && hasPlayer(match)),
    ) ??
    club?.sports[0] ??
    'tt';
  const matches = night.matches.filter((match) => match.setup.sport === sport);

  const header = (
    <View className="gap-2">
      <ReopenNight clubId={night.clubId} sessionId={night.id} />
      <Groups clubId={night.clubId} sessionId={night.id} />
      <SportSwitch sports={sports} value={sport} onChange={setSport} />
      <NightStandings clubId={night.clubId} matches={matches} />
      <Section
        title="Games"
        action={
          staff
            ? { label: 'Add a result', needsConnection: true, onPress: () => setAdding(true) }
            : undefined
        }
      >
        {player && (
          <View className="pb-2">
            <Banner
              icon="filter-list"
              text={`Only those that ${isolated(player.name)} played`}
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
      <LongList
        data={matches.filter(hasPlayer).reverse()}
        numColumns={columns}
        renderItem={renderItem}
        keyExtractor={(match) => match.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoGames night={night} staff={staff} />}
      />
      {adding && staff && club && (
        <AddResultDialog
          club={club}
          night={night}
          sport={sport}
          onAdded={(added) => {
            setSport(added);
            setPlayerId(undefined);
          }}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
