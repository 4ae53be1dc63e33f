import {
  fillsEverySeat,
  matchTitle,
  type LineUp,
  type TonightStation,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { loserIds } from '@/hooks/night/afterMatch';
import { openBoard, returnToClub } from '@/hooks/night/navigation';
import { useNextMatch } from '@/hooks/night/useNextMatch';
import { useNight, type Night } from '@/hooks/night/useNight';
import { useRejoin } from '@/hooks/night/useRejoin';
import { useStationState } from '@/hooks/night/useStationState';
import { useMatch } from '@/hooks/device/useMatch';
import type { DeviceMatch } from '@/stores/matches';

import { Countdown } from './Countdown';
import { teamName, withNames } from './wording';

/** The foot of a club match's result screen. */
export function NextMatchChoices({ matchId }: { matchId: string }): ReactElement | null {
  const match = useMatch(matchId, (whole) => whole);
  const night = useNight(match?.club?.id ?? null).data;
  if (!match?.club) return null;
  const { sessionId, stationId } = match.club;
  const station = night?.stations.find(({ id }) => id === stationId);

  if (night && night.session?.id !== sessionId) return <WayBack note="This night is closed." />;
  const decides = night && (night.staff || (night.mayPlay && match.role === 'scorer'));
  if (!night || !station || !decides) return <WayBack />;
  return <Choices night={night} match={match} station={station} />;
}

function WayBack({ note }: { note?: string }): ReactElement {
  return (
    <View className="gap-2">
      {note && (
        <Text variant="caption" className="text-center">
          {note}
        </Text>
      )}
      <Button variant="outline" label="Back to the club" onPress={returnToClub} />
    </View>
  );
}

function winnerStaysLabel(night: Night, { setup, players }: LineUp): string {
  if (!fillsEverySeat(players, setup.teamSize)) return 'Winner Stays: choose who is next';
  return `Winner Stays: ${matchTitle(withNames(night.people, players))}`;
}

interface ChoicesProps {
  night: Night;
  match: DeviceMatch;
  station: TonightStation;
}

function Choices({ night, match, station }: ChoicesProps): ReactElement {
  const { lineUp, secondsLeft, pending, choose, stopCountdown } = useNextMatch(
    night,
    match,
    station,
  );
  const { width, height } = useWindowDimensions();
  const taken = useStationState(station) !== 'free' && station.matchId !== match.id;
  const successorId = taken ? station.matchId : null;

  if (successorId && !pending) {
    return (
      <View className="gap-2">
        <RejoinButton night={night} match={match} />
        <Button
          label={`Open the next match on ${station.label}`}
          onPress={() => openBoard(successorId, 'replace')}
        />
        <WayBack />
      </View>
    );
  }

  const countdown = secondsLeft !== null && (
    <Countdown secondsLeft={secondsLeft} onStop={stopCountdown} />
  );
  const winnerStays = lineUp && (
    <Button
      label={winnerStaysLabel(night, lineUp)}
      busy={pending === 'winnerStays'}
      onPress={() => choose('winnerStays')}
    />
  );
  const others = (
    <View className="flex-row gap-2">
      <Button
        variant="outline"
        label="Rematch"
        className="flex-1"
        busy={pending === 'rematch'}
        onPress={() => choose('rematch')}
      />
      <Button
        variant="outline"
        label="Free board"
        className="flex-1"
        onPress={() => choose('free')}
      />
    </View>
  );
  const rejoin = <RejoinButton night={night} match={match} />;

  // The foot of the screen is fixed and the countdown comes in above, so no button moves.
  if (height < sizes.short && width > height) {
    return (
      <View className="flex-row items-end gap-2">
        <View className="flex-1 gap-2">
          {countdown}
          {winnerStays}
        </View>
        <View className="flex-1 gap-2">
          {rejoin}
          {others}
        </View>
      </View>
    );
  }
  return (
    <View className="gap-2">
      {countdown}
      {winnerStays}
      {others}
      {rejoin}
    </View>
  );
}

function RejoinButton({ night, match }: Omit<ChoicesProps, 'station'>): ReactElement | null {
  const { allowed, waiting, busy, run } = useRejoin(night, match);
  if (!allowed) return null;
  const losers = teamName(night.people, loserIds(match));
  return (
    <Button
      variant="text"
      icon={waiting ? 'check' : 'playlist-add'}
      label={waiting ? `In Up Next: ${losers}` : `Add ${losers} to Up Next`}
      disabled={waiting}
      busy={busy}
      onPress={run}
    />
  );
}
