import {
  freePeople,
  seatsFor,
  sideOf,
  stationState,
  type LineUp,
  type TonightStation,
} from '@club-scoreboard/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Screen, Section, useStaleMark } from '@/components/layout';
import { AddPeople } from '@/components/night/AddPeople';
import { PeopleChips } from '@/components/night/PeopleChips';
import { TwoColumns } from '@/components/night/TwoColumns';
import { teamName } from '@/components/night/wording';
import { ServePicker, SIDE_COLORS } from '@/components/setup';
import { Banner } from '@/components/shared';
import { Button, Switch, Text } from '@/components/ui';
import type { Night } from '@/hooks/night/useNight';
import { useSeatDraft, type SeatDraft } from '@/hooks/night/useSeatDraft';
import { useSeating } from '@/hooks/night/useSeating';
import { useServerNow } from '@/hooks/night/useServerNow';

import { FormatRow } from './FormatRow';
import { Seats } from './Seats';

interface SeatingFormProps {
  night: Night;
  station: TonightStation;
  start: Omit<LineUp, 'queueEntryIds'>;
  afterMatchId?: string;
  stale: boolean;
}

export function SeatingForm({
  station,
  start,
  afterMatchId,
  ...props
}: SeatingFormProps): ReactElement {
  const seating = useSeating(props.night.club.id);
  // The panel shows these players as busy before the board opens. They keep their seats till then.
  const [nightAtStart, setNightAtStart] = useState(props.night);
  const night = seating.busy ? nightAtStart : props.night;
  const draft = useSeatDraft(night, start);
  const [openScoring, setOpenScoring] = useState(false);
  const { setup, players } = draft;
  const missing = seatsFor(setup.teamSize).length - players.length;

  const begin = (): void => {
    setNightAtStart(night);
    void seating.run({ setup, players, stationId: station.id, afterMatchId, openScoring });
  };
  const named = seatsFor(setup.teamSize).map((seat) => {
    const ids = players.filter((player) => player.seat === seat).map(({ checkInId }) => checkInId);
    return { seat, name: teamName(night.people, ids) || `Seat ${seat}` };
  });

  return (
    <Screen
      wide
      testID="seating-screen"
      title={station.label}
      subtitle={missing > 0 ? `Pick ${missing} more` : 'Ready to start'}
      back="/club"
      footer={
        <View className="w-full max-w-column gap-2 self-center">
          {!seating.busy && (
            <TakenNotice night={night} station={station} afterMatchId={afterMatchId} />
          )}
          <Banner tone="error" text={seating.error} />
          <Button label="Start" disabled={missing > 0} busy={seating.busy} onPress={begin} />
        </View>
      }
    >
      <StaleWhen stale={props.stale} />
      <TwoColumns>
        <View className="gap-3">
          <FormatRow value={setup} onChange={draft.setSetup} />
          <Seats night={night} draft={draft} />
          <QuickFills night={night} draft={draft} />
        </View>
        <View className="gap-3">
          <FreePeople night={night} draft={draft} />
          <ServePicker value={setup} onChange={draft.setSetup} players={named} />
          {night.staff && (
            <Switch
              label="Leave scoring open"
              hint="The first checked-in member to claim it keeps the score."
              value={openScoring}
              onChange={setOpenScoring}
            />
          )}
        </View>
      </TwoColumns>
    </Screen>
  );
}

function StaleWhen({ stale }: { stale: boolean }): null {
  useStaleMark(stale);
  return null;
}

/** Someone else got there first: the same players can move to another station. */
function TakenNotice({
  night,
  station,
  afterMatchId,
}: Pick<SeatingFormProps, 'night' | 'station' | 'afterMatchId'>): ReactElement | null {
  const now = useServerNow(1000);
  if (stationState(station, now) === 'free' || station.matchId === afterMatchId) return null;
  const spare = night.stations.find(
    (other) => other.sport === station.sport && stationState(other, now) === 'free',
  );
  const action = spare && {
    label: `Use ${spare.label}`,
    onPress: () => router.setParams({ stationId: spare.id }),
  };
  return <Banner tone="warning" text={`${station.label} is in use.`} action={action} />;
}

interface DraftProps {
  night: Night;
  draft: SeatDraft;
}

function QuickFills({ night, draft }: DraftProps): ReactElement {
  const waiting = teamName(
    night.people,
    draft.fromQueue.map((player) => player.checkInId),
  );
  return (
    <View className="flex-row gap-2">
      <Button
        variant="outline"
        icon="playlist-play"
        label="From Up Next"
        aria-label={waiting ? `From Up Next: ${waiting}` : undefined}
        className="shrink grow px-2"
        disabled={!waiting}
        onPress={draft.takeFromQueue}
      />
      <Button
        variant="outline"
        icon="shuffle"
        label="Random doubles"
        className="shrink grow px-2"
        disabled={!draft.shuffle}
        onPress={() => draft.shuffle?.()}
      />
    </View>
  );
}

function FreePeople({ night, draft }: DraftProps): ReactElement {
  const free = freePeople(night).map(({ checkInId, name }) => ({ id: checkInId, name }));
  const tooFew = free.length < seatsFor(draft.setup.teamSize).length;
  const colorOf = (id: string): string | undefined => {
    const seat = draft.players.find((player) => player.checkInId === id)?.seat;
    return seat && SIDE_COLORS[sideOf(seat)];
  };
  return (
    <Section title="Free to play">
      <PeopleChips
        candidates={free}
        picked={draft.players.map((player) => player.checkInId)}
        colorOf={colorOf}
        onToggle={draft.togglePerson}
      />
      {tooFew && (
        <Text variant="caption">
          Too few people are free. Wait for a match to end, or for more to check in.
        </Text>
      )}
      {night.staff && <AddPeople night={night} />}
    </Section>
  );
}
