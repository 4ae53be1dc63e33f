import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { fixturesAndTable, groupTable, groupText, nextFixture, replay } from '..';
import { orderOfPlay } from './order';

const TO_11 = { sport: 'tt', format: 'tt11', mode: 'quick', teamSize: 1 };
const BEST_OF_3 = { ...TO_11, bestOf: 3 };
const TO_25 = { sport: 'carrom', format: 'points', target: 25, mode: 'simple', teamSize: 1 };

/** `beat('p q 11-3 9-11 11-8')`: the first named wins. */
function beat(line, rest = {}) {
  const [a, b, ...scores] = line.split(' ');
  const games = scores.map((score) => {
    const [scoreA, scoreB] = score.split('-').map(Number);
    return { scoreA, scoreB };
  });
  return { a, b, setup: BEST_OF_3, games, winner: 'A', ...rest };
}

const order = (ids, results) =>
  groupTable([...ids], results)
    .map(({ id, place }) => `${place}${id}`)
    .join(' ');

describe('the order of play', () => {
  test.each(Array.from({ length: 14 }, (_, index) => index + 3))('of %i entrants', (count) => {
    const ids = Array.from({ length: count }, (_, index) => index);
    const pairs = orderOfPlay(ids);
    const all = ids.flatMap((a) => ids.filter((b) => a < b).map((b) => `${a}-${b}`));
    expect(pairs.map(([a, b]) => `${Math.min(a, b)}-${Math.max(a, b)}`).sort()).toEqual(all.sort());
    for (const id of ids) {
      const turns = pairs.flatMap((pair, index) => (pair.includes(id) ? index : []));
      const rests = turns.slice(1).map((turn, index) => turn - turns[index] - 1);
      expect(Math.min(...rests)).toBeGreaterThanOrEqual(Math.floor((count - 3) / 2));
      const asSideA = pairs.filter(([a]) => a === id).length;
      expect(Math.abs(asSideA - (count - 1) / 2)).toBeLessThan(1);
    }
  });
});

describe('the table', () => {
  test('ranks two who are level by their own match, whatever their other scores', () => {
    const results = [
      beat('q p 11-9 0-11 11-9'),
      beat('p r 11-0 11-0'),
      beat('p s 11-0 11-0'),
      beat('q r 11-9 11-9'),
      beat('s q 11-0 11-0'),
      beat('r s 11-9 11-9'),
    ];
    expect(order('pqrs', results)).toBe('1q 2p 3r 4s');
  });

  test('starts again once the ratio of games has placed someone', () => {
    // All have two wins. On games p and q stay level, and p won their match, though by few points.
    const results = [
      ...['p q', 'p r', 'r s', 's t'].map((two) => beat(`${two} 11-9 11-9`)),
      ...['q r', 'q s', 's p'].map((two) => beat(`${two} 11-0 11-0`)),
      ...['t p', 't q', 'r t'].map((two) => beat(`${two} 11-9 9-11 11-9`)),
    ];
    expect(order('pqrst', results)).toBe('1p 2q 3s 4t 5r');
  });

  test('goes on to the ratio of points where the games are level', () => {
    const level = [beat('p q 11-1'), beat('q r 11-5'), beat('r p 11-9')];
    expect(order('pqr', level)).toBe('1p 2r 3q');
  });

  test('gives no match point for a retirement', () => {
    const results = [
      beat('p q 11-0 11-0'),
      beat('q r 11-9 11-9'),
      beat('r p 0-11 0-10', { retired: true }),
    ];
    expect(order('pqr', results)).toBe('1q 2r 3p');
  });

  test('lets those who cannot be split share a place', () => {
    const cycle = ['p q', 'q r', 'r p', 'p s', 'q s', 'r s'].map((two) => beat(`${two} 11-5 11-5`));
    expect(order('pqrs', cycle)).toBe('1p 1q 1r 4s');
    expect(order('pqr', [])).toBe('1p 1q 1r');
  });

  test.each([
    ['', '11-0 11-0', BEST_OF_3],
    ['5-11', '5-11 11-0 11-0', BEST_OF_3],
    ['11-5 3-10', '11-5 12-10', BEST_OF_3],
    ['13-14', '16-14 11-0', BEST_OF_3],
    ['2-4', '11-4 11-3', { ...BEST_OF_3, headStart: { side: 'B', points: 3 } }],
    ['16-23 4-24', '16-23 25-24 25-0', { ...TO_25, bestOf: 3 }],
  ])('counts a match given up at "%s" as %s in the ratios', (stood, completed, setup) => {
    const given = (line) => beat(line.trim(), { setup, retired: true });
    const results = [given(`p q ${stood}`), given(`q r ${completed}`), given(`r p ${completed}`)];
    expect(order('pqr', results)).toBe('1p 1q 1r');
  });

  test('does not depend on the order of entry, of results or of sides', () => {
    const ids = [...'pqrstu'];
    const outcome = fc.record({ aWins: fc.boolean(), loser: fc.nat(2), retired: fc.boolean() });
    fc.assert(
      fc.property(fc.array(outcome, { maxLength: 15, size: 'max' }), (outcomes) => {
        const results = outcomes.map(({ aWins, loser, retired }, index) => {
          const [a, b] = orderOfPlay(ids)[index];
          return beat(`${aWins ? `${a} ${b}` : `${b} ${a}`} 11-${loser}`, {
            setup: TO_11,
            retired,
          });
        });
        const mirrored = results.map(({ a, b, games: [{ scoreA, scoreB }], ...rest }) => ({
          ...rest,
          ...{ a: b, b: a, winner: 'B', games: [{ scoreA: scoreB, scoreB: scoreA }] },
        }));
        expect(new Set(groupTable([...ids].reverse(), mirrored.reverse()))).toEqual(
          new Set(groupTable(ids, results)),
        );
      }),
      { seed: 16 },
    );
  });
});

