import { expect, it } from 'vitest';

import { matchAt, tonightWith } from '../testing/tonight';
import { turnLabel, turnOf } from './myTurn';

it.each([
  [1, ['You are on: Table 1', 'You are next for table tennis', 'You are no. 2 for table tennis']],
  [2, ['You are on: Table 1', 'You are next for table tennis', 'You are next for table tennis']],
])('tells each person their turn while teams of %i play', (teamSize, labels) => {
  const match = matchAt('A');
  const tonight = tonightWith(match, ['Chen', 'Dev']);
  tonight.stations[0].lastSetup = { ...match.setup, teamSize };
  expect(tonight.people.slice(1).map((person) => turnLabel(turnOf(tonight, person)))).toEqual(
    labels,
  );
  expect(turnOf({ ...tonight, queue: [] }, tonight.people[3])).toBeUndefined();
});
