import {
  fillsEverySeat,
  matchPlayerSchema,
  matchTitle,
  SEATS,
  sideOf,
  type TonightStation,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { NextFixtureButton } from '@/components/groups/NextFixtureButton';
import { Screen } from '@/components/layout';
import { FormatRow } from '@/components/seating/FormatRow';
import { SIDE_COLORS } from '@/components/setup';
import { Pill, toggled } from '@/components/shared';
import { Button, Text } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { queueTeam, seatAtStation } from '@/hooks/clubScreens/stationActions';
import { useStationDraft, type StationDraft } from '@/hooks/clubScreens/useStationDraft';
import { useWalkUps } from '@/hooks/clubScreens/useWalkUps';
import { useAttemptId } from '@/hooks/night/useAttemptId';
import type { Night } from '@/hooks/night/useNight';
import { useTask } from '@/hooks/shared/useTask';
import { useConnection } from '@/stores/connection';
import { startOfflineMatch } from '@/stores/matches';
import { showFailure } from '@/stores/toast';

import { NameTiles } from './NameTiles';
import { ScreenMenu } from './ScreenMenu';
import { StationQueue } from './StationQueue';

const QUEUE_BESIDE_FROM = 900;

interface IdleStationProps {
  night: Night;
  station: TonightStation;
  /** The winners who wait for a challenger, by player id. */
  staying: string[];
}

export function IdleStation({ night, station, staying }: IdleStationProps): ReactElement {
  const { width } = useWindowDimensions();
  const online = useConnection((connection) => connection.online);
  const free = useWalkUps(night).filter(({ matchId }) => !matchId);
  const draft = useStationDraft(night, station, free, staying);
  const beside = width >= QUEUE_BESIDE_FROM;
  const colorOf = (id: string): string | undefined => {
    const seat = draft.players.find(({ playerId }) => playerId === id)?.seat;
    return seat && SIDE_COLORS[sideOf(seat)];
  };

  return (
    <Screen
      wide
      testID="station-screen"
      title={station.label}
      subtitle={night.club.name}
      right={
        <>
          {!online && <Pill tone="warning" label="Offline" />}
          <ScreenMenu />
        </>
      }
      footer={<Actions night={night} station={station} draft={draft} />}
    >
      <View className={`gap-4 ${beside ? 'flex-row' : 'flex-col'}`}>
        <View style={beside && { flex: 1 }}>
          <NameTiles
            people={free}
            picked={draft.picked}
            columns={width < sizes.tablet ? 2 : width < sizes.wide ? 3 : 4}
            colorOf={colorOf}
            onToggle={(id) => draft.setPicked(toggled(draft.picked, id).slice(0, SEATS.length))}
          />
        </View>
        <View className="gap-3" style={beside && { width: 310 }}>
          <FormatRow value={draft.setup} onChange={draft.setSetup} />
          <NextFixtureButton clubId={night.club.id} station={station} />
          <StationQueue night={night} sport={station.sport} />
        </View>
      </View>
    </Screen>
  );
}

function promptOf({ setup, players, queueEntryIds }: StationDraft): string {
  if (players.length === 0) return 'Tap two names, or four for doubles';
  if (!fillsEverySeat(players, setup.teamSize)) return 'Tap one more name';
  return `${queueEntryIds.length > 0 ? 'Up Next: ' : ''}${matchTitle(players)}`;
}

function Actions({
  night,
  station,
  draft,
}: Omit<IdleStationProps, 'staying'> & { draft: StationDraft }): ReactElement {
  const { setup, picked, players, queueEntryIds } = draft;
  const clubId = night.club.id;
  const online = useConnection((connection) => connection.online);
  const idFor = useAttemptId();

  const start = useTask(() => {
    if (!online)
      return startOfflineMatch(
        clubId,
        setup,
        players.map((player) => matchPlayerSchema.parse(player)),
      );
    const playerIds = players.map(({ playerId }) => playerId);
    const seating = { stationId: station.id, setup, queueEntryIds };
    return seatAtStation(clubId, idFor([seating, playerIds]), seating, playerIds);
  }, showFailure);
  const join = useTask(async () => {
    await queueTeam(clubId, { id: idFor([picked, night.queue]), sport: station.sport }, picked);
    draft.setPicked([]);
  }, showFailure);

  return (
    <>
      <Text testID="line-up" variant="strong" numberOfLines={1} className="text-center text-xl">
        {promptOf(draft)}
      </Text>
      <View className="flex-row gap-2">
        <Button
          needsConnection
          variant="outline"
          label={picked.length === 2 ? 'Join Up Next as a pair' : 'Join Up Next'}
          className="min-h-16 flex-1"
          disabled={picked.length === 0 || picked.length > 2}
          busy={join.busy}
          onPress={join.run}
        />
        <Button
          label={online ? 'Start' : 'Play on offline'}
          className="min-h-16 flex-1"
          disabled={!fillsEverySeat(players, setup.teamSize)}
          busy={start.busy}
          onPress={start.run}
        />
      </View>
    </>
  );
}
