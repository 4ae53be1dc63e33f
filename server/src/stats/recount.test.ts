import {
  api,
  applyAction,
  checkAction,
  entrySetup,
  playerPoints,
  playerStandings,
  replay,
  rulesOf,
  setupSchema,
  startState,
  teamStandings,
} from '@club-scoreboard/core';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { anyLog, anySetup } from '../../../core/src/testing/arbitraries';
import { board, final, scoreNight } from '../records/testing/scoreNight';
import { createTestClub, testServer } from '../testing';
import { localDate } from '../testing/night';

const MEMBERS = ['Asha', 'Ben', 'Chen', 'Dev'];
const REGULARS = ['Rita', 'Raj'];
// Those who miss a night can be merged with those who miss the other.
const NIGHTS = [
  { lasting: ['Asha', 'Ben', 'Chen', 'Rita'], guest: 'Sam' },
  { lasting: ['Asha', 'Ben', 'Dev', 'Raj'], guest: 'Zoe' },
];
const SEATS = { 1: ['A1', 'B1'], 2: ['A1', 'A2', 'B1', 'B2'] };

const dice = fc.array(fc.nat(99), { minLength: 8, maxLength: 8 });
const places = fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 4, maxLength: 4 });
const step = (kind, fields = {}) =>
  fc.record({ kind: fc.constant(kind), which: fc.nat(), ...fields });
const anyStep = fc.oneof(
  { weight: 6, arbitrary: step('play', { setup: anySetup, places, log: anyLog }) },
  { weight: 3, arbitrary: step('add', { setup: anySetup, places, dice }) },
  { weight: 2, arbitrary: step('undo') },
  { weight: 2, arbitrary: step('playOn', { log: anyLog }) },
  { weight: 3, arbitrary: step('correct', { dice }) },
  { weight: 2, arbitrary: step('void', { voided: fc.boolean() }) },
);
const anyNights = fc.array(fc.array(anyStep, { minLength: 15, maxLength: 30 }), {
  minLength: 2,
  maxLength: 2,
});

