import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';

import { applyAction, headlineScore, liveScore, startState } from '..';

/** What this test's `digestOf` gives with the rules of the release that wrote format 1. */
const RELEASED_DIGESTS = {
  tt10: { player: '2c8897ffcc01', quick: '2e7296035899' },
  tt11: { player: '12d5d523fcf4', quick: '722659ba40f4' },
  tt20: { player: '02477f9c8a4c', quick: 'be6bd1a32732' },
  tt21: { player: 'c3d475c08ef9', quick: '25c819780941' },
  bo1: { simple: '394ebfc43372', advance: 'aaa2aeb7b89f' },
  bo3: { simple: '2e3b68d597c3', advance: '2aedf781b3cf' },
  bo5: { simple: '2e9505a476dd', advance: '2e340b0c05ce' },
  bo7: { simple: 'f792bce1f6e1', advance: 'c4d6bd2dce94' },
  pts29: { simple: 'cf927163f8cb', advance: '8bde415473ec' },
};

/** Picks in an order that looks random, and that no library's version can change. */
function picker() {
  let seed = 2027;
  return (...values) => {
    seed = (seed * 48_271) % 2_147_483_647;
    return values[seed % values.length];
  };
}

function setupOf(format, mode, pick) {
  const teamSize = pick(1, 2);
  const firstServer = `${pick('A', 'B')}${pick(1, teamSize)}`;
  return format.startsWith('tt')
    ? { sport: 'tt', format, mode, teamSize, firstServer, bestOf: pick(1, 3, 5, 7) }
    : { sport: 'carrom', format, mode, teamSize };
}

/** Any event that the mode had in format 1, whether the rules allow it now or not. */
function actionOf(mode, pick) {
  const side = pick('A', 'B');
  const seat = `${side}${pick(1, 2)}`;
  const score = () => pick(0, 3, 8, 10, 11, 12, 19, 20, 21, 22);
  const queen = { type: 'queen', by: pick(seat, 'none') };
  const point = { type: 'point', side, seat: pick(undefined, seat) };
  const usual = {
    player: [
      ...Array(12).fill(point),
      { type: 'serve', server: seat, receiver: pick(undefined, 'B2') },
    ],
    quick: [{ type: 'final', scoreA: score(), scoreB: score() }],
    simple: [queen, { type: 'board', winner: side, points: score() }],
    advance: [...Array(6).fill(point), queen, { type: 'end', winner: side }],
  }[mode];
  const rare = { type: pick(...Array(19).fill('undo'), 'abandon') };
  return pick(...Array(8).fill(pick(...usual)), rare);
}

/** The released fields. In carrom `server` meant nothing, and is now the break. */
function releasedView(setup, state) {
  const { games, deuce, winner, finished, abandoned, endsChanged } = state;
  const { breaker, ...score } = liveScore(setup, state);
  const serve = setup.sport === 'tt' && [state.server, state.receiver];
  return [
    games,
    deuce,
    winner,
    finished,
    abandoned,
    endsChanged,
    serve,
    score,
    headlineScore(setup, games),
  ];
}

/** Of the state after every event of 20 logs. */
function digestOf(format, mode) {
  const pick = picker();
  const hash = createHash('sha256');
  for (let log = 0; log < 20; log++) {
    const setup = setupOf(format, mode, pick);
    let state = startState(setup);
    for (let event = 0; event < 300; event++) {
      state = applyAction(setup, state, actionOf(mode, pick));
      hash.update(JSON.stringify(releasedView(setup, state)));
    }
  }
  return hash.digest('hex').slice(0, 12);
}

test.each(Object.entries(RELEASED_DIGESTS))(
  'format 1 logs of %s replay as they did',
  (format, byMode) => {
    for (const [mode, digest] of Object.entries(byMode))
      expect(digestOf(format, mode), mode).toBe(digest);
  },
);
