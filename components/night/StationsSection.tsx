import { matchTitle, STATION_NOUNS, type Sport, type TonightStation } from '@club-scoreboard/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Row, Section } from '@/components/layout';
import { ConfirmDialog, Menu, Pill, type PillTone } from '@/components/shared';
import { IconButton, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { openBoard, seatingHref } from '@/hooks/night/navigation';
import { useLiveMatch, type LiveMatch } from '@/hooks/night/useLiveMatch';
import type { Night } from '@/hooks/night/useNight';
import { useStationState } from '@/hooks/night/useStationState';
import { checkIn } from '@/stores/nightActions';
import { matchesTonight, useTonight } from '@/stores/tonight';

import { useReleaseActions } from './useReleaseActions';
import { progress, shownScore } from './wording';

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
  // A match reopened by Undo goes on without a station if its own has been taken.
  const stationless = liveIds.filter((id) => !night.stations.some(({ matchId }) => matchId === id));

  return (
    <Section title={sectionTitle(night.club.sports)} testID="stations">
      {night.stations.map((station) => (
        <StationRow key={station.id} night={night} station={station} />
      ))}
      {stationless.map((id) => (
        <MatchRow key={id} night={night} matchId={id} label="No station" />
      ))}
    </Section>
  );
}

function StationRow({ night, station }: { night: Night; station: TonightStation }): ReactElement {
  const state = useStationState(station);
  const [offersCheckIn, setOffersCheckIn] = useState(false);
  if (state !== 'free' && station.matchId) {
    return (
      <MatchRow
        key={station.matchId}
        night={night}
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
      {offersCheckIn && (
        <ConfirmDialog
          open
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

function pillOf(match: LiveMatch): { label: string; tone: PillTone } {
  if (match.status === 'abandoned') return { label: 'Abandoned', tone: 'neutral' };
  if (match.status !== 'live') return { label: 'Finished', tone: 'neutral' };
  if (!match.scorer) return { label: 'Needs a scorer', tone: 'warning' };
  return { label: match.scoredHere ? 'You score' : 'Live', tone: 'live' };
}

interface MatchRowProps {
  night: Night;
  matchId: string;
  label: string;
}

function MatchRow({ night, matchId, label }: MatchRowProps): ReactElement | null {
  const match = useLiveMatch(night.club.id, matchId);
  if (!match) return null;
  const { A, B } = shownScore(match.setup, match.score);
  const stage = progress(match.setup, match.score);

  return (
    <Row
      testID={`station-${label}`}
      title={label}
      subtitle={[matchTitle(match.players), stage].filter(Boolean).join('\n')}
      onPress={() => openBoard(matchId)}
      trailing={
        <View className={`items-end gap-0.5 ${night.staff ? '-mr-4' : ''}`}>
          <Text variant="score" className="text-2xl leading-7" maxFontSizeMultiplier={1.4}>
            {A}–{B}
          </Text>
          <Pill {...pillOf(match)} />
        </View>
      }
      actions={night.staff && <StaffActions night={night} match={match} label={label} />}
    />
  );
}

interface StaffActionsProps {
  night: Night;
  match: LiveMatch;
  label: string;
}

function StaffActions({ night, match, label }: StaffActionsProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { points, games } = match.score;
  const { items, dialogs } = useReleaseActions({
    match,
    started: points.A + points.B + games.A + games.B > 0,
    staff: night.staff,
    scoredHere: match.scoredHere,
  });
  return (
    <>
      <IconButton
        icon="more-vert"
        label={`Options for ${label}`}
        color={colors.muted}
        className="-mr-2"
        onPress={() => setOpen(true)}
      />
      <Menu
        open={open}
        title={label}
        onClose={() => setOpen(false)}
        items={[
          ...items,
          {
            label: 'Open the board',
            icon: 'scoreboard',
            hint: match.scorer ? `${match.scorer.name} keeps the score` : undefined,
            onPress: () => openBoard(match.id),
          },
        ]}
      />
      {dialogs}
    </>
  );
}
