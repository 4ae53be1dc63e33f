import { expect, it } from 'vitest';

import { nameListSchema, readNameList } from './nameList';

it.each([
  ['lines', 'Ann Lee\r\n\r\n  Bo \nCy\n'],
  ['commas', 'Ann Lee, Bo,Cy,'],
  ['a sentence', 'Ann Lee; Bo and Cy'],
  ['repeats', 'Ann Lee\nBo\nann  lee\nCy\nBO'],
  ['numbering', '1. Ann Lee\n2) Bo\n(3) Cy\n4.\n5.'],
  ['numbering on one line', '1.Ann Lee, 2 - Bo, 3: Cy'],
  ['bare numbers', '1 Ann Lee\n2 Bo\n3 Cy'],
  ['Devanagari numbering', '१. Ann Lee\n२. Bo\n३. Cy'],
  ['keycaps', '1️⃣ Ann Lee\n2️⃣ Bo\n🔟 Cy'],
  ['bullets', '- Ann Lee\n• Bo\n* Cy'],
  ['a chat', '*Tuesday, 7 pm:*\n1.\u2060 \u2060Ann Lee\n2. @\u2068Bo\u2069\n3. ~Cy'],
  ['a column', 'Name\n"Ann Lee"\nBo\nCy'],
  ['a row', 'Ann Lee\tBo\tCy\n'],
  ['a table', 'No\tFirst name\tSurname\n1\tAnn\tLee\tann@example.org\n2\tBo\t\n3\tCy\t\t0770 0900'],
  ['numbered CSV', '1,Ann Lee\n2,Bo\n3,Cy'],
])('reads %s', (_, text) => {
  expect(readNameList(text)).toEqual(['Ann Lee', 'Bo', 'Cy']);
});

it('leaves names as they are', () => {
  const names = [
    '50 Cent',
    'Player 2',
    "D'Arcy-Jones",
    'Sam P.',
    'आशा',
    'ليلى',
    '🏓 Jo ❤️',
    'Sandy',
  ];
  expect(readNameList(names.join('\n'))).toEqual(names);
});

it('names the line that cannot be a name, unless it is left out', () => {
  const long = 'Bring your own bats this week please';
  const problem = (text, leftOut) =>
    nameListSchema((name) => name !== leftOut).safeParse(text).error?.issues[0]?.message;
  expect(problem(`Ann\n${long}`)).toContain(long);
  expect(problem(`Ann\n${long}`, long)).toBeUndefined();
  expect(problem('1.\n2.')).toBe('Enter a name');
});
