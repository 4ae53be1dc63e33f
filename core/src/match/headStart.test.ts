import { describe, expect, test } from 'vitest';

import { checkAction, defaultSetup, replay, setupSchema, startState, withFormat } from '..';
import { pointsLog } from '../testing/tonight';

const to11 = { ...defaultSetup('tt'), format: 'tt11', bestOf: 3 };
const threeAhead = { ...to11, headStart: { side: 'B', points: 3 } };

describe('a head start', () => {
  test('counts in the total that decides the serve', () => {
    const servers = ['', 'A', 'AA', 'AAA'].map((won) => replay(threeAhead, pointsLog(won)).server);
    expect(servers).toEqual(['A1', 'B1', 'B1', 'A1']);
  });

  test('is given in every game', () => {
    expect(replay(threeAhead, pointsLog('B'.repeat(8))).games).toMatchObject([
      { scoreB: 11, winner: 'B' },
      { scoreA: 0, scoreB: 3 },
    ]);
  });

  test('is part of a Quick score', () => {
    const final = { type: 'final', scoreA: 11, scoreB: 2 };
    expect(checkAction({ ...threeAhead, mode: 'quick' }, startState(threeAhead), final)).toMatch(
      'head start of 3',
    );
  });

  test('is at most two short of the target, also after a change of format', () => {
    const ahead = (format, by) => ({ ...to11, format, headStart: { side: 'A', points: by } });
    expect(setupSchema.safeParse(ahead('tt11', 9)).success).toBe(true);
    expect(setupSchema.safeParse(ahead('tt11', 10)).success).toBe(false);
    expect(withFormat(ahead('tt21', 15), 'tt11')).toEqual(ahead('tt11', 9));
  });
});
