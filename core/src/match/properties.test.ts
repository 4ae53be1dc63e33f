import fc from 'fast-check';
import { expect, test } from 'vitest';

import { applyAction, checkAction, replay, sideOf, standingSteps, startState, targetOf } from '..';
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
        Math.max(scoreA, scoreB) >= targetOf(setup.format) && Math.abs(scoreA - scoreB) >= 2;
      expect(winner).toBe(won ? (scoreA > scoreB ? 'A' : 'B') : null);
    }
    return decidedGames(setup, log).length;
  });
});

test('in doubles all four serve in turn, each to the next', () => {
  const sides = fc.array(anySide, { minLength: 60, maxLength: 60 });
  check([anyTableTennisSetup, sides], (anyTeams, winners) => {
    const setup = { ...anyTeams, mode: 'player', teamSize: 2, bestOf: 1 };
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
    const saved = finished ? games : games.slice(0, -1);
    for (const game of saved) expect(game.queen).not.toBeNull();
    return saved.length;
  });
});
