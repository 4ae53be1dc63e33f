import {
  api,
  applyAction,
  checkAction,
  entrySetup,
  playerStandings,
  replay,
  startState,
  teamStandings,
} from '@club-scoreboard/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { anyLog, anySetup } from '../../../core/src/testing/arbitraries';
import { board, final, scoreNight } from '../records/testing/scoreNight';
import { createTestClub, testServer } from '../testing';

const MEMBERS = ['Asha', 'Ben', 'Chen', 'Dev'];
const SEATS = { 1: ['A1', 'B1'], 2: ['A1', 'A2', 'B1', 'B2'] };

const dice = fc.array(fc.nat(99), { minLength: 8, maxLength: 8 });
const names = fc.shuffledSubarray([...MEMBERS, 'Sam'], { minLength: 4, maxLength: 4 });
const step = (kind, fields = {}) =>
  fc.record({ kind: fc.constant(kind), which: fc.nat(), ...fields });
const anyStep = fc.oneof(
  { weight: 6, arbitrary: step('play', { setup: anySetup, names, log: anyLog }) },
  { weight: 3, arbitrary: step('add', { setup: anySetup, names, dice }) },
  { weight: 2, arbitrary: step('undo') },
  { weight: 2, arbitrary: step('playOn', { log: anyLog }) },
  { weight: 3, arbitrary: step('correct', { dice }) },
  { weight: 2, arbitrary: step('void', { voided: fc.boolean() }) },
);
const anyNights = fc.array(fc.array(anyStep, { minLength: 15, maxLength: 30 }), {
  minLength: 2,
  maxLength: 2,
});

/** The actions that the rules allow in turn, up to the finish. */
function allowed(setup, before, actions) {
  let state = replay(setup, before);
  return actions.filter((action) => {
    if (state.finished || checkAction(setup, state, action)) return false;
    state = applyAction(setup, state, action);
    return true;
  });
}

function typedResult(matchSetup, rolls) {
  const setup = entrySetup(matchSetup);
  const target = Number(setup.format.slice(2));
  const entries = [];
  for (let game = 0, state = startState(setup); !state.finished; game++) {
    const roll = rolls[game % rolls.length];
    const scores = roll % 2 ? [target, roll % 9] : [roll % 9, target];
    const queen = [...SEATS[setup.teamSize], 'none'].at(roll % (setup.teamSize * 2 + 1));
    entries.push(
      ...(setup.sport === 'tt' ? [final(...scores)] : board('AB'[roll % 2], 4 + (roll % 9), queen)),
    );
    state = replay(setup, entries);
  }
  return entries;
}

/** Takes a step on the server, and notes in `matches` what was sent. */
async function take(night, matches, { kind, which, ...drawn }) {
  const sessionId = night.params.sessionId;
  const match = matches[which % matches.length];
  if (kind === 'play' || kind === 'add') {
    const { setup } = drawn;
    const players = drawn.names.slice(0, setup.teamSize * 2);
    const log = kind === 'play' ? allowed(setup, [], drawn.log) : [];
    const correction = kind === 'add' ? typedResult(setup, drawn.dice) : null;
    const id = correction
      ? (await night.add(setup, players, correction)).match.id
      : await night.play(setup, players, log);
    matches.push({ id, night, sessionId, setup, players, log, correction, added: kind === 'add' });
  } else if (match && kind === 'correct') {
    Object.assign(match, { correction: typedResult(match.setup, drawn.dice), voided: false });
    await night.correct(match.id, match.correction);
  } else if (match && kind === 'void') {
    match.voided = drawn.voided;
    await night.setVoided(match.id, drawn.voided);
  } else if (match && !match.added) {
    const undoes = kind === 'undo' && replay(match.setup, match.log).last;
    const actions = undoes ? [{ type: 'undo' }] : allowed(match.setup, match.log, drawn.log ?? []);
    match.log.push(...actions);
    await match.night.score(match.id, actions);
    await night.free(match.id);
  }
}

