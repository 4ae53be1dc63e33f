import {
  api,
  type Endpoint,
  lineSchema,
  liveAuthSchema,
  personNameSchema,
  watchSchema,
} from '@club-scoreboard/core';
import { afterEach, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { testServer } from '../testing';
import { boundsOf } from './bounds';
import { parseInput } from './errors';

const unboundedIn = (schema) =>
  boundsOf(schema).flatMap(({ path, max }) => (max === Infinity ? path.join('.') : []));

afterEach(() => vi.restoreAllMocks());

test('every text and list of every request and socket message has a maximum', () => {
  const inputs = Object.entries<Endpoint>(api).flatMap(([name, endpoint]) =>
    ['params', 'query', 'body'].map((part) => [`${name} ${part}`, endpoint[part]]),
  );
  inputs.push(['socket auth', liveAuthSchema], ['club:watch', watchSchema]);
  const unbounded = inputs.flatMap(([name, schema]) =>
    schema ? unboundedIn(schema).map((path) => `${name}: ${path}`) : [],
  );
  expect(unbounded).toEqual([]);
});

test('the walk finds what has no maximum, however deep it lies', () => {
  const schema = z.object({
    fine: z.array(z.uuid()).max(3),
    list: z.array(z.int()).optional(),
    either: z.union([z.object({ name: z.string().max(5) }), z.object({ name: z.string() })]),
    rows: z.array(z.object({ note: z.string().trim().nullable() })).max(2),
  });
  expect(unboundedIn(schema)).toEqual(['list', 'either.name', 'rows.*.note']);
});

test('a list that is too long is refused in its own words, with its items unread', () => {
  const check = vi.fn(() => true);
  const schema = z.object({
    rows: z.array(z.array(z.int().refine(check)).max(2)).max(3, 'Three at most'),
  });
  const rows = Array.from({ length: 1000 }, () => [1, 2]);
  expect(() => parseInput(schema, { rows })).toThrow('Three at most');
  expect(check).toHaveBeenCalledTimes(8);
});

test('a text is never accepted cut short', () => {
  const schema = z.object({ code: z.string().trim().max(3) });
  expect(() => parseInput(schema, { code: `abc${' '.repeat(50)}def` })).toThrow('code: Too long');
});

test('128,000 combining marks are refused before they are normalised', async () => {
  const server = await testServer();
  const asha = await server.signIn('Asha');
  const marks = `a${'\u0301\u0316'.repeat(64_000)}`;
  const normalize = vi.spyOn(String.prototype, 'normalize');
  const answers = [
    await server.anonymous.send(api.requestSignIn, { body: { phone: marks } }),
    await server.anonymous.send(api.verifySignIn, {
      body: { email: 'a@example.org', code: marks },
    }),
    await asha.send(api.renameMe, { body: { displayName: marks } }),
    await asha.send(api.joinClub, { body: { code: marks } }),
  ];
  expect(personNameSchema.safeParse(marks).success).toBe(false);
  expect(answers.map(({ status }) => status)).toEqual([400, 400, 400, 400]);
  expect(normalize.mock.contexts.filter((text) => String(text).length > 1000)).toEqual([]);
});

test.each([
  '\u200D',
  '\u2060\u00AD',
  '\u3164 \u3164',
  '\u2800',
  '\uFE0F\u034F',
  '\u200E\u{E0041}',
  '\u{E0FFF}',
])('a name of only invisible characters is refused (%#)', (name) => {
  expect(() => parseInput(personNameSchema, name)).toThrow('Enter the name');
  expect(() => parseInput(lineSchema('club name', 2, 40), name + name)).toThrow('at least 2');
});

test.each(['❤️', '👩‍👩‍👧', 'می‌خواهم', 'क्षि', '.'])('%s is a name', (name) => {
  expect(parseInput(personNameSchema, name)).toBe(name);
});
