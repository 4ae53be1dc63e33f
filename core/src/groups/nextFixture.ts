import type { Group } from '../api/groups';
import type { Seating } from '../api/nights';
import type { Person, Tonight } from '../api/tonight';
import { SIDES, type Seat } from '../match/seats';
import type { Sport } from '../match/setup';
import { checkInIdsOf, freePeople } from '../night/availability';

export interface NextFixture {
  group: Group;
  players: { seat: Seat; checkInId: string; name: string }[];
}

export function seatTeams<Player>(
  sideA: readonly Player[],
  sideB: readonly Player[],
): (Player & { seat: Seat })[] {
  return SIDES.flatMap((side) =>
    (side === 'A' ? sideA : sideB).map((player, index) => ({
      ...player,
      seat: `${side}${index === 0 ? 1 : 2}` as const,
    })),
  );
}

/** The entrants who can play now, each with its people. */
function freeTeams({ table }: Group, free: Map<string, Person>): Map<string, Person[]> {
  const teams = new Map<string, Person[]>();
  for (const { id, players, withdrawn } of table) {
    const team = players.flatMap(({ playerId }) => free.get(playerId) ?? []);
    if (!withdrawn && team.length === players.length) teams.set(id, team);
  }
  return teams;
}

/**
 * The first open fixture whose players are free, from the group that is furthest behind. Those who
 * have just come off get a rest if anyone else can play.
 */
export function nextFixture(
  groups: readonly Group[],
  tonight: Pick<Tonight, 'people' | 'played'>,
  sport: Sport,
): NextFixture | null {
  const free = new Map(freePeople(tonight).map((person) => [person.playerId, person]));
  const busy = new Set(
    tonight.people.flatMap(({ matchId, playerId }) => (matchId ? playerId : [])),
  );
  const justOff = checkInIdsOf(tonight.played[tonight.played.length - 1]?.players ?? []);
  const progressOf = ({ fixtures, table }: Group): number => {
    const inPlay = table.filter(({ players }) => players.some((one) => busy.has(one.playerId)));
    return (fixtures.filter(({ result }) => result).length + inPlay.length / 2) / fixtures.length;
  };

  const behindFirst = groups
    .filter(({ setup }) => setup.sport === sport)
    .map((group) => ({ group, progress: progressOf(group) }))
    .sort((first, second) => first.progress - second.progress);
  let withoutRest: NextFixture | null = null;
  for (const { group } of behindFirst) {
    const teams = freeTeams(group, free);
    for (const { a, b, result } of group.fixtures) {
      const [teamA, teamB] = [teams.get(a), teams.get(b)];
      if (result || !teamA || !teamB) continue;
      const next = { group, players: seatTeams(teamA, teamB) };
      if (next.players.every(({ checkInId }) => !justOff.includes(checkInId))) return next;
      withoutRest ??= next;
    }
  }
  return withoutRest;
}

export function fixtureLineUp({ group, players }: NextFixture): Pick<Seating, 'setup' | 'players'> {
  return {
    setup: group.setup,
    players: players.map(({ seat, checkInId }) => ({ seat, checkInId })),
  };
}
