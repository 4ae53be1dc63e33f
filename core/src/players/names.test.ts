import { expect, it } from 'vitest';

import { nameMatches, TakenNames, withLikeName, withSameName } from './names';

const named = (...names) => names.map((name) => ({ name }));

it.each([
  ['Sam', ['Asha'], 'Sam'],
  ['Sam', ['sam'], 'Sam (2)'],
  ['Sam', ['Sam', 'Sam (2)'], 'Sam (3)'],
  ['Sam (2)', ['Sam', 'Sam (2)'], 'Sam (2) (2)'],
  ['आशा', ['आशा'], 'आशा (2)'],
  ['', ['Unnamed player'], 'Unnamed player (2)'],
])('%s arriving among %j is shown as %s', (name, shown, expected) => {
  expect(new TakenNames(shown).take(name)).toBe(expected);
});

it('finds a name whatever its case and accents', () => {
  expect(nameMatches('José Núñez', 'jose nu')).toBe(true);
  expect(nameMatches('José Núñez', '')).toBe(true);
  expect(nameMatches('José Núñez', 'josh')).toBe(false);
  expect(withSameName('zoe', named('Zoë', 'Zoe (2)', 'Zoey'))).toEqual(named('Zoë', 'Zoe (2)'));
});

it.each([
  ['Samuel Patel', ['Ben', 'Sam', 'Sam P.', 'samuel patel'], ['samuel patel', 'Sam P.', 'Sam']],
  ['Sam Patel', ['Sam Jones', 'S', 'Patel, Sam'], ['Patel, Sam']],
  ['Bo', ['Bob', 'Bo Li'], ['Bo Li']],
  ['', ['Ann'], []],
])('suggests for %s, among %j, %j', (name, players, expected) => {
  expect(withLikeName(name, named(...players))).toEqual(named(...expected));
});
