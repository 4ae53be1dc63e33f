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

/** People by their place in the shortlist, in the order of the seats. */
type Four = readonly [number, number, number, number];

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

/** Gives the weight of the meetings that a line-up would repeat. */
function repeatsAmong(shortlist: readonly string[], played: Played): (...four: Four) => number {
  const size = shortlist.length;
  const places = new Map(shortlist.map((id, place) => [id, place]));
  const [partnered, opposed] = [new Uint16Array(size * size), new Uint16Array(size * size)];
  const met = (times: Uint16Array, one: number, other: number): number =>
    times[one * size + other] ?? 0;
  for (const { players } of played) {
    for (const { seat, checkInId } of players) {
      const one = places.get(checkInId);
      if (one === undefined) continue;
      for (const player of players) {
        const other = places.get(player.checkInId);
        const times = sideOf(player.seat) === sideOf(seat) ? partnered : opposed;
        if (other !== undefined) times[one * size + other] = met(times, one, other) + 1;
      }
    }
  }
  return (a1, a2, b1, b2) =>
    PARTNER_WEIGHT * (met(partnered, a1, a2) + met(partnered, b1, b2)) +
    (met(opposed, a1, b1) + met(opposed, a1, b2) + met(opposed, a2, b1) + met(opposed, a2, b2));
}

/** The line-up that repeats least and has the first `certain` places. A tie goes to earlier places. */
function freshestFour(size: number, certain: number, repeats: (...four: Four) => number): Four {
  let best = { four: [0, 1, 2, 3] as Four, weight: Infinity };
  const weigh = (a1: number, a2: number, b1: number, b2: number): void => {
    const weight = repeats(a1, a2, b1, b2);
    if (weight < best.weight) best = { four: [a1, a2, b1, b2], weight };
  };
  const end = (nth: number): number => (nth <= certain ? nth : size);
  for (let a = 0; a < end(1); a += 1) {
    for (let b = a + 1; b < end(2) && best.weight > 0; b += 1) {
      for (let c = b + 1; c < end(3); c += 1) {
        for (let d = c + 1; d < size; d += 1) {
          weigh(a, b, c, d);
          weigh(a, c, b, d);
          weigh(a, d, b, c);
        }
      }
    }
  }
  return best.four;
}

export function shuffled<Item>(items: readonly Item[], random: () => number): Item[] {
  const hat = [...items];
  return items.flatMap(() => hat.splice(Math.floor(random() * hat.length), 1));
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
  const certain = shortlist.filter((id) => gamesOf(id) < gamesOf(fourth)).length;
  const four = freshestFour(shortlist.length, certain, repeatsAmong(shortlist, played));
  return seatInOrder(
    SEATS,
    four.flatMap((place) => shortlist[place] ?? []),
  );
}
