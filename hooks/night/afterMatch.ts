import {
  matchWinner,
  otherSide,
  seatedIn,
  teamOn,
  winnerStaysLineUp,
  type LineUp,
} from '@club-scoreboard/core';

import type { DeviceMatch } from '@/stores/matches';

import type { Night } from './useNight';

/** The night as it will be once a match's finish has synced: its players free, and its result in. */
export function withResult(night: Night, match: DeviceMatch): Night {
  const { id, setup, club, games, endedAt } = match;
  const people = night.people.map((person) =>
    person.matchId === id ? { ...person, matchId: null } : person,
  );
  const winner = matchWinner(setup, games);
  if (!winner || night.played.some((result) => result.id === id)) return { ...night, people };
  const result = {
    id,
    sport: setup.sport,
    stationId: club?.stationId ?? null,
    winner,
    endedAt: endedAt ?? Infinity,
    players: seatedIn(match),
  };
  return { ...night, people, played: [...night.played, result] };
}

/** Who plays next if the winners stay; null for a match that nobody won. */
export function nextLineUp(
  night: Night,
  match: DeviceMatch,
  passing: string[] = [],
): LineUp | null {
  const winner = matchWinner(match.setup, match.games);
  const after = withResult(night, match);
  const people = after.people.filter(({ checkInId }) => !passing.includes(checkInId));
  return winner && winnerStaysLineUp({ ...after, people }, match, winner);
}

export function loserIds(match: DeviceMatch): string[] {
  const winner = matchWinner(match.setup, match.games);
  return winner ? teamOn(otherSide(winner), match) : [];
}
