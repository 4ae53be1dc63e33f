import { seatsFor, type TonightStation } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Screen, TwoColumns, useStaleMark } from '@/components/layout';
import { OfflineOffer } from '@/components/night/OfflineOffer';
import { withNames } from '@/components/night/wording';
import { Button, Switch } from '@/components/ui';
import type { Night } from '@/hooks/night/useNight';
import { useSeatDraft, type DraftStart } from '@/hooks/night/useSeatDraft';
import { useSeating } from '@/hooks/night/useSeating';
import { usePassing } from '@/stores/passes';

import { FormatRow } from './FormatRow';
import { FreePeople, QuickFills } from './SeatFillers';
import { SeatingNotice } from './SeatingNotice';
import { Seats } from './Seats';
import { ServeButton } from './ServeButton';

interface SeatingFormProps {
  night: Night;
  station: TonightStation;
  start: () => DraftStart;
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
  const passing = usePassing(afterMatchId);
  const { setup, players, queueEntryIds } = draft;
  const missing = seatsFor(setup.teamSize).length - players.length;

  const begin = (): void => {
    setNightAtStart(night);
    const place = { stationId: station.id, afterMatchId };
    void seating.run({ setup, players, queueEntryIds, passing, ...place, openScoring });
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
            <SeatingNotice
              night={night}
              draft={draft}
              station={station}
              afterMatchId={afterMatchId}
            />
          )}
          <OfflineOffer
            error={seating.error}
            note="Seating needs a connection."
            clubId={night.club.id}
            setup={setup}
            players={players}
          />
          <View className="flex-row gap-2">
            {setup.mode !== 'quick' && <ServeButton night={night} draft={draft} />}
            <Button
              needsConnection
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
          <FormatRow
            value={setup}
            onChange={draft.setSetup}
            players={withNames(night.people, players)}
          />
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
