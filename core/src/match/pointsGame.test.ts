import { describe, expect, test } from 'vitest';

import {
  BOARDS_PER_MATCH,
  checkAction,
  defaultSetup,
  formatLabel,
  houseRulesOf,
  laterSetStartedAt,
  liveProgress,
  liveScore,
  matchPoints,
  playerPoints,
  QUEEN_NEEDED,
  replay,
  scoreLine,
  scoreSheet,
  setupSchema,
  shownScore,
  standingSteps,
  withFormat,
  withHouseRules,
} from '..';

const to25 = withFormat(defaultSetup('carrom'), 'points');
const to29 = withFormat(to25, 'pts29');
const threeSets = { ...to25, bestOf: 3, teamSize: 2 };
const time = { type: 'time' };
const undo = { type: 'undo' };

const queen = (by = 'none') => ({ type: 'queen', by });
const board = (winner, coins, by) => [queen(by), { type: 'board', winner, coins }];
const typed = (winner, points, more) => [queen(), { type: 'board', winner, points, ...more }];
const final = (scoreA, scoreB) => [queen(), { type: 'final', scoreA, scoreB }];
const pocket = (seat, count) => ({ type: 'point', side: seat[0], seat, count });
const after = (setup, ...log) => replay(setup, log.flat(2));
const line = (setup, ...log) => scoreLine(setup, after(setup, ...log).games);

function refusal(setup, ...log) {
  const actions = log.flat(2);
  return checkAction(setup, replay(setup, actions.slice(0, -1)), actions.at(-1));
}

describe("the queen's value", () => {
  test.each([
    ['counts for a winner who covered it', 0, 'A1', '4–0'],
    ['counts for nobody when the loser did', 0, 'B1', '1–0'],
    ['counts at the cut-off', 21, 'A1', '25–0'],
    ['does not count past it', 22, 'A1', '23–0'],
  ])('%s', (_, before, by, score) => {
    expect(line(to25, typed('A', before), board('A', 1, by))).toBe(score);
  });

  test('is never added to typed points', () => {
    expect(line(to25, queen('A1'), { type: 'board', winner: 'A', points: 6 })).toBe('6–0');
  });

  test('goes to the player who covered it when an Advance board ends', () => {
    const setup = { ...threeSets, mode: 'advance' };
    const { games } = after(setup, pocket('A1', 4), queen('A2'), { type: 'end', winner: 'A' });
    expect(games[0]).toMatchObject({ scoreA: 7, seatPoints: { A1: 4, A2: 3 } });
  });

  test('a board has points or up to nine coins, and not both', () => {
    expect(refusal(to25, board('A', 10))).toMatch('0 to 9');
    expect(refusal(to25, typed('A', 3, { coins: 3 }))).toMatch('either');
    expect(refusal(to25, typed('A'))).toMatch('either');
  });
});

describe('the end of a set', () => {
  test('a total past the target is written as the target, except in the 29-point game', () => {
    const log = [typed('A', 20), typed('B', 7), typed('A', 12)];
    expect(matchPoints(to25, after(to25, log).games, 'A')).toBe(25);
    expect(after(to29, log).sets).toEqual([{ scoreA: 32, scoreB: 7, winner: 'A' }]);
  });

  test('at the limit on boards the side ahead wins, whoever took the last', () => {
    expect(after({ ...to25, boardLimit: 2 }, typed('A', 6), typed('B', 5)).winner).toBe('A');
  });

  test('level at the limit, extra boards are played until a side is ahead', () => {
    const setup = { ...to25, boardLimit: 2 };
    const level = [typed('A', 5), typed('B', 5), typed('A', 0)];
    expect(liveProgress(setup, liveScore(setup, after(setup, level)))).toBe('Extra board');
    expect(after(setup, level, typed('B', 1))).toMatchObject({ winner: 'B', finished: true });
  });

  test('an Advance set that is won in mid-board waits for its queen, and the next then opens', () => {
    const setup = { ...threeSets, mode: 'advance' };
    expect(refusal(setup, pocket('A1', 26), pocket('B1', 1))).toBe(QUEEN_NEEDED);
    expect(line(setup, pocket('A1', 26), queen(), pocket('B1', 1))).toBe('25–0, 0–1');
  });

  test('one Undo takes back several points that were added at once', () => {
    expect(line({ ...to25, mode: 'advance' }, pocket('A1', 2), pocket('A1', 9), undo)).toBe('2–0');
  });
});

describe("time's up", () => {
  test.each([to25, to29])('gives $format to the side ahead, and adds no board', (setup) => {
    const state = after(setup, typed('A', 3), typed('B', 4), time);
    expect(state).toMatchObject({ winner: 'B', finished: true, games: [{}, {}] });
  });

  test('leaves a level set to the next board that is won with a point', () => {
    const level = [typed('A', 3), typed('B', 3), time, typed('B', 0)];
    expect(after(to25, level).finished).toBe(false);
    expect(after(to25, level, typed('A', 1)).winner).toBe('A');
  });

  test('can wait for the board in play', () => {
    const called = [typed('A', 3), { ...time, afterBoard: true }];
    expect(after(to25, called, typed('B', 4)).winner).toBe('B');

    const advance = { ...to29, mode: 'advance' };
    const inPlay = [pocket('A1', 3), time, pocket('B1', 4), queen()];
    expect(after(advance, inPlay).winner).toBeNull();
    expect(after(advance, inPlay, { type: 'end', winner: 'B' }).winner).toBe('B');
  });

  test('ends only the set in play', () => {
    const state = after(threeSets, typed('A', 3), time, typed('B', 2));
    expect(state.sets).toMatchObject([{ winner: 'A' }, { scoreB: 2, winner: null }]);
    const score = liveScore(threeSets, state);
    expect(shownScore(threeSets, score)).toEqual({ A: 0, B: 2 });
    expect(liveProgress(threeSets, score)).toBe('Set 2 · Board 2 of 8 · 1–0');
  });

  test('is refused where games won decide', () => {
    expect(refusal(defaultSetup('carrom'), time)).toMatch('points game');
  });

  test("a later set's clock starts when the one before ends, and Undo takes that back", () => {
    const log = [...typed('A', 3), time, ...typed('B', 2), undo, undo, undo];
    const events = log.map((action, index) => ({ ...action, seq: index + 1, at: index * 100 }));
    const startsAt = (length) => laterSetStartedAt(threeSets, events.slice(0, length));
    expect([2, 3, 5, 8].map(startsAt)).toEqual([null, 200, 200, null]);
  });
});

