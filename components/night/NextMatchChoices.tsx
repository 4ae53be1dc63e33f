import {
  fillsEverySeat,
  matchTitle,
  matchWinner,
  reachedCap,
  teamOn,
  type LineUp,
  type TonightStation,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { StationNextMatch } from '@/components/clubScreens/StationNextMatch';
import { OfflineNextMatch } from '@/components/offline/OfflineNextMatch';
import { Button, Text } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { openScoreboard, returnToClub } from '@/hooks/night/navigation';
import { useNextMatch } from '@/hooks/night/useNextMatch';
import { useNight, type Night } from '@/hooks/night/useNight';
import { useRejoin } from '@/hooks/night/useRejoin';
import { useStationState } from '@/hooks/night/useStationState';
import { useMatch } from '@/hooks/device/useMatch';
import { isClubScreen, useClubScreen } from '@/stores/clubScreen';
import { useIsCutOff } from '@/stores/connection';
import type { DeviceMatch } from '@/stores/matches';

import { CalledTeams } from './CalledTeams';
import { Countdown } from './Countdown';
import { OfflineOffer } from './OfflineOffer';
import { teamName, withNames } from './wording';

/** The foot of a club match's result screen. */
export function NextMatchChoices({ matchId }: { matchId: string }): ReactElement | null {
  const match = useMatch(matchId, (whole) => whole);
  const night = useNight(match?.club?.id ?? null).data;
  const screenAt = useClubScreen()?.stationId;
  const cutOff = useIsCutOff();
  if (!match?.club) return null;
  const playedOffline = match.origin === 'offline';
  if (screenAt && night && match.role === 'scorer' && (cutOff || playedOffline)) {
    return <StationNextMatch night={night} match={match} stationId={screenAt} />;
  }
  if (playedOffline) return <OfflineNextMatch match={match} />;
  return night ? <AfterSeatedMatch night={night} match={match} /> : <WayBack />;
}

function AfterSeatedMatch({ night, match }: Omit<ChoicesProps, 'station'>): ReactElement {
  const { sessionId, stationId } = match.club ?? {};
  const station = night.stations.find(({ id }) => id === stationId);
  if (night.session?.id !== sessionId) return <WayBack note="This night is closed." />;
  const decides = night.staff || (night.mayPlay && match.role === 'scorer');
  if (!station || !decides) return <WayBack />;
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

function winnerStaysLabel(night: Night, match: DeviceMatch, { setup, players }: LineUp): string {
  if (!fillsEverySeat(players, setup.teamSize)) return 'Winner Stays: choose who is next';
  const winner = matchWinner(match.setup, match.games);
  const comesOff =
    winner &&
    reachedCap(night, match, winner) &&
    !players.some(({ checkInId }) => teamOn(winner, match).includes(checkInId));
  const rule = comesOff ? `Winner Stays, off after ${night.winnerStaysCap} wins` : 'Winner Stays';
  return `${rule}: ${matchTitle(withNames(night.people, players))}`;
}

interface ChoicesProps {
  night: Night;
  match: DeviceMatch;
  station: TonightStation;
}

function Choices({ night, match, station }: ChoicesProps): ReactElement {
  const next = useNextMatch(night, match, station);
  const { fixture, lineUp, secondsLeft, pending, choose } = next;
  const { width, height } = useWindowDimensions();
  const taken = useStationState(station) !== 'free' && station.matchId !== match.id;
  const successorId = taken ? station.matchId : null;

  if (successorId && !pending) {
    return (
      <View className="gap-2">
        <RejoinButton night={night} match={match} />
        <Button
          label={`Open the next match on ${station.label}`}
          onPress={() => openScoreboard(successorId, 'replace')}
        />
        <WayBack />
      </View>
    );
  }

  const firstThings = (
    <>
      <OfflineOffer
        error={next.error}
        note="Seating the next match needs a connection."
        clubId={night.club.id}
        {...next.offlineLineUp}
      />
      {secondsLeft !== null && <Countdown secondsLeft={secondsLeft} onStop={next.stopCountdown} />}
      {fixture && (
        <Button
          needsConnection
          label={`Next fixture: ${matchTitle(fixture.players)}`}
          busy={pending === 'fixture'}
          onPress={() => choose('fixture')}
        />
      )}
    </>
  );
  const winnerStays = lineUp && (
    <>
      {!pending && !fixture && (
        <CalledTeams night={night} lineUp={lineUp} afterMatchId={match.id} />
      )}
      <Button
        needsConnection
        variant={fixture ? 'outline' : 'primary'}
        label={winnerStaysLabel(night, match, lineUp)}
        busy={pending === 'winnerStays'}
        onPress={() => choose('winnerStays')}
      />
    </>
  );
  const others = (
    <View className="flex-row gap-2">
      <Button
        needsConnection
        variant="outline"
        label="Rematch"
        className="grow px-2"
        busy={pending === 'rematch'}
        onPress={() => choose('rematch')}
      />
      {match.setup.teamSize === 2 && !isClubScreen() && (
        <Button
          variant="outline"
          label="Random doubles"
          className="shrink grow px-2"
          onPress={() => choose('draw')}
        />
      )}
      <Button
        variant="outline"
        label="Free board"
        className="shrink grow px-2"
        onPress={() => choose('free')}
      />
    </View>
  );
  const rejoin = <RejoinButton night={night} match={match} />;

  // The foot of the screen is fixed and whatever appears comes in above, so no button moves.
  if (height < sizes.short && width > height) {
    return (
      <View className="flex-row items-end gap-2">
        <View className="flex-1 gap-2">{winnerStays}</View>
        <View className="flex-1 gap-2">
          {firstThings}
          {rejoin}
          {others}
        </View>
      </View>
    );
  }
  return (
    <View className="gap-2">
      {firstThings}
      {winnerStays}
      {others}
      {rejoin}
    </View>
  );
}

function RejoinButton({ night, match }: Omit<ChoicesProps, 'station'>): ReactElement | null {
  const { queued, unqueued, busy, run } = useRejoin(night, match);
  if (unqueued.length > 0) {
    const label = `Add ${teamName(night.people, unqueued)} to Up Next`;
    return (
      <Button
        needsConnection
        variant="text"
        icon="playlist-add"
        label={label}
        busy={busy}
        onPress={run}
      />
    );
  }
  if (queued.length === 0) return null;
  return (
    <View className="min-h-12 justify-center">
      <Text variant="caption" className="text-center">
        In Up Next: {teamName(night.people, queued)}
      </Text>
    </View>
  );
}
