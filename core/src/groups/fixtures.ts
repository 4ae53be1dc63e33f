import { GROUP_LIMITS, GROUP_SIZE, type Entrant, type Fixture, type Group } from '../api/groups';
import { scoreOf, type Game } from '../match/game';
import { decidingScores, endingOf, headlineScore } from '../match/outcome';
import { sameGame } from '../match/rules';
import { otherSide, sideOf, SIDES, type Seat, type Side } from '../match/seats';
import type { Setup } from '../match/setup';
import { orderOfPlay } from './order';
import { groupRecord, groupTable, type GroupResult } from './table';

export interface CountedMatch {
  id: string;
  setup: Setup;
  games: readonly Game[];
  winner: Side;
  players: readonly { seat: Seat; playerId: string | null }[];
}

type Decided = GroupResult & { shown: NonNullable<Fixture['result']> };

/** Why these players or pairs cannot make a round robin, or null if they can. */
export function checkEntrants({ teamSize }: Setup, teams: readonly string[][]): string | null {
  const everyone = teams.flat();
  if (teams.some((team) => team.length !== teamSize)) {
    return teamSize === 2 ? 'Everyone needs a partner' : 'Singles is played without partners';
  }
  if (new Set(everyone).size < everyone.length) return 'A player can enter only once';
  const { fewestEntrants, mostEntrants } = GROUP_LIMITS;
  return teams.length < fewestEntrants || teams.length > mostEntrants ? GROUP_SIZE : null;
}

function pairingKey(...teams: (readonly { playerId: string | null }[])[]): string {
  return teams.map((team) => team.map(({ playerId }) => playerId).sort()).join(' vs ');
}

/** `sideOfA` is where the fixture's side A sat in the match. */
function byMatch(a: string, b: string, match: CountedMatch, sideOfA: Side): Decided {
  const { id: matchId, setup } = match;
  const sideOfB = otherSide(sideOfA);
  const inFixture = (side: Side): Side => (side === sideOfA ? 'A' : 'B');
  const games = decidingScores(setup, match.games).map((game) => ({
    scoreA: scoreOf(game, sideOfA),
    scoreB: scoreOf(game, sideOfB),
    winner: game.winner && inFixture(game.winner),
  }));
  const winner = inFixture(match.winner);
  const ending = endingOf(match.games);
  const score = headlineScore(setup, match.games);
  const shown = { matchId, winner, scoreA: score[sideOfA], scoreB: score[sideOfB], ending };
  const retired = ending === 'retired' || ending === 'walkover';
  return { a, b, setup, games, winner, retired, shown };
}

function byWithdrawal(a: Entrant, b: Entrant, setup: Setup): Decided | undefined {
  if (a.withdrawn === b.withdrawn) return undefined;
  const winner = a.withdrawn ? 'B' : 'A';
  const shown = { matchId: null, winner, scoreA: 0, scoreB: 0, ending: 'walkover' } as const;
  return { a: a.id, b: b.id, setup, games: [], winner, retired: true, shown };
}

/** `matches` are the night's counted ones since the group began, oldest first. */
export function fixturesAndTable(
  setup: Setup,
  entrants: readonly Entrant[],
  matches: readonly CountedMatch[],
): Pick<Group, 'fixtures' | 'table'> {
  const playerIds = new Set(entrants.flatMap(({ players }) => players.map((one) => one.playerId)));
  const meetings = new Map<string, [CountedMatch, Side]>();
  for (const match of matches) {
    const inGroup = match.players.every(({ playerId }) => playerId && playerIds.has(playerId));
    if (!inGroup || !sameGame(match.setup, setup)) continue;
    const team = (side: Side): CountedMatch['players'] =>
      match.players.filter(({ seat }) => sideOf(seat) === side);
    for (const side of SIDES) {
      const key = pairingKey(team(side), team(otherSide(side)));
      if (!meetings.has(key)) meetings.set(key, [match, side]);
    }
  }

  const results: Decided[] = [];
  const fixtures = orderOfPlay(entrants).map(([a, b]) => {
    const met = meetings.get(pairingKey(a.players, b.players));
    const result = met ? byMatch(a.id, b.id, ...met) : byWithdrawal(a, b, setup);
    if (result) results.push(result);
    return { a: a.id, b: b.id, result: result?.shown ?? null };
  });
  const ids = entrants.map(({ id }) => id);
  const table = groupTable(ids, results).map(({ id, place }) => ({
    ...(entrants[ids.indexOf(id)] as Entrant),
    place,
    ...groupRecord(id, results),
  }));
  return { fixtures, table };
}
