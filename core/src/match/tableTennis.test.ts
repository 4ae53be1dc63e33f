import { describe, expect, test } from 'vitest';

import { checkAction, checkFinalScore, replay, stakes } from '..';

const singles = { sport: 'tt', format: 'tt10', mode: 'player', teamSize: 1 };
const doubles = { ...singles, format: 'tt11', teamSize: 2 };
const undo = { type: 'undo' };

const rallies = (sides) => [...sides].map((side) => ({ type: 'point', side }));
const pair = (state) => `${state.server}>${state.receiver}`;
const scores = (state) => state.games.map((game) => `${game.scoreA}-${game.scoreB}`).join(' ');
const play = (setup, sides) => replay(setup, rallies(sides));
const serversOf = (setup, sides) =>
  [...sides].map((_, played) => play(setup, sides.slice(0, played)).server[0]).join('');

describe('the end of a game', () => {
  const nineAll = 'AB'.repeat(9);

  test('from 9–9, two points end it 11–9 and a further one changes nothing', () => {
    expect(play(singles, `${nineAll}A`)).toMatchObject({ deuce: true, finished: false });
    const state = play(singles, `${nineAll}AAB`);
    expect(scores(state)).toBe('11-9');
    expect(state).toMatchObject({ winner: 'A', finished: true, deuce: false });
  });

  test('deuce goes on until a lead of two', () => {
    expect(scores(play(singles, `${nineAll}ABAA`))).toBe('12-10');
  });

  test('10–8 ends it without deuce', () => {
    expect(play(singles, `${'AB'.repeat(8)}B`).deuce).toBe(false);
    expect(play(singles, `${'AB'.repeat(8)}BB`).winner).toBe('B');
  });

  test('game point and match point are told apart', () => {
    const bestOfThree = { ...singles, bestOf: 3 };
    const at = (sides) => stakes(bestOfThree, play(bestOfThree, sides));
    expect(at('A'.repeat(8))).toEqual({});
    expect(at('A'.repeat(9))).toEqual({ A: 'game' });
    expect(at('A'.repeat(19))).toEqual({ A: 'match' });
    expect(at('A'.repeat(10) + 'B'.repeat(9))).toEqual({ B: 'game' });
    expect(at(nineAll)).toEqual({});
  });
});

describe('the serve', () => {
  test.each([
    ['tt10', 11, 'AABBAABBAABBAABBAA' + 'BABA'],
    ['tt11', 12, 'AABBAABBAABBAABBAABB' + 'ABAB'],
    ['tt20', 21, 'AAAAABBBBB'.repeat(3) + 'AAAAABBB' + 'ABAB'],
    ['tt21', 22, 'AAAAABBBBB'.repeat(4) + 'ABAB'],
  ])('in %s changes by turns, then every point from deuce', (format, each, servers) => {
    expect(serversOf({ ...singles, format }, 'AB'.repeat(each))).toBe(servers);
  });

  test('in doubles the receiver serves next, to the last server’s partner', () => {
    const turns = [0, 1, 2, 3, 4].map((turn) => pair(play(doubles, 'AB'.repeat(turn))));
    expect(turns).toEqual(['A1>B1', 'B1>A2', 'A2>B2', 'B2>A1', 'A1>B1']);
  });

  test('undo restores it', () => {
    expect(pair(replay(singles, [...rallies('AA'), undo]))).toBe('A1>B1');
  });

  describe('in later games', () => {
    const match = { ...doubles, bestOf: 3, firstServer: 'A2', firstReceiver: 'B1' };
    const firstGame = 'A'.repeat(11);
    const twoGames = firstGame + 'B'.repeat(11);

    test('the first receiver serves to the player who served to them, from the other end', () => {
      const state = play(match, firstGame);
      expect([pair(state), state.endsChanged]).toEqual(['B1>A2', true]);
    });

    test('the pair may choose its other server, and the game after follows that', () => {
      const chosen = [...rallies(firstGame), { type: 'serve', server: 'B2' }];
      expect(pair(replay(match, chosen))).toBe('B2>A1');
      expect(pair(replay(match, [...chosen, ...rallies('B'.repeat(11))]))).toBe('A1>B2');
    });

    test('at 5 in the last game, ends change and the receivers swap, once', () => {
      const at = (sides) => play(match, twoGames + sides);
      expect([pair(at('AAAA')), at('AAAA').endsChanged]).toEqual(['A1>B2', false]);
      expect([pair(at('AAAAA')), at('AAAAA').endsChanged]).toEqual(['A1>B1', true]);
      expect(at('AAAAABBBBB').endsChanged).toBe(true);
    });

    test('a single game has no change at 5', () => {
      expect(play(doubles, 'AAAAA').endsChanged).toBe(false);
    });

    test('undo steps back into the game before', () => {
      const state = replay(match, [...rallies(firstGame), undo]);
      expect([scores(state), state.endsChanged]).toEqual(['10-0', false]);
    });
  });

  test('a correction keeps the points and the place in the turn', () => {
    const corrected = [...rallies('A'), { type: 'serve', server: 'B1' }];
    expect(replay(singles, corrected)).toMatchObject({ server: 'B1', games: [{ scoreA: 1 }] });
    expect(replay(singles, [...corrected, ...rallies('A')]).server).toBe('A1');
  });

  test('a corrected first server also decides who opens the next game', () => {
    const log = [...rallies('AAA'), { type: 'serve', server: 'A1' }, ...rallies('A'.repeat(7))];
    expect(replay({ ...singles, bestOf: 3 }, log).server).toBe('A1');
  });

  test.each([
    [singles, { server: 'A2' }, 'Nobody is in that seat'],
    [doubles, { server: 'A1', receiver: 'A2' }, /opposite sides/],
  ])('an impossible correction is refused', (setup, correction, message) => {
    expect(checkAction(setup, play(setup, ''), { type: 'serve', ...correction })).toMatch(message);
  });
});

describe('Quick mode', () => {
  test.each([
    ['tt10', 10, 0, null],
    ['tt10', 8, 10, null],
    ['tt10', 11, 9, null],
    ['tt21', 28, 30, null],
    ['tt10', 11, 10, 'Win by two'],
    ['tt10', 10, 10, 'Win by two'],
    ['tt10', 9, 3, 'The winner needs at least 10 points'],
    ['tt10', 11, 5, 'Past 10, a game ends at a lead of exactly two'],
    ['tt10', 10, -1, 'Scores are whole numbers, from 0'],
    ['tt10', 10, 2.5, 'Scores are whole numbers, from 0'],
  ])('%s %d–%d: %s', (format, a, b, message) => {
    expect(checkFinalScore(format, a, b)).toBe(message);
  });

  test('a best of 3 takes one score a game', () => {
    const final = (scoreA, scoreB) => ({ type: 'final', scoreA, scoreB });
    const setup = { ...singles, mode: 'quick', bestOf: 3 };
    const state = replay(setup, [final(10, 4), final(11, 10), final(10, 12), final(3, 10)]);
    expect([scores(state), state.winner]).toEqual(['10-4 10-12 3-10', 'B']);
  });
});

test('an abandoned match keeps its score and takes nothing but undo', () => {
  const abandoned = [...rallies('AAB'), { type: 'abandon' }, ...rallies('A')];
  expect(replay(singles, abandoned)).toMatchObject({ abandoned: true, games: [{ scoreA: 2 }] });
  expect(replay(singles, [...abandoned, undo])).toEqual(play(singles, 'AAB'));
});
