import fc from 'fast-check';
import { expect, it } from 'vitest';

import { fillsEverySeat, otherSide, sideOf } from '../match/seats';
import { checkInIdsOf, freePeople, isHere, queuedIds } from './availability';
import { entriesPassedOver, fillFromQueue } from './lineUp';
import { teamsToRejoin, winnerStaysLineUp } from './winnerStays';

const setupOf = (teamSize) => ({ sport: 'tt', format: 'tt10', mode: 'player', teamSize });

/** A night run by the rules alone. It keeps its own count, by person, of being passed over. */
class Evening {
  queue = [];
  played = [];
  live = new Map();
  timesPassed = new Map();
  worst = 0;
  ids = 0;

  constructor(size, rules) {
    Object.assign(this, { winnerStays: true, ...rules });
    this.people = Array.from({ length: size }, (_, id) => ({
      checkInId: `p${id}`,
      checkedOutAt: null,
      matchId: null,
    }));
  }

  join(checkInIds) {
    this.queue.push({ id: `e${this.ids++}`, sport: 'tt', checkInIds, passedOver: 0 });
    for (const id of checkInIds) this.timesPassed.set(id, 0);
  }

  unqueue(ids) {
    for (const entry of this.queue)
      entry.checkInIds = entry.checkInIds.filter((id) => !ids.includes(id));
    this.queue = this.queue.filter(({ checkInIds }) => checkInIds.length > 0);
  }

  seat(stationId, lineUp, passing = []) {
    if (!fillsEverySeat(lineUp.players, lineUp.setup.teamSize)) return;
    const seated = checkInIdsOf(lineUp.players);
    const free = checkInIdsOf(freePeople(this));
    expect(free.filter((id) => seated.includes(id))).toHaveLength(seated.length);

    const lastCalled = this.queue.findLastIndex(({ id }) => lineUp.queueEntryIds.includes(id));
    for (const id of queuedIds({ queue: this.queue.slice(0, Math.max(0, lastCalled)) }, 'tt')) {
      if (!free.includes(id) || seated.includes(id) || passing.includes(id)) continue;
      this.timesPassed.set(id, this.timesPassed.get(id) + 1);
      this.worst = Math.max(this.worst, this.timesPassed.get(id));
    }

    const passedOver = entriesPassedOver(this, { ...lineUp, passing });
    for (const entry of this.queue) entry.passedOver += Number(passedOver.includes(entry.id));
    this.unqueue(seated);
    const match = { ...lineUp, id: `m${this.ids++}`, club: { stationId } };
    for (const person of this.people)
      if (seated.includes(person.checkInId)) person.matchId = match.id;
    this.live.set(stationId, match);
  }

  finish(stationId, { winner, passes }) {
    const match = this.live.get(stationId);
    this.live.delete(stationId);
    for (const person of this.people) if (person.matchId === match.id) person.matchId = null;
    this.played.push({ ...match, stationId, winner });
    if (this.rejoinQueue) for (const team of teamsToRejoin(this, match, winner)) this.join(team);

    const passing = passes ? (this.queue[0]?.checkInIds ?? []) : [];
    const people = this.people.filter(({ checkInId }) => !passing.includes(checkInId));
    const next = winnerStaysLineUp({ ...this, people }, match, winner);
    const uncapped = winnerStaysLineUp({ ...this, people, winnerStaysCap: null }, match, winner);
    expect(next.players.length).toBeGreaterThanOrEqual(uncapped.players.length);
    expect(sideOf(next.setup.firstServer)).toBe(otherSide(winner));
    this.seat(stationId, next, passing);
  }

  take({ kind, pick, size, ...result }) {
    const here = this.people.filter(isHere);
    if (kind === 'play') {
      const stationId = `s${pick % this.stations}`;
      if (this.live.has(stationId)) this.finish(stationId, result);
      else this.seat(stationId, fillFromQueue(this, setupOf(size)));
    } else if (kind === 'join') {
      const out = checkInIdsOf(here).filter((id) => !queuedIds(this, 'tt').includes(id));
      if (out.length > 0) this.join(out.slice(pick % out.length).slice(0, size));
    } else {
      const person = here[pick % here.length];
      if (!person || person.matchId) return;
      person.checkedOutAt = 1;
      this.unqueue([person.checkInId]);
    }
  }
}

const step = fc.record({
  kind: fc.constantFrom(...Array(12).fill('play'), ...Array(12).fill('join'), 'leave'),
  pick: fc.nat(100),
  size: fc.constantFrom(1, 2),
  winner: fc.constantFrom('A', 'B'),
  passes: fc.nat(9).map((number) => number === 9),
});

const rules = fc.record({
  stations: fc.integer({ min: 1, max: 3 }),
  winnerStaysCap: fc.constantFrom(null, 2, 3),
  rejoinQueue: fc.boolean(),
});

it('over a whole night, nobody who is free is passed over more than twice', () => {
  let nightsAtTheLimit = 0;
  const steps = fc.array(fc.noBias(step), { minLength: 100, maxLength: 160 });
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 20 }), rules, steps, (size, clubRules, night) => {
      const evening = new Evening(size, clubRules);
      for (const next of night) evening.take(next);
      expect(evening.worst).toBeLessThanOrEqual(2);
      nightsAtTheLimit += Number(evening.worst === 2);
    }),
    { seed: 16, numRuns: 300 },
  );
  expect(nightsAtTheLimit).toBeGreaterThan(100);
});
