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
import { parseInput } from './errors';

/**
 * zod runs checks in order. A list's leading maximum is checked before its items are read. A text's
 * must also abort, or the checks after it run all the same.
 */
function isBounded({ type, format, checks = [] }) {
  if (format === 'uuid' || format === 'date') return true;
  const [first, ...later] = checks
    .map(({ _zod }) => _zod.def)
    .filter(({ check }) => check !== 'min_length');
  return first?.check === 'max_length' && (type === 'array' || first.abort || later.length === 0);
}

function unboundedIn({ def }, path = []) {
  const isOpenRecord = def.type === 'record' && def.keyType.type !== 'enum';
  const isOpen = isOpenRecord || (['string', 'array'].includes(def.type) && !isBounded(def));
  const inner = Object.values(def)
    .flat()
    .filter((part) => part instanceof z.ZodType);
  return [
    ...(isOpen ? [path.join('.')] : []),
    ...inner.flatMap((part) => unboundedIn(part, path)),
    ...Object.entries(def.shape ?? {}).flatMap(([key, part]) => unboundedIn(part, [...path, key])),
  ];
}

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

test('the walk finds a maximum that is missing or comes too late, however deep', () => {
  const schema = z.object({
    fine: z.array(personNameSchema).min(1).max(3),
    list: z.array(z.int()).optional(),
    either: z.union([z.int(), z.object({ name: z.string() })]),
    rows: z.array(z.object({ note: z.string().trim().max(5).nullable() })).max(2),
    soft: z.string().max(5).normalize(),
  });
  expect(unboundedIn(schema)).toEqual(['list', 'either.name', 'rows.note', 'soft']);
});

test('a list that is too long is refused with its items unread', () => {
  const check = vi.fn(() => true);
  const schema = z.array(z.int().refine(check)).min(1).max(3, 'Three at most');
  expect(() => parseInput(schema, [1, 2, 3, 4])).toThrow('Three at most');
  expect(check).not.toHaveBeenCalled();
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