const anyone = fc.constantFrom('Chen', 'Dev', 'Rita', 'Raj', 'Sam', 'Zoe');
const anyChanges = fc.array(
  fc.oneof(
    { weight: 5, arbitrary: step('merge', { name: anyone, into: anyone }) },
    { weight: 2, arbitrary: step('unmerge') },
    { weight: 1, arbitrary: step('keep', { name: fc.constantFrom('Sam', 'Zoe') }) },
    { weight: 1, arbitrary: step('correct', { dice }) },
    { weight: 1, arbitrary: step('void', { voided: fc.boolean() }) },
  ),
  { minLength: 14, maxLength: 14 },
);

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
  const setup = setupSchema.parse(entrySetup(matchSetup));
  const { target } = rulesOf(setup);
  const entries = [];
  for (let game = 0, state = startState(setup); !state.finished; game++) {
    const roll = rolls[game % rolls.length];
    const scores = roll % 2 ? [target, target - 2] : [target - 2, target];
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
    const players = drawn.places.slice(0, setup.teamSize * 2).map((place) => night.names[place]);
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

/** Who each name stands for, worked out without the server. */
function identities(matches) {
  const mergedInto = new Map();
  const guests = new Set(NIGHTS.map(({ guest }) => guest));
  const kept = (name) => (mergedInto.has(name) ? kept(mergedInto.get(name)) : name);
  const standing = (name) => (MEMBERS.includes(name) ? 2 : Number(!guests.has(name)));
  const met = (...names) =>
    matches.some(({ players }) => names.every((name) => players.map(kept).includes(name)));
  /** Gives the kind of merge, or null where it must be refused. */
  function merge(name, chosen) {
    const into = kept(chosen);
    if (name === chosen) return null;
    if (kept(name) === into) return 'repeats';
    if (mergedInto.has(name) || standing(name) + standing(into) === 4 || met(name, into))
      return null;
    if (standing(name) > standing(into)) mergedInto.set(into, name);
    else mergedInto.set(name, into);
    return MEMBERS.includes(kept(name)) ? 'attached' : 'merges';
  }
  return { mergedInto, guests, kept, merge };
}

/** One line per player of each match that counts, worked out from the logs alone. */
function recount(matches, { kept, guests }) {
  return matches.flatMap(({ setup, log, correction, voided, sessionId, id, ...match }) => {
    const players = match.players.map(kept);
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
      const sum = (of) => state.games.reduce((total, game) => total + of(game), 0);
      return {
        id,
        sessionId,
        seat,
        sport: setup.sport,
        name: players[at],
        guest: guests.has(players[at]),
        withGuest: team(side)
          .split(' & ')
          .some((name) => guests.has(name)),
        team: team(side),
        against: team(side === 'A' ? 'B' : 'A'),
        wins: Number(state.winner === side),
        losses: Number(state.winner !== side),
        queens: sum((game) => Number(game.queen === seat)),
        points: playerPoints(setup, state.games, seat),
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
  const members = lines.filter(({ guest }) => !guest);
  expect(totals(stats.players, byName, fields)).toEqual(totals(members, byName, fields));
}

function expectPairs(stats, lines) {
  const paired = lines.filter(({ team, withGuest }) => team.includes('&') && !withGuest);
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

async function expectFigures({ owner, members, params }, idOf, everyLine) {
  const clubStats = await owner.call(api.getClubStats, { params });
  const ownStats = await Promise.all(members.map((member) => member.call(api.getMyStats)));
  const pages = [];
  for (const name of new Set(everyLine.map(byName))) {
    pages.push(await owner.call(api.getPlayer, { params: { ...params, playerId: idOf[name] } }));
  }
  let pairs = 0;
  for (const sport of ['tt', 'carrom']) {
    const lines = everyLine.filter((line) => line.sport === sport);
    expectStats(clubStats[sport], lines);
    pairs += expectPairs(clubStats[sport], lines.filter(oncePerSide));
    for (const [index, mine] of ownStats.entries()) {
      const own = lines.filter(({ name }) => name === MEMBERS[index]);
      expectStats(mine[sport], own);
      expectPairs(mine[sport], own);
    }
    for (const page of pages) {
      const own = lines.filter(({ name }) => name === page.name);
      const others = (side) =>
        own
          .flatMap((line) => line[side].split(' & ').map((name) => ({ ...line, name })))
          .filter(({ name }) => name !== page.name);
      const { partners, opponents } = page.sports[sport];
      expect(totals(partners, byName, TALLY)).toEqual(totals(others('team'), byName, TALLY));
      expect(totals(opponents, byName, TALLY)).toEqual(totals(others('against'), byName, TALLY));
    }
  }
  return pairs;
}

async function expectRecords(owner, nights, everyLine) {
  for (const night of nights) {
    const { id, matches } = await night.read();
    for (const sport of ['tt', 'carrom']) {
      expectStandings(
        matches.filter(({ setup }) => setup.sport === sport),
        everyLine.filter((line) => line.sessionId === id && line.sport === sport),
      );
    }
  }
  const rivalry = ({ sport, team, against }) => [sport, team, against].join();
  const rivalries = totals(everyLine.filter(oncePerSide), rivalry, TALLY);
  for (const line of everyLine.filter(({ seat }) => seat === 'A1')) {
    const { headToHead } = await owner.call(api.getMatchRecord, { params: { id: line.id } });
    expect(headToHead).toEqual(rivalries[rivalry(line)]);
  }
}

it('keeps every figure equal to a recount from the logs, as results and players change', async () => {
  const server = await testServer();
  const seen = {
    lines: 0,
    pairs: 0,
    merges: 0,
    attached: 0,
    repeats: 0,
    refused: 0,
    unmerge: 0,
    keep: 0,
  };

  const property = fc.asyncProperty(anyNights, anyChanges, async (plans, changes) => {
    const made = await createTestClub(server, MEMBERS);
    const { owner, club, members, params } = made;
    const regulars = REGULARS.map((name) => ({ playerId: randomUUID(), name }));
    const lasting = await owner.call(api.addRegulars, { params, body: { players: regulars } });
    const matches = [];
    const nights = [];
    for (const [index, { guest, ...present }] of NIGHTS.entries()) {
      const playerIds = lasting
        .filter(({ name }) => present.lasting.includes(name))
        .map(({ playerId }) => playerId);
      await owner.call(api.checkIn, { params, body: { localDate, playerIds } });
      const opened = await scoreNight(owner, club, [members[0]], { guests: [guest] });
      const night = { ...opened, names: [...present.lasting, guest] };
      for (const planned of plans[index]) await take(night, matches, planned);
      await night.close();
      nights.push(night);
    }

    const everyone = await owner.call(api.listPlayers, { params });
    const idOf = Object.fromEntries(everyone.map(({ name, playerId }) => [name, playerId]));
    const on = (name, body) => ({ params: { ...params, playerId: idOf[name] }, body });
    const people = identities(matches);
    for (const change of changes) {
      const { kind, name, into, which } = change;
      if (kind === 'merge') {
        const outcome = people.merge(name, into);
        const { status } = await owner.send(api.mergePlayer, on(name, { into: idOf[into] }));
        expect(status).toBe(outcome ? 200 : 409);
        seen[outcome ?? 'refused'] += 1;
      } else if (kind === 'unmerge') {
        const merged = [...people.mergedInto.keys()][which % people.mergedInto.size];
        if (!people.mergedInto.delete(merged)) continue;
        await owner.call(api.undoMerge, on(merged));
        seen.unmerge += 1;
      } else if (kind === 'keep') {
        if (people.mergedInto.has(name) || !people.guests.delete(name)) continue;
        await owner.call(api.savePlayer, on(name, { name }));
        seen.keep += 1;
      } else {
        await take(nights[0], matches, change);
      }
      seen.pairs += await expectFigures(made, idOf, recount(matches, people));
    }
    const lines = recount(matches, people);
    await expectRecords(owner, nights, lines);
    seen.lines += lines.length;
  });
  await fc.assert(property, { seed: 2027, numRuns: 8, endOnFailure: true });

  expect(seen.lines).toBeGreaterThan(100);
  expect(Object.keys(seen).filter((kind) => seen[kind] === 0)).toEqual([]);
}, 180_000);
