import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  applyAction,
  checkAction,
  entrySetup,
  matchPoints,
  matchWinner,
  otherSide,
  replay,
  rulesOf,
  setsOf,
  setupSchema,
  sideOf,
  standingSteps,
  startState,
  tryActions,
  typedActionSchema,
  typedGames,
} from '..';
import {
  anyAction,
  anyCarromSetup,
  anyLog,
  anySetup,
  anySide,
  anyTableTennisSetup,
} from '../testing/arbitraries';

const SEEDED = { seed: 2027, numRuns: 300 };

/** Runs a property, and fails it too if its cases hardly ever met what it is about. */
function check(arbitraries, countChecked) {
  let checked = 0;
  const property = (...values) => void (checked += countChecked(...values));
  fc.assert(fc.property(...arbitraries, property), SEEDED);
  expect(checked).toBeGreaterThan(30);
}

const decidedGames = (setup, log) => replay(setup, log).games.filter((game) => game.winner);

test('an action and its undo change nothing', () => {
  check([anySetup, anyLog, anyAction], (setup, fullLog, action) => {
    const log = fullLog.slice(0, 25);
    const before = replay(setup, log);
    if (action.type === 'undo' || checkAction(setup, before, action)) return 0;
    expect(replay(setup, [...log, action, { type: 'undo' }])).toEqual(before);
    return 1;
  });
});

test('the actions left standing give the same games, and undo goes back to the start', () => {
  check([anySetup, anyLog], (setup, log) => {
    const state = replay(setup, log);
    const standing = standingSteps(state).map((step) => step.action);
    expect(replay(setup, standing).games).toEqual(state.games);
    expect(replay(setup, [...log, ...standing.map(() => ({ type: 'undo' }))])).toEqual(
      startState(setup),
    );
    return standing.length;
  });
});

test('no table tennis game ends without the target and a two-point lead, or goes on past them', () => {
  check([anyTableTennisSetup, anyLog], (setup, log) => {
    for (const { scoreA, scoreB, winner } of replay(setup, log).games) {
      const won =
        Math.max(scoreA, scoreB) >= rulesOf(setup).target && Math.abs(scoreA - scoreB) >= 2;
      expect(winner).toBe(won ? (scoreA > scoreB ? 'A' : 'B') : null);
    }
    return decidedGames(setup, log).length;
  });
});

test('in doubles all four serve in turn, each to the next', () => {
  const sides = fc.array(anySide, { minLength: 60, maxLength: 60 });
  check([anyTableTennisSetup, sides], (anyTeams, winners) => {
    const setup = { ...anyTeams, mode: 'player', teamSize: 2, bestOf: 1, headStart: undefined };
    const turns = [startState(setup)];
    let state = turns[0];
    for (const side of winners) {
      state = applyAction(setup, state, { type: 'point', side });
      expect(sideOf(state.server)).not.toBe(sideOf(state.receiver));
      if (state.server === turns.at(-1).server) continue;
      expect(state.server).toBe(turns.at(-1).receiver);
      turns.push(state);
    }
    const servers = turns.map((turn) => turn.server);
    expect(new Set(servers.slice(0, 4)).size).toBe(4);
    expect(servers.slice(4)).toEqual(servers.slice(0, -4));
    return 1;
  });
});

test('no carrom game is saved without the queen', () => {
  check([anyCarromSetup, anyLog], (setup, log) => {
    const { games, finished } = replay(setup, log);
    const saved = finished && !games.at(-1).ending ? games : games.slice(0, -1);
    for (const game of saved) expect(game.queen).not.toBeNull();
    return saved.length;
  });
});

/** What a scorer does for one more game or board, won by `side`. */
function turnFor({ mode }, side) {
  const queen = { type: 'queen', by: 'none' };
  const [scoreA, scoreB] = side === 'A' ? [23, 21] : [21, 23];
  return {
    player: Array(5).fill({ type: 'point', side }),
    quick: [{ type: 'final', scoreA, scoreB }],
    simple: [queen, { type: 'board', winner: side, coins: 5 }],
    advance: [queen, { type: 'point', side, count: 5 }, { type: 'end', winner: side }],
  }[mode];
}

test('a match that is played on ends, whatever came before', () => {
  const turns = fc.array(anySide, { minLength: 150, maxLength: 150 });
  check([anySetup, anyLog, turns], (setup, log, winners) => {
    expect(setupSchema.safeParse(setup).error).toBeUndefined();
    const start = log.slice(0, 40).filter(({ type }) => type !== 'abandon' && type !== 'retire');
    const end = replay(setup, [...start, ...winners.flatMap((side) => turnFor(setup, side))]);
    expect(end.finished).toBe(true);
    return replay(setup, start).finished ? 0 : 1;
  });
});

test("a match's games alone give its winner and its sets", () => {
  check([anySetup, anyLog], (setup, log) => {
    const { games, sets, winner } = replay(setup, log);
    expect(matchWinner(setup, games)).toBe(winner);
    expect(setsOf(setup, games)).toEqual(sets);
    return winner ? 1 : 0;
  });
});

test('any result can be typed in again, to the same games', () => {
  check([anySetup, anyLog], (setup, log) => {
    const { games, finished } = replay(setup, log);
    if (!finished) return 0;
    const typed = typedActionSchema.array().parse(typedGames(setup, games).flat());
    const again = tryActions(entrySetup(setup), startState(setup), typed);
    expect(again).toMatchObject({ problem: null, state: { finished } });
    expect(again.state.games).toEqual(games);
    return 1;
  });
});

test('giving up hands the other side the win, and adds no point', () => {
  check([anySetup, anyLog, anySide], (setup, log, side) => {
    const before = replay(setup, log.slice(0, 25));
    const after = applyAction(setup, before, { type: 'retire', side });
    if (after === before) return 0;
    expect(after).toMatchObject({ winner: otherSide(side), finished: true });
    for (const each of ['A', 'B']) {
      const dropped =
        matchPoints(setup, before.games, each) - matchPoints(setup, after.games, each);
      expect([0, rulesOf(setup).headStart[each]]).toContain(dropped);
    }
    return 1;
  });
});
