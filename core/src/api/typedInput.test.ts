import { expect, test } from 'vitest';

import {
  announcementDraftSchema,
  emailSchema,
  inviteCodeSchema,
  newClubSchema,
  personNameSchema,
  phoneSchema,
  setupSchema,
  signInCodeSchema,
} from '..';

const problemOf = (schema, value) => schema.safeParse(value).error?.issues[0].message;

test.each([
  [' Asha@Example.COM ', 'asha@example.com', emailSchema],
  ['+44 (7700) 900-123', '+447700900123', phoneSchema],
  ['\u202A0044 7700 900123\u202C', '+447700900123', phoneSchema],
  ['１２３ 456', '123456', signInCodeSchema],
  ['+९१ ९८७६५ ४३२१०', '+919876543210', phoneSchema],
  ['१२३ ४५६', '123456', signInCodeSchema],
  ['abcd २३४५', 'ABCD2345', inviteCodeSchema],
  [' abcd–ef23 ', 'ABCDEF23', inviteCodeSchema],
  ['  Asha \t Rao\u0000\n', 'Asha Rao', personNameSchema],
  ['Zoe\u0308', 'Zoë', personNameSchema],
  ['आशा 👩‍👩‍👧', 'आशा 👩‍👩‍👧', personNameSchema],
  ['🏓'.repeat(30), '🏓'.repeat(30), personNameSchema],
])('%j is taken as %j', (typed, clean, schema) => {
  expect(schema.parse(typed)).toBe(clean);
});

test('a name is neither blank nor over 30 characters', () => {
  expect(problemOf(personNameSchema, ' \u200B ')).toBe('Enter the name');
  expect(problemOf(personNameSchema, 'a'.repeat(31))).toMatch('30 characters at most');
});

test('an announcement keeps its lines', () => {
  expect(announcementDraftSchema.parse({ body: 'One\r\nTwo ', pinned: false }).body).toBe(
    'One\nTwo',
  );
});

test('a new club needs stations for its chosen sports only', () => {
  const club = { name: 'Riverside', sports: ['tt'], tableCount: 3, boardCount: 0 };
  expect(problemOf(newClubSchema, club)).toBeUndefined();
  expect(problemOf(newClubSchema, { ...club, sports: ['tt', 'carrom'] })).toMatch('1 to 30');
});

test.each([
  [{ format: 'bo3' }, 'format belongs to the other sport'],
  [{ mode: 'simple' }, 'mode belongs to the other sport'],
  [{ firstServer: 'A2' }, 'Singles has only'],
  [{ firstServer: 'B1', firstReceiver: 'B1' }, 'opposite sides'],
  [{ carromVariant: 'tower' }, 'carrom games'],
])('a table tennis singles setup with %j is refused', (change, message) => {
  const setup = { sport: 'tt', format: 'tt10', mode: 'player', teamSize: 1, ...change };
  expect(problemOf(setupSchema, setup)).toMatch(message);
});
