import { STATION_NOUNS, type Sport, type TonightStation } from '@club-scoreboard/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { NextFixtureButton } from '@/components/groups/NextFixtureButton';
import { Row, Section } from '@/components/layout';
import { ConfirmDialog, Pill } from '@/components/shared';
import { seatingHref } from '@/hooks/night/navigation';
import type { Night } from '@/hooks/night/useNight';
import { useStationState } from '@/hooks/night/useStationState';
import { openNight } from '@/hooks/records/navigation';
import { useFirstThenAll } from '@/hooks/shared/useFirstThenAll';
import { checkIn } from '@/stores/nightActions';
import { matchesTonight, useTonight } from '@/stores/tonight';

import { LiveMatchRow } from './LiveMatchRow';

function sectionTitle([first, second]: readonly Sport[]): string {
  return first && !second ? `${STATION_NOUNS[first]}s` : 'Tables and boards';
}

export function StationsSection({ night }: { night: Night }): ReactElement {
  const liveIds = useTonight(
    useShallow((state) =>
      matchesTonight(state, night.club.id).flatMap((match) =>
        match.status === 'live' ? [match.id] : [],
      ),
    ),
  );
  const stations = useFirstThenAll(night.stations, 12);
  // A match reopened by Undo goes on without a station if its own has been taken.
  const stationless = liveIds.filter((id) => !night.stations.some(({ matchId }) => matchId === id));
  const { club, session, staff } = night;
  const addResult =
    staff && session
      ? { label: 'Add a result', onPress: () => openNight(club.id, session.id, { add: 'result' }) }
      : undefined;

  return (
    <Section title={sectionTitle(club.sports)} action={addResult} testID="stations">
      {stations.map((station) => (
        <StationRow key={station.id} night={night} station={station} />
      ))}
      {stationless.map((id) => (
        <LiveMatchRow key={id} clubId={club.id} staff={staff} matchId={id} label="No station" />
      ))}
    </Section>
  );
}

function StationRow({ night, station }: { night: Night; station: TonightStation }): ReactElement {
  const state = useStationState(station);
  const [offersCheckIn, setOffersCheckIn] = useState(false);
  if (state !== 'free' && station.matchId) {
    return (
      <LiveMatchRow
        key={station.matchId}
        clubId={night.club.id}
        staff={night.staff}
        matchId={station.matchId}
        label={station.label}
      />
    );
  }
  const seat = (): void => router.navigate(seatingHref(night.club.id, station.id));
  return (
    <>
      <Row
        testID={`station-${station.label}`}
        title={station.label}
        subtitle={night.mayPlay ? 'Tap to seat players' : 'Check in to seat players'}
        trailing={<Pill label="Free" />}
        onPress={night.mayPlay ? seat : () => setOffersCheckIn(true)}
      />
      {night.mayPlay && <NextFixtureButton clubId={night.club.id} station={station} />}
      {offersCheckIn && (
        <ConfirmDialog
          open
          needsConnection
          title="Check in first"
          message={`Then you can seat players at ${station.label}.`}
          confirmLabel="Check in"
          onConfirm={() => checkIn(night.club.id).then(seat)}
          onClose={() => setOffersCheckIn(false)}
        />
      )}
    </>
  );
}
