import fc from 'fast-check';
import { expect, it } from 'vitest';

import { fillsEverySeat, SIDES } from '../match/seats';
import { checkInIdsOf } from './availability';
import { seatInOrder } from './lineUp';
import { randomDoubles } from './randomDoubles';
import { drawDoubles, turnsTonight } from './turns';
import { teamOn } from './winnerStays';

const people = (count) => [...'abcdefghijklmnopqrstuvwx'].slice(0, count);
const match = (four) => ({ players: seatInOrder(['A1', 'A2', 'B1', 'B2'], [...four]) });
const fourIn = ({ players }) => checkInIdsOf(players).sort().join('');
const pairsIn = (played) =>
  played.flatMap((one) => SIDES.map((side) => teamOn(side, one).sort().join('')));
const gamesOf = (id, played) => played.filter((one) => fourIn(one).includes(id)).length;

const chance = fc
  .infiniteStream(fc.noBias(fc.nat(9999)))
  .map((numbers) => () => numbers.next().value / 10_000);

/** Holds for every size of group from `min` to `max`. */
function forGroups(min, max, check) {
  fc.assert(fc.property(fc.integer({ min, max }).map(people), chance, check), {
    seed: 16,
    numRuns: 40,
  });
}

function playOn(played, ids, rounds, random) {
  const all = [...played];
  for (let round = 0; round < rounds; round += 1)
    all.push({ players: randomDoubles(ids, random, all) });
  return all;
}

it('needs four different people', () => {
  expect(randomDoubles(['a', 'b', 'c', 'c'], () => 0)).toBeNull();
});

it('reaches each first line-up of five people by exactly one run of draws', () => {
  const seen = new Set();
  for (let run = 0; run < 120; run += 1) {
    const draws = [5, 4, 3, 2].map(
      (size, turn) => ((Math.floor(run / [1, 5, 20, 60][turn]) % size) + 0.5) / size,
    );
    const players = randomDoubles(people(5), () => draws.shift() ?? 0);
    expect(fillsEverySeat(players, 2)).toBe(true);
    seen.add(checkInIdsOf(players).join(''));
  }
  expect(seen.size).toBe(120);
});

it('leaves nobody of a fixed group more than one game behind', () => {
  forGroups(4, 24, (ids, random) => {
    const played = playOn([], ids, 25, random);
    for (let round = 1; round <= played.length; round += 1) {
      const games = ids.map((id) => gamesOf(id, played.slice(0, round)));
      expect(Math.max(...games) - Math.min(...games)).toBeLessThanOrEqual(1);
    }
  });
});

it('repeats no pair among seven people in seven rounds', () => {
  forGroups(7, 7, (ids, random) => {
    expect(new Set(pairsIn(playOn([], ids, 7, random))).size).toBe(14);
  });
});

it('does not let eight people settle into two fours', () => {
  forGroups(8, 8, (ids, random) => {
    const fours = playOn([], ids, 30, random).map(fourIn);
    for (let from = 0; from + 6 <= fours.length; from += 2) {
      expect(new Set(fours.slice(from, from + 6)).size).toBeGreaterThan(2);
    }
  });
});

it('seats a late arrival at once, and then no more often than the others', () => {
  forGroups(4, 15, (ids, random) => {
    const before = playOn([], ids, 16, random);
    const since = playOn(before, [...ids, 'z'], 12, random).slice(before.length);
    expect(fourIn(since[0])).toContain('z');
    expect(gamesOf('z', since.slice(0, 5))).toBeLessThan(5);
    const others = ids.map((id) => gamesOf(id, since));
    expect(gamesOf('z', since)).toBeLessThanOrEqual(Math.max(...others) + 1);
    expect(gamesOf('z', since)).toBeGreaterThanOrEqual(Math.min(...others) - 1);
  });
});

it('takes the longest wait where games and partners are equal', () => {
  const singles = [...'abcde'].map((id) => ({
    players: seatInOrder(['A1', 'B1'], [id, id.toUpperCase()]),
  }));
  expect(fourIn({ players: randomDoubles(people(5), () => 0.99, singles) })).toBe('abcd');
});

const evening = (arrivedAt) => ({
  people: people(8).map((checkInId, index) => ({
    checkInId,
    checkedInAt: index < 4 ? 0 : arrivedAt,
    checkedOutAt: null,
    matchId: null,
  })),
  played: ['abcd', 'acbd', 'adbc', 'efgh'].map((four, index) => ({
    ...match(four),
    endedAt: 10 * (index + 1),
  })),
});

it('lets those catch up who were here all along, and keeps those who were picked', () => {
  expect(fourIn({ players: drawDoubles(evening(0), Math.random) })).toBe('efgh');
  expect(fourIn({ players: drawDoubles(evening(35), Math.random) })).toBe('abcd');
  expect(fourIn({ players: drawDoubles(evening(0), Math.random, ['a', 'b']) })).toMatch(
    /^ab[e-h]{2}$/,
  );
});

it("counts each person's games and wait", () => {
  const night = evening(5);
  const turns = turnsTonight({ ...night, played: night.played.slice(0, 3) });
  expect(turns.get('a')).toEqual({ games: 3, waitingSince: 30 });
  expect(turns.get('e')).toEqual({ games: 0, waitingSince: 5 });
});
