import { playersIn, seatsFor, usualGame, type Person } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Screen, TwoColumns } from '@/components/layout';
import { FormatRow } from '@/components/seating/FormatRow';
import { QuickFills } from '@/components/seating/SeatFillers';
import { Seats } from '@/components/seating/Seats';
import { ServeButton } from '@/components/seating/ServeButton';
import { SportSwitch } from '@/components/setup';
import { QueryState } from '@/components/shared';
import { Button, Text } from '@/components/ui';
import type { Night } from '@/hooks/night/useNight';
import { useSeatDraft } from '@/hooks/night/useSeatDraft';
import { playOffline, type OfflineLineUp } from '@/hooks/offline/playOffline';
import { useOfflineNight } from '@/hooks/offline/useOfflineNight';
import { useTask } from '@/hooks/shared/useTask';
import { showFailure } from '@/stores/toast';

import { OfflinePeople } from './OfflinePeople';

const TITLE = 'Offline match';

interface OfflineSeatingProps {
  clubId: string;
  lineUp?: OfflineLineUp;
}

export function OfflineSeatingScreen(props: OfflineSeatingProps): ReactElement {
  const query = useOfflineNight(props.clubId);
  if (query.data) return <OfflineSeating {...props} known={query.data} />;
  return (
    <Screen title={TITLE} back="/club">
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function OfflineSeating({
  clubId,
  lineUp,
  known,
}: OfflineSeatingProps & { known: Night }): ReactElement {
  const [arrivals, setArrivals] = useState<Person[]>([]);
  const hasArrived = ({ playerId }: Person): boolean =>
    arrivals.some((arrival) => arrival.playerId === playerId);
  const night = {
    ...known,
    people: [...known.people.filter((person) => !hasArrived(person)), ...arrivals],
  };
  const { sports } = night.club;
  const draft = useSeatDraft(night, {
    setup: usualGame(night, sports[0] ?? 'tt'),
    players: [],
    queueEntryIds: [],
    ...lineUp,
  });
  const { setup, players } = draft;
  const missing = seatsFor(setup.teamSize).length - players.length;
  const start = useTask(() => playOffline(clubId, night.people, { setup, players }), showFailure);
  const arrive = (person: Person): void => {
    setArrivals([...arrivals, person]);
    draft.togglePerson(person.checkInId);
  };

  return (
    <Screen
      wide
      testID="offline-seating"
      title={TITLE}
      subtitle={missing > 0 ? `Pick ${missing} more` : 'Ready to start'}
      back="/club"
      footer={
        <View className="flex-row gap-2">
          {setup.mode !== 'quick' && <ServeButton night={night} draft={draft} />}
          <Button label="Start" className="flex-1" disabled={missing > 0} onPress={start.run} />
        </View>
      }
    >
      <TwoColumns>
        <View className="gap-3">
          <SportSwitch
            sports={sports}
            value={setup.sport}
            onChange={(sport) => draft.setSetup(usualGame(night, sport))}
          />
          <FormatRow
            value={setup}
            onChange={draft.setSetup}
            players={playersIn(night.people, players)}
          />
          <Seats night={night} draft={draft} />
          <QuickFills night={night} draft={draft} />
        </View>
        <View className="gap-3">
          <OfflinePeople clubId={clubId} night={night} draft={draft} onArrive={arrive} />
          <Text variant="caption">
            This match takes no station and no place in Up Next. It joins the night when this device
            is back online.
          </Text>
        </View>
      </TwoColumns>
    </Screen>
  );
}
