import {
  countedWinner,
  fillsEverySeat,
  matchTitle,
  othersWait,
  playersIn,
  rematchLineUp,
  seatedAmong,
  usualGameOf,
  WINNER_STAYS_SECONDS,
  winnerStaysLineUp,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Countdown } from '@/components/night/Countdown';
import { Button, Text } from '@/components/ui';
import { returnToClub } from '@/hooks/night/navigation';
import { useCountdown } from '@/hooks/night/useCountdown';
import { useInForeground } from '@/hooks/night/useInForeground';
import type { Night } from '@/hooks/night/useNight';
import { playOffline, type OfflineLineUp } from '@/hooks/offline/playOffline';
import { useOfflineNight } from '@/hooks/offline/useOfflineNight';
import { useIsCutOff } from '@/stores/connection';
import { stopCountdown, useStoppedCountdowns } from '@/stores/countdowns';
import type { DeviceMatch } from '@/stores/matches';

/** The foot of the result of a match that was played offline. */
export function OfflineNextMatch({ match }: { match: DeviceMatch }): ReactElement {
  const clubId = match.club?.id ?? '';
  const night = useOfflineNight(clubId).data;
  const cutOff = useIsCutOff();
  const scoredHere = match.role === 'scorer';
  if (night && cutOff && scoredHere)
    return <OfflineChoices clubId={clubId} night={night} match={match} />;
  return (
    <View className="gap-2">
      {scoredHere && !cutOff && (
        <Text variant="caption" className="text-center">
          Back online. Seat the next match at the club.
        </Text>
      )}
      <Button variant="outline" label="Back to the club" onPress={returnToClub} />
    </View>
  );
}

interface OfflineChoicesProps {
  clubId: string;
  night: Night;
  match: DeviceMatch;
  onPlay?: (lineUp: OfflineLineUp) => void;
}

export function OfflineChoices({
  clubId,
  night,
  match,
  onPlay = (lineUp) => playOffline(clubId, night.people, lineUp),
}: OfflineChoicesProps): ReactElement {
  const played = { ...match, players: seatedAmong(night.people, match.players) };
  const winner = countedWinner(match);
  const next = winner && winnerStaysLineUp(night, played, winner);
  const full = next !== null && fillsEverySeat(next.players, next.setup.teamSize);
  const title = full && matchTitle(playersIn(night.people, next.players));
  const stop = (): void => stopCountdown(match.id, match.events.length);
  const play = (lineUp: OfflineLineUp): void => {
    stop();
    onPlay(lineUp);
  };

  const isLatest = night.played.at(-1)?.id === match.id;
  const stopped = useStoppedCountdowns((stops) => stops[match.id] === match.events.length);
  const due =
    useInForeground() && night.winnerStays && othersWait(night, played) && isLatest && !stopped;
  const secondsLeft = useCountdown(WINNER_STAYS_SECONDS, (due && title) || null, () => {
    if (next) play(next);
  });

  return (
    <View className="gap-2">
      {secondsLeft !== null && <Countdown secondsLeft={secondsLeft} onStop={stop} />}
      {next && (
        <Button
          label={`Winner Stays: ${title || 'choose who is next'}`}
          onPress={() => play(next)}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          label="Rematch"
          className="flex-1"
          onPress={() => play(rematchLineUp(played))}
        />
        <Button
          variant="outline"
          label="Other players"
          className="flex-1"
          onPress={() => play({ setup: usualGameOf(match.setup), players: [] })}
        />
      </View>
    </View>
  );
}
