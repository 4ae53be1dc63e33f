import {
  api,
  isHere,
  type Match,
  type MatchAction,
  STATION_HOLD_MS,
  shuffled,
} from '@club-scoreboard/core';
import { expect, test } from 'vitest';

import { type Random, seededRandom } from '../../demo/random';
import type { Refused } from '../../testing';
import { localDate, type Name, NAMES, type Night, openNight } from '../../testing/night';

const QUICK = { sport: 'tt', format: 'tt10', mode: 'quick', teamSize: 1 } as const;
const ACTIONS: MatchAction[] = [
  { type: 'final', scoreA: 10, scoreB: 3 },
  { type: 'undo' },
  { type: 'abandon' },
];

/** Things that people do, each with no regard for whether it makes sense just then. */
function whimsOf(night: Night, random: Random) {
  const { owner, params } = night;
  const matches: Match[] = [];
  const pick = <Item>(items: readonly Item[]) => shuffled(items, random)[0]!;
  const people = (count: number): Name[] => shuffled(NAMES, random).slice(0, count);
  const withMatch = (act: (match: Match) => Promise<unknown>) => async () =>
    matches.length > 0 && act(pick(matches.slice(-4)));
  const seat = async () => {
    const options = { setup: QUICK, afterMatchId: matches.at(-1)?.id };
    matches.push(await night.seat(pick([0, 1, 2]), people(2), options));
  };
  const score = withMatch((match) => night.score(match, [pick(ACTIONS)]));
  return [
    seat,
    seat,
    score,
    score,
    score,
    withMatch(async (match) => {
      await owner.call(api.cancelSeating, night.onMatch(match));
      if (matches.includes(match)) matches.splice(matches.indexOf(match), 1);
    }),
    withMatch((match) => owner.call(api.freeStation, night.onMatch(match))),
    () => night.queue(people(pick([1, 2]))),
    () => night.checkOut(pick(NAMES)),
    () => {
      const userIds = night.members.map(({ id }) => id);
      return owner.call(api.checkIn, { params, body: { localDate, userIds } });
    },
    async () => night.server.clock.advance(STATION_HOLD_MS / 2),
  ];
}

async function expectOrder(night: Night) {
  const { people, stations, matches, queue } = await night.tonight();
  const live = matches.filter((match) => match.status === 'live');
  for (const person of people) {
    const theirs = live.filter((m) => m.players.some((p) => p.checkInId === person.checkInId));
    const expected = isHere(person) && theirs.length > 0 ? theirs.map(({ id }) => id) : [null];
    expect(expected, `${person.name}'s seat`).toContain(person.matchId);
    const places = queue.filter((entry) => entry.checkInIds.includes(person.checkInId));
    expect(places.length, `${person.name}'s places`).toBeLessThanOrEqual(isHere(person) ? 1 : 0);
  }
  for (const { id, matchId, heldUntil } of stations.filter((station) => station.matchId)) {
    expect(matches.find((match) => match.id === matchId)).toMatchObject({
      status: heldUntil ? 'finished' : 'live',
      club: { stationId: id },
    });
  }
  expect(queue.filter((entry) => entry.checkInIds.length > 2)).toEqual([]);
  return live.length;
}

test.each([11, 222, 3333])(
  'a crowd acting at once leaves nothing stuck (seed %i)',
  async (seed) => {
    const night = await openNight();
    const random = seededRandom(seed);
    const whims = whimsOf(night, random);
    const refusedPlainly = (error: Refused) =>
      expect(error.status, error.message).toBeLessThan(500);
    let matchesSeen = 0;
    for (let moment = 0; moment < 60; moment += 1) {
      const chosen = shuffled(whims, random).slice(0, 3);
      await Promise.all(chosen.map((whim) => whim().catch(refusedPlainly)));
      matchesSeen += await expectOrder(night);
    }
    expect(matchesSeen).toBeGreaterThan(0);
  },
);
