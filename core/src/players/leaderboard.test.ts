import { expect, it } from 'vitest';

import { leaderboard, leaderboardText } from './leaderboard';
import { periodLabel, periodNamed } from './periods';

const players = Object.entries({ Ann: [9, 9], Bo: [4, 1], Cy: [8, 2], Di: [4, 0] }).map(
  ([name, [wins, losses]]) => ({ playerId: name, userId: null, name, wins, losses, queens: 0 }),
);

it('ranks by win rate only those with enough matches, and then by wins', () => {
  const names = (order) => leaderboard(players, order).map(({ name }) => name);
  expect(names('wins')).toEqual(['Ann', 'Cy', 'Di', 'Bo']);
  expect(names('winRate')).toEqual(['Cy', 'Bo', 'Ann']);
});

it('writes the table with its period and its rule', () => {
  const period = periodNamed('lastMonth', '2027-01-09');
  const view = { clubName: 'Riverside', sport: 'tt', period, order: 'winRate' };
  expect(leaderboardText(players, view).split('\n')).toEqual([
    'Riverside · Table tennis · December 2026',
    'By win rate, from 5 matches',
    '1. Cy: 8 won, 2 lost (80%)',
    '2. Bo: 4 won, 1 lost (80%)',
    '3. Ann: 9 won, 9 lost (50%)',
  ]);
});

it.each([
  ['tonight', '2028-03-31', '2028-03-31', '31 Mar 2028'],
  ['thisMonth', '2028-03-01', '2028-03-31', 'March 2028'],
  ['lastMonth', '2028-02-01', '2028-02-29', 'February 2028'],
  ['thisYear', '2028-01-01', '2028-12-31', '2028'],
  ['allTime', undefined, undefined, 'All time'],
])('%s, on 31 March 2028, runs from %s to %s', (name, from, to, label) => {
  expect(periodNamed(name, '2028-03-31')).toEqual({ from, to });
  expect(periodLabel({ from, to })).toBe(label);
});
