import type { SeatedPerson } from '../api/tonight';
import { SEATS, sideOf } from '../match/seats';
import { seatInOrder } from './lineUp';

type Played = readonly { players: readonly SeatedPerson[] }[];

export interface DrawOptions {
  /** Those who must be among the four. */
  picked?: readonly string[];
  /** How many of the matches each person missed by arriving late. By default, all before their first. */
  missed?: ReadonlyMap<string, number>;
}

/** Of those who have played equally little, so many with the longest wait are tried together. */
const SHORTLIST = 16;

/** One partner met again weighs more than all four pairs of opponents. */
const PARTNER_WEIGHT = 5;

/** The three ways to make two pairs of four people, each in the order of the seats. */
const PAIRINGS = [
  [0, 1, 2, 3],
  [0, 2, 1, 3],
  [0, 3, 1, 2],
];

function median(values: Iterable<number>): number {
  const sorted = [...values].sort((first, second) => first - second);
  return sorted[Math.floor((sorted.length - 1) / 2)] ?? 0;
}

/**
 * Each person's games, and the number of their last match. From their first game, someone who
 * missed more than a round counts as having played it all, so that they have nothing to catch up.
 */
function countTurns(
  played: Played,
  missed: DrawOptions['missed'],
): { games: Map<string, number>; lastMatch: Map<string, number> } {
  const games = new Map<string, number>();
  const lastMatch = new Map<string, number>();
  const arrivals = new Set(missed?.values());
  const roundsBefore: number[] = [];
  for (const [index, { players }] of played.entries()) {
    if (arrivals.has(index) || players.some(({ checkInId }) => !games.has(checkInId))) {
      roundsBefore[index] = median(games.values());
    }
    for (const { checkInId } of players) {
      const rounds = roundsBefore[missed?.get(checkInId) ?? index] ?? 0;
      games.set(checkInId, (games.get(checkInId) ?? (rounds > 1 ? rounds : 0)) + 1);
      lastMatch.set(checkInId, index);
    }
  }
  return { games, lastMatch };
}

/** Gives the weight of the meetings that a line-up would repeat. People go by their place in `ids`. */
function repeatsAmong(ids: readonly string[], played: Played): (lineUp: number[]) => number {
  const places = new Map(ids.map((id, place) => [id, place]));
  const pair = (first: number, second: number): number => first * ids.length + second;
  const partnered = new Uint16Array(ids.length ** 2);
  const opposed = new Uint16Array(ids.length ** 2);
  for (const { players } of played) {
    for (const one of players.filter(({ checkInId }) => places.has(checkInId))) {
      for (const other of players) {
        const [first, second] = [places.get(one.checkInId), places.get(other.checkInId)];
        if (first === undefined || second === undefined) continue;
        const times = sideOf(one.seat) === sideOf(other.seat) ? partnered : opposed;
        times[pair(first, second)] = (times[pair(first, second)] ?? 0) + 1;
      }
    }
  }
  const met = (times: Uint16Array, first = 0, second = 0): number =>
    times[pair(first, second)] ?? 0;
  return ([a1, a2, b1, b2]) =>
    PARTNER_WEIGHT * (met(partnered, a1, a2) + met(partnered, b1, b2)) +
    (met(opposed, a1, b1) + met(opposed, a1, b2) + met(opposed, a2, b1) + met(opposed, a2, b2));
}

/** Every four of `count` places that begins with `chosen`, those with the earliest places first. */
function foursFrom(chosen: number[], count: number, fours: number[][] = []): number[][] {
  if (chosen.length === SEATS.length) fours.push(chosen);
  else {
    for (let next = (chosen.at(-1) ?? -1) + 1; next < count; next += 1) {
      foursFrom([...chosen, next], count, fours);
    }
  }
  return fours;
}

function shuffled(ids: readonly string[], random: () => number): string[] {
  const hat = [...ids];
  return ids.flatMap(() => hat.splice(Math.floor(random() * hat.length), 1));
}

/**
 * Two pairs from those candidates who have played least, or null if they are fewer than four. Among
 * equals it prefers new partners and opponents, then the longest wait, then chance. `played` is
 * tonight's matches, oldest first, and `random` is as `Math.random`.
 */
export function randomDoubles(
  checkInIds: readonly string[],
  random: () => number,
  played: Played = [],
  { picked = [], missed }: DrawOptions = {},
): SeatedPerson[] | null {
  const { games, lastMatch } = countTurns(played, missed);
  const gamesOf = (id: string): number => (picked.includes(id) ? -1 : (games.get(id) ?? 0));
  const lastOf = (id: string): number => lastMatch.get(id) ?? -1;
  const inTurn = shuffled([...new Set(checkInIds)], random).sort(
    (first, second) => gamesOf(first) - gamesOf(second) || lastOf(first) - lastOf(second),
  );
  const fourth = inTurn[SEATS.length - 1];
  if (fourth === undefined) return null;

  const shortlist = inTurn.slice(0, SHORTLIST).filter((id) => gamesOf(id) <= gamesOf(fourth));
  const certain = shortlist.flatMap((id, place) => (gamesOf(id) < gamesOf(fourth) ? [place] : []));
  const repeats = repeatsAmong(shortlist, played);
  let best = { lineUp: [] as number[], weight: Infinity };
  for (const four of foursFrom(certain, shortlist.length)) {
    for (const pairing of PAIRINGS) {
      const lineUp = pairing.map((index) => four[index] ?? 0);
      const weight = repeats(lineUp);
      if (weight < best.weight) best = { lineUp, weight };
    }
  }
  return seatInOrder(
    SEATS,
    best.lineUp.flatMap((place) => shortlist[place] ?? []),
  );
}
