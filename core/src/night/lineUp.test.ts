import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { fillsEverySeat } from '../match/seats';
import type { Setup, Sport } from '../match/setup';
import { fillFromQueue, randomDoubles, rematchLineUp, winnerStaysLineUp } from './lineUp';
import type { LineUp } from './lineUp';

const singles: Setup = { sport: 'tt', format: 'tt10', mode: 'player', teamSize: 1 };
const doubles: Setup = { ...singles, teamSize: 2 };

/** People are letters, and a team such as 'cd' is also its entry's id. */
function hall(teams: string[], { busy = '', left = '', sport = 'tt' as Sport } = {}) {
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
    queue: teams.map((id) => ({ id, sport, checkInIds: [...id], joinedAt: 0 })),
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

describe('Random doubles', () => {
  it('needs four different people', () => {
    expect(randomDoubles(['a', 'b', 'c', 'c'], () => 0)).toBeNull();
  });

  it('reaches each line-up of five people by exactly one run of draws', () => {
    const seen = new Set<string>();
    for (let run = 0; run < 120; run += 1) {
      const draws = [5, 4, 3, 2].map((size, turn) => {
        const stride = [1, 5, 20, 60][turn] ?? 1;
        return ((Math.floor(run / stride) % size) + 0.5) / size;
      });
      const players = randomDoubles([...'abcde'], () => draws.shift() ?? 0) ?? [];
      expect(fillsEverySeat(players, 2)).toBe(true);
      expect(new Set(players.map((player) => player.checkInId)).size).toBe(4);
      seen.add(players.map((player) => player.checkInId).join(''));
    }
    expect(seen.size).toBe(120);
  });
});
