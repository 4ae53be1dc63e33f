import fc from 'fast-check';
import { expect, it } from 'vitest';

import { idSchema } from './api';
import { idAt } from './ids';

const bytes = fc.uint8Array({ minLength: 36, maxLength: 36 });

it('is an id that the API takes, however wrong the clock is', () => {
  const anyTime = fc.integer({ min: -8.64e15, max: 8.64e15 });
  fc.assert(
    fc.property(anyTime, bytes, (time, random) => idSchema.safeParse(idAt(time, random)).success),
    { seed: 1 },
  );
});

it('sorts by time, and differs within a millisecond', () => {
  const [low, high] = [0, 255].map((byte) => new Uint8Array(36).fill(byte));
  const time = Date.UTC(2027, 0, 5);
  expect([idAt(time, low), idAt(time, high), idAt(time + 1, low)]).toEqual([
    '01a2e325-4400-7000-8000-000000000000',
    '01a2e325-4400-7fff-bfff-ffffffffffff',
    '01a2e325-4401-7000-8000-000000000000',
  ]);
});