describe('the break', () => {
  const breakers = (setup, ...log) =>
    scoreSheet(setup, after(setup, ...log)).map(({ breaker }) => breaker);

  test('goes round the board from whoever has it first', () => {
    const boards = Array(5).fill(typed('A', 1));
    expect(breakers({ ...threeSets, firstServer: 'B1' }, boards).join()).toBe('B1,A2,B2,A1,B1');
  });

  test('the next player opens the second set, and the first breaker the third', () => {
    const sets = [typed('A', 1), typed('A', 24), typed('B', 25), typed('A', 1)];
    expect(breakers(threeSets, sets).join()).toBe('A1,B1,B1,A1');
  });

  test('a correction moves the whole set, and Undo restores it', () => {
    const log = [typed('A', 1), { type: 'serve', server: 'B2' }];
    expect(breakers(threeSets, log, typed('A', 24), typed('A', 1)).join()).toBe('A2,B2,B2');
    expect(after(threeSets, log, undo).server).toBe('B1');
  });
});

describe('a final score alone', () => {
  test('wins the set, also under the target', () => {
    expect(after(to25, final(16, 23))).toMatchObject({ winner: 'B', finished: true });
    expect(line(threeSets, final(27, 9), final(23, 16))).toBe('25–9, 23–16');
  });

  test('is refused with the reason', () => {
    expect(refusal(to25, final(20, 20))).toMatch('level');
    expect(refusal(to25, final(25, 26))).toBe('Only one side can reach 25');
    expect(refusal(to25, final(23, 16)[1])).toBe(QUEEN_NEEDED);
    expect(refusal(to25, typed('A', 3), final(23, 16))).toMatch('has a score already');
    expect(refusal(defaultSetup('carrom'), final(23, 16))).toMatch('points game');
  });
});

test("a typed board keeps both sides' points and each player's own", () => {
  const setup = { ...to29, teamSize: 2 };
  const first = typed('A', 12, { loserPoints: 8, seatPoints: { A1: 5, A2: 7, B1: 8 } });
  const { games, finished } = after(
    setup,
    first,
    typed('B', 11, { loserPoints: 9 }),
    typed('A', 8, { loserPoints: 5 }),
  );
  expect([finished, scoreLine(setup, games)]).toEqual([true, '29–24']);
  expect(playerPoints(setup, games, 'A2')).toBe(7);
  expect(refusal(setup, typed('A', 3, { seatPoints: { A1: 4 } }))).toMatch('more than');
  expect(refusal(setup, typed('A', 30, { loserPoints: 29 }))).toMatch('Only one side');
});

describe('the limit on boards', () => {
  const emptyBoards = (count) => Array(count).fill(typed('A', 0));

  test('refuses one more, and still lets the match be given up', () => {
    const full = emptyBoards(BOARDS_PER_MATCH);
    expect(refusal(to29, full)).toBeNull();
    expect(refusal(to29, full, typed('A', 1))).toBe('A match holds 200 boards at most');
    expect(refusal(to29, full, { type: 'retire', side: 'A' })).toBeNull();
  });

  test('a stored log that is past it replays whole, and no step of it holds a list', () => {
    const state = after(to29, emptyBoards(4999), typed('B', 29));
    expect([state.games.length, state.winner]).toEqual([5000, 'B']);
    const kept = standingSteps(state).flatMap(({ before }) => Object.values(before));
    expect(kept.some(Array.isArray)).toBe(false);
  });
});

describe('the setup', () => {
  test.each([
    [{ ...to25, boardsLimit: 8 }, 'boardsLimit'],
    [{ ...to25, target: undefined }, 'target'],
    [{ ...to25, target: 100 }, '5 to 99'],
    [{ ...to25, bestOf: 5 }, 'best of 3'],
    [{ ...to29, minutes: 10 }, 'minutes'],
    [{ ...to29, queenUpTo: 21 }, 'queenPoints'],
    [{ ...to29, headStart: { side: 'A', points: 1 } }, 'headStart'],
    [{ ...defaultSetup('tt'), queenPoints: 3 }, 'queenPoints'],
  ])('is refused by name: %# ', (setup, named) => {
    expect(setupSchema.safeParse(setup).error?.issues[0].message).toContain(named);
  });

  test('house rules leave a format as it is while they only value the queen', () => {
    const withRules = (setup, rules) => withHouseRules(setup, { ...houseRulesOf(setup), ...rules });
    const bestOf3 = withFormat(to25, 'bo3');
    expect(withRules(to25, {})).toEqual(to25);
    expect(withRules(to29, { queenPoints: 5 })).toEqual({ ...to29, queenPoints: 5 });
    expect(withRules(bestOf3, { queenPoints: 5 })).toEqual({ ...bestOf3, queenPoints: 5 });
    expect(formatLabel(withRules(to29, { minutes: 20, bestOf: 3 }))).toBe(
      '29 points · 20 min · Best of 3',
    );
  });
});
