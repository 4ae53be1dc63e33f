import type { MatchPlayer, MatchSummary } from '../api/matches';
import type { Person, SeatedPerson, Tonight } from '../api/tonight';
import { matchWinner } from '../match/outcome';
import { countsInStats } from '../match/status';
import { checkInIdsOf } from './availability';
import { teamsToRejoin } from './winnerStays';

export type OfflineNight = Pick<
  Tonight,
  'people' | 'queue' | 'played' | 'winnerStays' | 'winnerStaysCap' | 'rejoinQueue'
>;

type DeviceResult = Pick<
  MatchSummary,
  'id' | 'setup' | 'players' | 'status' | 'startedAt' | 'endedAt'
> & {
  games: Readonly<MatchSummary['games']>;
};

/** Someone who has no check-in goes by their player's id in its place. */
export function withoutCheckIn(
  { playerId, name, userId, guest }: Pick<Person, 'playerId' | 'name' | 'userId' | 'guest'>,
  arrivedAt: number,
): Person {
  const presence = { checkedInAt: arrivedAt, checkedOutAt: null, matchId: null };
  return { checkInId: playerId, playerId, name, userId, guest, avatarUrl: null, ...presence };
}

/** A match's players, by the check-ins that they have among these people. */
export function seatedAmong(
  people: readonly Person[],
  players: readonly MatchPlayer[],
): (MatchPlayer & SeatedPerson)[] {
  return players.flatMap((player) => {
    const checkInId = people.find(({ playerId }) => playerId === player.playerId)?.checkInId;
    return checkInId ? [{ ...player, checkInId }] : [];
  });
}

export function playersIn(
  people: readonly Person[],
  seats: readonly SeatedPerson[],
): MatchPlayer[] {
  return seats.flatMap(({ seat, checkInId }) =>
    people
      .filter((person) => person.checkInId === checkInId)
      .map(({ playerId, name, userId, guest }) => ({
        seat,
        checkInId,
        playerId,
        name,
        userId,
        guest,
      })),
  );
}

function afterMatch(before: OfflineNight, match: DeviceResult): OfflineNight {
  const { id, setup, games, status, startedAt } = match;
  const newcomers = match.players.flatMap(({ playerId, ...player }) =>
    playerId && !before.people.some((person) => person.playerId === playerId)
      ? [withoutCheckIn({ ...player, playerId }, startedAt)]
      : [],
  );
  const players = seatedAmong([...before.people, ...newcomers], match.players);
  const seated = checkInIdsOf(players);
  const night = {
    ...before,
    people: [...before.people, ...newcomers].map((person) =>
      seated.includes(person.checkInId) ? { ...person, checkedOutAt: null } : person,
    ),
    queue: before.queue.flatMap((entry) => {
      if (entry.sport !== setup.sport) return [entry];
      const checkInIds = entry.checkInIds.filter((waiting) => !seated.includes(waiting));
      return checkInIds.length > 0 ? [{ ...entry, checkInIds }] : [];
    }),
  };
  const winner = countsInStats(status) ? matchWinner(setup, games) : null;
  if (!winner) return night;

  const { sport } = setup;
  const endedAt = match.endedAt ?? startedAt;
  const rejoining =
    night.winnerStays && night.rejoinQueue
      ? teamsToRejoin(night, { id, setup, players, club: { stationId: null } }, winner)
      : [];
  const entries = rejoining.map((checkInIds) => ({
    id: checkInIds.join(),
    sport,
    checkInIds,
    joinedAt: endedAt,
    passedOver: 0,
  }));
  return {
    ...night,
    queue: [...night.queue, ...entries],
    played: [...night.played, { id, sport, stationId: null, winner, endedAt, players }],
  };
}

/**
 * Carries the last known panel forward through the matches that one device has scored since, oldest
 * first. Nothing is known of the other stations by now, so everyone counts as free.
 */
export function continueOffline(
  lastKnown: OfflineNight,
  matches: readonly DeviceResult[],
): OfflineNight {
  const people = lastKnown.people.map((person) => ({ ...person, matchId: null }));
  // A run of wins goes on from the device's station to its matches with none.
  const played = lastKnown.played.map((match) =>
    matches.some(({ id }) => id === match.id) ? { ...match, stationId: null } : match,
  );
  return matches
    .filter((match) => !lastKnown.played.some(({ id }) => id === match.id))
    .reduce<OfflineNight>(afterMatch, { ...lastKnown, people, played });
}
