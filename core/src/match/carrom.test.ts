import { describe, expect, test } from 'vitest';

import { checkAction, headlineScore, liveScore, QUEEN_NEEDED, replay } from '..';

const simple = { sport: 'carrom', format: 'bo3', mode: 'simple', teamSize: 1 };
const advance = { ...simple, mode: 'advance', teamSize: 2 };
const undo = { type: 'undo' };

const queen = (by) => ({ type: 'queen', by });
const board = (winner, points) => [queen('none'), { type: 'board', winner, points }];
const points = (seat, count) => Array(count).fill({ type: 'point', side: seat[0], seat });
const refusal = (setup, log, action) => checkAction(setup, replay(setup, log), action);

describe('Simple mode', () => {
  test.each([
    ['bo1', 1],
    ['bo3', 2],
    ['bo5', 3],
    ['bo7', 4],
  ])('%s ends at %d games won', (format, needed) => {
    const wins = (count) => replay({ ...simple, format }, Array(count).fill(board('B', 0)).flat());
    expect(wins(needed - 1).finished).toBe(false);
    expect(wins(needed)).toMatchObject({ winner: 'B', finished: true });
  });

  test('every board asks for its own queen', () => {
    expect(refusal(simple, board('A', 5), board('A', 5)[1])).toBe(QUEEN_NEEDED);
  });

  test('the losing side may have covered the queen, which adds no points', () => {
    const [game] = replay(simple, [queen('B1'), board('A', 4)[1]]).games;
    expect(game).toMatchObject({ scoreA: 4, scoreB: 0, winner: 'A', queen: 'B1' });
  });

  test('undo takes back the board, then its queen', () => {
    expect(replay(simple, [...board('A', 5), undo]).games).toMatchObject([{ queen: 'none' }]);
    expect(replay(simple, [...board('A', 5), undo, undo]).games).toMatchObject([{ queen: null }]);
  });

  test('board points stop at 999', () => {
    expect(refusal(simple, [queen('A1')], board('A', 1000)[1])).toMatch('0 to 999');
  });

  test('the 29-point game adds up its boards and needs no margin', () => {
    const setup = { ...simple, format: 'pts29' };
    const log = [...board('A', 27), ...board('B', 14), ...board('B', 14)];
    expect(liveScore(setup, replay(setup, log))).toMatchObject({
      points: { A: 27, B: 28 },
      gameNumber: 4,
      winner: null,
    });
    const state = replay(setup, [...log, ...board('A', 2)]);
    expect(state).toMatchObject({ winner: 'A', finished: true });
    expect(headlineScore(setup, state.games)).toEqual({ A: 29, B: 28 });
  });
});

describe('Advance mode', () => {
  test('a point counts for its player and their side', () => {
    const [game] = replay(advance, [...points('A1', 4), ...points('A2', 2), undo]).games;
    expect(game).toMatchObject({ scoreA: 5, seatPoints: { A1: 4, A2: 1 } });
  });

  test('a point cannot go to a player of the other side', () => {
    expect(refusal(advance, [], { type: 'point', side: 'A', seat: 'B1' })).toMatch('that side');
  });

  test('a board ends only with its queen answered', () => {
    const end = { type: 'end', winner: 'B' };
    expect(refusal(advance, points('B1', 3), end)).toBe(QUEEN_NEEDED);
    expect(replay(advance, [...points('B1', 3), queen('B2'), end]).games).toMatchObject([
      { scoreB: 3, winner: 'B', queen: 'B2' },
      { scoreB: 0, winner: null, queen: null },
    ]);
  });

  describe('reaching 29', () => {
    const setup = { ...advance, format: 'pts29' };
    const at27 = [...points('A1', 27), queen('A1'), { type: 'end', winner: 'A' }];

    test('names the winner, stops the scoring, and finishes with the queen', () => {
      const log = [...at27, ...points('A2', 2), ...points('B1', 1)];
      expect(replay(setup, log)).toMatchObject({
        winner: 'A',
        finished: false,
        games: [{}, { scoreA: 2, scoreB: 0 }],
      });
      expect(replay(setup, [...log, queen('none')]).finished).toBe(true);
    });

    test('finishes at once where the queen is already answered', () => {
      expect(replay(setup, [...at27, queen('B1'), ...points('A2', 2)]).finished).toBe(true);
    });
  });
});