/** One line per player of each match that counts, worked out from the logs alone. */
function recount(matches) {
  return matches.flatMap(({ setup, players, log, correction, voided, sessionId, id }) => {
    const state = correction ? replay(entrySetup(setup), correction) : replay(setup, log);
    if (voided || !state.finished) return [];
    const seats = SEATS[setup.teamSize];
    const team = (side) =>
      players
        .filter((_, at) => seats[at][0] === side)
        .sort()
        .join(' & ');
    return seats.map((seat, at) => {
      const side = seat[0];
      const ownPoints = setup.mode === 'advance' && !correction;
      const sum = (of) => state.games.reduce((total, game) => total + of(game), 0);
      return {
        id,
        sessionId,
        seat,
        sport: setup.sport,
        name: players[at],
        team: team(side),
        against: team(side === 'A' ? 'B' : 'A'),
        wins: Number(state.winner === side),
        losses: Number(state.winner !== side),
        queens: sum((game) => Number(game.queen === seat)),
        points: sum((game) => (ownPoints ? (game.seatPoints[seat] ?? 0) : game[`score${side}`])),
      };
    });
  });
}

function totals(rows, keyOf, fields) {
  const table = {};
  for (const row of rows) {
    const total = (table[keyOf(row)] ??= Object.fromEntries(fields.map((field) => [field, 0])));
    for (const field of fields) total[field] += row[field];
  }
  return table;
}

const TALLY = ['wins', 'losses'];
const byName = (row) => row.name;
const byTeam = (row) => row.team;
const sortedNames = (list) => list.toSorted().join(' & ');
const oncePerSide = (line) => line.seat[1] === '1';

function expectStats(stats, lines) {
  const fields = [...TALLY, 'queens'];
  const members = lines.filter(({ name }) => name !== 'Sam');
  expect(totals(stats.players, byName, fields)).toEqual(totals(members, byName, fields));
}

function expectPairs(stats, lines) {
  const paired = lines.filter(({ team }) => team.includes('&') && !team.includes('Sam'));
  const expected = Object.entries(totals(paired, byTeam, TALLY)).filter(
    ([, { wins, losses }]) => wins + losses >= 3,
  );
  const stored = totals(stats.pairs, ({ players }) => sortedNames(players.map(byName)), TALLY);
  expect(stored).toEqual(Object.fromEntries(expected));
  return expected.length;
}

function expectStandings(matches, lines) {
  const fields = [...TALLY, 'points', 'queens'];
  expect(totals(playerStandings(matches), byName, fields)).toEqual(totals(lines, byName, fields));
  const teams = teamStandings(matches);
  const stored = totals(teams, ({ name }) => sortedNames(name.split(' & ')), TALLY);
  expect(stored).toEqual(totals(lines.filter(oncePerSide), byTeam, TALLY));
  expect(teams).toHaveLength(Object.keys(stored).length);
}

it('keeps standings equal to a recount from the logs, through undos, corrections and voids', async () => {
  const server = await testServer();
  const seen = { counted: 0, pairs: 0 };

  const property = fc.asyncProperty(anyNights, async (plans) => {
    const { owner, club, members, params } = await createTestClub(server, MEMBERS);
    const matches = [];
    const nights = [];
    for (const plan of plans) {
      const night = await scoreNight(owner, club, members, { guests: ['Sam'] });
      for (const planned of plan) await take(night, matches, planned);
      await night.close();
      nights.push(night);
    }

    const everyLine = recount(matches);
    for (const sport of ['tt', 'carrom']) {
      const lines = everyLine.filter((line) => line.sport === sport);
      const stats = (await owner.call(api.getClubStats, { params }))[sport];
      expectStats(stats, lines);
      seen.pairs += expectPairs(stats, lines.filter(oncePerSide));
      for (const member of members) {
        const own = lines.filter(({ name }) => name === member.user.displayName);
        const mine = (await member.call(api.getMyStats))[sport];
        expectStats(mine, own);
        expectPairs(mine, own);
      }
      for (const night of nights) {
        expectStandings(
          (await night.read()).matches.filter(({ setup }) => setup.sport === sport),
          lines.filter(({ sessionId }) => sessionId === night.params.sessionId),
        );
      }
    }

    // A guest is a new person each night.
    const rivalry = ({ sport, team, against, sessionId }) =>
      [sport, team, against, (team + against).includes('Sam') && sessionId].join();
    const rivalries = totals(everyLine.filter(oncePerSide), rivalry, TALLY);
    for (const line of everyLine.filter(({ seat }) => seat === 'A1')) {
      const { headToHead } = await owner.call(api.getMatchRecord, { params: { id: line.id } });
      expect(headToHead).toEqual(rivalries[rivalry(line)]);
      seen.counted += 1;
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 8, endOnFailure: true });

  expect(seen.counted).toBeGreaterThan(50);
  expect(seen.pairs).toBeGreaterThan(0);
}, 180_000);
