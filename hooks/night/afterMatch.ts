import { matchWinner, sideOf, winnerStaysLineUp, type LineUp } from '@club-scoreboard/core';

import type { DeviceMatch } from '@/stores/matches';

import type { Night } from './useNight';

/** Who plays next if the winners stay; null for a match that nobody won. */
export function nextLineUp(night: Night, match: DeviceMatch): LineUp | null {
  const winner = matchWinner(match.setup, match.games);
  // Until the finish has synced, the panel still has its players at the station.
  const people = night.people.map((person) =>
    person.matchId === match.id ? { ...person, matchId: null } : person,
  );
  return winner && winnerStaysLineUp({ people, queue: night.queue }, match, winner);
}

export function loserIds(match: DeviceMatch): string[] {
  const winner = matchWinner(match.setup, match.games);
  return match.players.flatMap(({ seat, checkInId }) =>
    winner && checkInId && sideOf(seat) !== winner ? [checkInId] : [],
  );
}
