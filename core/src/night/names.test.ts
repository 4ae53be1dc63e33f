import { expect, it } from 'vitest';

import { distinctName, nextNamesake } from './names';

it.each([
  ['Sam', ['Asha'], 'Sam'],
  ['Sam', ['sam'], 'Sam (2)'],
  ['Sam', ['Sam', 'Sam (2)'], 'Sam (3)'],
  ['Sam (2)', ['Sam', 'Sam (2)'], 'Sam (2) (2)'],
  ['आशा', ['आशा'], 'आशा (2)'],
])('%s arriving among %j is shown as %s', (name, shown, expected) => {
  expect(distinctName(name, nextNamesake(name, shown))).toBe(expected);
});
