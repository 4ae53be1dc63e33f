import { seatsFor, stationState, type LineUp, type TonightStation } from '@club-scoreboard/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Screen, TwoColumns, useStaleMark } from '@/components/layout';
import { Banner } from '@/components/shared';
import { Button, Switch } from '@/components/ui';
import type { Night } from '@/hooks/night/useNight';
import { useSeatDraft } from '@/hooks/night/useSeatDraft';
import { useSeating } from '@/hooks/night/useSeating';
import { useServerNow } from '@/hooks/night/useServerNow';

import { FormatRow } from './FormatRow';
import { FreePeople, QuickFills } from './SeatFillers';
import { Seats } from './Seats';
import { ServeButton } from './ServeButton';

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

  return (
    <Screen
      wide
      testID="seating-screen"
      title={station.label}
      subtitle={missing > 0 ? `Pick ${missing} more` : 'Ready to start'}
      back="/club"
      footer={
        <>
          {!seating.busy && (
            <TakenNotice night={night} station={station} afterMatchId={afterMatchId} />
          )}
          <Banner tone="error" text={seating.error} />
          <View className="flex-row gap-2">
            {setup.mode === 'player' && <ServeButton night={night} draft={draft} />}
            <Button
              label="Start"
              className="flex-1"
              disabled={missing > 0}
              busy={seating.busy}
              onPress={begin}
            />
          </View>
        </>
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
          {night.staff && (
            <Switch
              label="Leave scoring open"
              hint="For a checked-in member to claim"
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
    onPress: () => router.setParams({ stationId: spare.id, afterMatchId: undefined }),
  };
  return <Banner tone="warning" text={`${station.label} is in use.`} action={action} />;
}