const entrant = (id, withdrawn = false) => ({
  id,
  withdrawn,
  players: [{ playerId: id, name: id }],
});

function match(a, b, events, setup = TO_11) {
  const { games, winner } = replay(setup, events);
  const players = [
    { seat: 'A1', playerId: a, checkInId: a },
    { seat: 'B1', playerId: b, checkInId: b },
  ];
  return { id: `${a}${b}`, setup, games, winner, players };
}

const won = (a, b, scoreB = 5, setup = TO_11) =>
  match(a, b, [{ type: 'final', scoreA: Number(setup.format.slice(2)), scoreB }], setup);

const groupOf = (entrants, matches, setup = TO_11) => ({
  name: 'Round robin',
  setup,
  ...fixturesAndTable(setup, entrants, matches),
});

describe('fixtures', () => {
  test("are their sides' first match in the group's format, on either side", () => {
    const matches = [
      won('p', 'q', 3, { ...TO_11, format: 'tt21' }),
      won('q', 'p', 7),
      won('p', 'q', 0),
      won('p', 'stranger'),
    ];
    expect(
      groupText(
        groupOf(
          [...'pqr'].map((id) => entrant(id)),
          matches,
        ),
      ),
    ).toBe(
      [
        'Round robin · Table tennis · To 11 · 1 of 3 played',
        '1. q: won 1, lost 0, points 2',
        '2. p: won 0, lost 1, points 1',
        '3. r: won 0, lost 0, points 0',
        '',
        'q beat p 11–7',
      ].join('\n'),
    );
  });

  test('of someone withdrawn are walkovers, except those that were played', () => {
    const entrants = [entrant('p', true), entrant('q'), entrant('r'), entrant('s', true)];
    const group = groupOf(entrants, [
      won('p', 'q'),
      match('q', 'r', [{ type: 'retire', side: 'A' }]),
    ]);
    expect(group.table.map(({ id, matchPoints }) => id + matchPoints)).toEqual([
      'r6',
      'q3',
      'p2',
      's0',
    ]);
    expect(groupText(group)).toMatch(/Finished[^]*r beat p W\/O/);
  });
});

describe('the next fixture', () => {
  const person = (id, rest) => ({
    checkInId: id,
    playerId: id,
    name: id,
    checkedOutAt: null,
    matchId: null,
    ...rest,
  });
  const namesOf = (next) =>
    next?.players
      .map(({ name }) => name)
      .sort()
      .join('');

  test('takes one table through a whole group, with a late arrival, resting those just off', () => {
    const ids = [...'pqrst'];
    const played = [];
    for (;;) {
      if (played.length === 3) ids.push('u');
      const group = groupOf(
        ids.map((id) => entrant(id)),
        played,
      );
      const next = nextFixture([group], { people: ids.map((id) => person(id)), played }, 'tt');
      if (!next) break;
      played.push(won(...namesOf(next)));
    }
    expect(new Set(played.map(({ id }) => id)).size).toBe(15);
    const twiceRunning = played
      .slice(1)
      .filter(({ id }, index) => new Set(id + played[index].id).size < 4);
    expect(twiceRunning).toEqual([]);
  });

  test('needs free players and the right sport, and goes to the group that is behind', () => {
    const groups = ['pqrs', 'wxyz'].map((ids) =>
      groupOf(
        [...ids].map((id) => entrant(id)),
        [],
      ),
    );
    const next = (states, sport = 'tt') => {
      const people = [...'pqrswxyz'].map((id) => person(id, states[id]));
      return namesOf(nextFixture(groups, { people, played: [] }, sport));
    };
    const [playing, gone] = [{ matchId: 'live' }, { checkedOutAt: 1 }];
    expect(next({})).toBe('ps');
    expect(next({ p: playing, s: playing })).toBe('wz');
    expect(next({ p: gone })).toBe('qr');
    expect(next({}, 'carrom')).toBeUndefined();
  });
});
