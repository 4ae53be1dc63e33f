import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { Setup, Sport } from '../match/setup';
import { fillFromQueue, rematchLineUp, stationSetup, type LineUp } from './lineUp';
import { winnerStaysLineUp } from './winnerStays';

const singles: Setup = { sport: 'tt', format: 'tt10', mode: 'player', teamSize: 1 };
const doubles: Setup = { ...singles, teamSize: 2 };

/** People are letters, and a team such as 'cd' is also its entry's id. */
function hall(teams: string[], { busy = '', left = '', overdue = '', sport = 'tt' as Sport } = {}) {
  return {
    people: [...'abcdefghij'].map((id) => ({
      checkInId: id,
      userId: null,
      name: id,
      avatarUrl: null,
      checkedInAt: 0,
      checkedOutAt: left.includes(id) ? 1 : null,
      matchId: busy.includes(id) ? 'elsewhere' : null,
    })),
    queue: teams.map((id) => ({
      id,
      sport,
      checkInIds: [...id],
      joinedAt: 0,
      passedOver: overdue.includes(id) ? 2 : 0,
    })),
  };
}

function played(setup: Setup) {
  const seats =
    setup.teamSize === 1 ? (['A1', 'B1'] as const) : (['A1', 'A2', 'B1', 'B2'] as const);
  const players = seats.map((seat, index) => ({
    seat,
    name: seat,
    userId: null,
    checkInId: 'abcd'.charAt(index),
  }));
  return { setup, players };
}

const seatsOf = ({ players }: LineUp) =>
  Object.fromEntries(players.map(({ seat, checkInId }) => [seat, checkInId]));

describe('Winner Stays', () => {
  it('keeps the winner in their seat and seats the head of the queue', () => {
    const next = winnerStaysLineUp(hall(['e', 'f']), played(singles), 'B');
    expect(seatsOf(next)).toEqual({ A1: 'e', B1: 'b' });
    expect(next.queueEntryIds).toEqual(['e']);
  });

  it.each([
    ['a pair in singles', singles, hall(['ef', 'g']), ['g']],
    ['someone who is playing', singles, hall(['e', 'f'], { busy: 'e' }), ['f']],
    ['a winner who also waits', singles, hall(['a', 'f']), ['f']],
    ['a pair with one of them playing', doubles, hall(['ef', 'gh'], { busy: 'f' }), ['gh']],
    ['a solo entry with no partner', doubles, hall(['e', 'gh']), ['gh']],
    ["the other sport's queue", singles, hall(['e'], { sport: 'carrom' }), []],
  ])('skips %s', (_, setup, night, expected) => {
    expect(winnerStaysLineUp(night, played(setup), 'A').queueEntryIds).toEqual(expected);
  });

  it('pairs the solo entry at the head with the next one', () => {
    const next = winnerStaysLineUp(hall(['e', 'gh', 'f']), played(doubles), 'A');
    expect(seatsOf(next)).toEqual({ A1: 'a', A2: 'b', B1: 'e', B2: 'f' });
    expect(next.queueEntryIds).toEqual(['e', 'f']);
  });

  it.each([
    ['someone free', '', 'f'],
    ['someone just off', 'fij', 'c'],
  ])('gives a lone player who was passed over twice %s as a partner', (_, left, partner) => {
    const next = winnerStaysLineUp(hall(['e', 'gh'], { overdue: 'e', left }), played(doubles), 'A');
    expect(seatsOf(next)).toMatchObject({ B1: 'e', B2: partner });
  });

  it('lets the challenger serve first, with no head start', () => {
    const setup = {
      ...doubles,
      firstServer: 'A2',
      firstReceiver: 'B2',
      headStart: { side: 'B', points: 3 },
    };
    expect(winnerStaysLineUp(hall(['ef']), played(setup), 'A').setup).toEqual({
      ...doubles,
      firstServer: 'B1',
    });
  });

  it.each([
    [2, ['e', 'f'], { A1: 'f', B1: 'e' }],
    [3, ['e', 'f'], { A1: 'a', B1: 'e' }],
    [2, ['e'], { A1: 'a', B1: 'e' }],
  ])(
    'after two wins, with a cap of %i and %j waiting, seats %j',
    (winnerStaysCap, queue, seats) => {
      const match = { ...played(singles), id: 'second', club: { stationId: 'table' } };
      const first = { ...played(singles), id: 'first', stationId: 'table', winner: 'A' };
      const tonight = { ...hall(queue), winnerStays: true, winnerStaysCap, played: [first] };
      expect(seatsOf(winnerStaysLineUp(tonight, match, 'A'))).toEqual(seats);
    },
  );

  it('leaves seats empty with nobody waiting, or for a winner who has gone', () => {
    expect(seatsOf(winnerStaysLineUp(hall([], { left: 'b' }), played(doubles), 'A'))).toEqual({
      A1: 'a',
    });
  });
});

describe('filling from the queue', () => {
  it('takes one team for each side, in order', () => {
    expect(seatsOf(fillFromQueue(hall(['ab', 'c', 'de', 'f']), doubles))).toEqual({
      A1: 'a',
      A2: 'b',
      B1: 'c',
      B2: 'f',
    });
  });

  it('gives a lone player a solo partner and does not split a pair', () => {
    const lineUp = fillFromQueue(hall(['bc', 'd']), doubles, [{ seat: 'A2', checkInId: 'a' }]);
    expect(seatsOf(lineUp)).toEqual({ A1: 'd', A2: 'a', B1: 'b', B2: 'c' });
  });

  it('never seats anyone twice or anyone busy, whatever the queue', () => {
    const teams = fc.shuffledSubarray(['a', 'b', 'c', 'd', 'ef', 'gh', 'ij']);
    const busy = fc.subarray([...'abcdefghij']);
    fc.assert(
      fc.property(teams, busy, fc.constantFrom(singles, doubles), (queue, playing, setup) => {
        const lineUp = fillFromQueue(hall(queue, { busy: playing.join('') }), setup);
        const seated = lineUp.players.map((player) => player.checkInId);
        expect(new Set(seated).size).toBe(seated.length);
        expect(seated.filter((id) => playing.includes(id))).toEqual([]);
        expect(seated.join('')).toBe(lineUp.queueEntryIds.join(''));
      }),
      { seed: 3 },
    );
  });
});

describe('a rematch', () => {
  it('keeps the seats and hands the first serve to the first receiver', () => {
    const next = rematchLineUp(played({ ...doubles, firstServer: 'A2', firstReceiver: 'B1' }));
    expect(seatsOf(next)).toEqual({ A1: 'a', A2: 'b', B1: 'c', B2: 'd' });
    expect(next.setup).toMatchObject({ firstServer: 'B1', firstReceiver: 'A2' });
  });
});

it('a carrom rematch is opened by the other side', () => {
  const carrom = { sport: 'carrom', format: 'bo1', mode: 'simple', teamSize: 1 };
  expect(rematchLineUp(played(carrom)).setup).toEqual({ ...carrom, firstServer: 'B1' });
});

it("a station starts from its last game without that pairing's choices, or else the usual game", () => {
  const rules = { usualGames: { tt: doubles } };
  const lastSetup = { ...singles, firstServer: 'B1', headStart: { side: 'A', points: 2 } };
  expect(stationSetup(rules, { sport: 'tt', lastSetup })).toEqual(singles);
  expect(stationSetup(rules, { sport: 'tt', lastSetup: null })).toEqual(doubles);
});
