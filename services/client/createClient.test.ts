import { api } from '@club-scoreboard/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createClient } from './createClient';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Asks for a sign-in mail, and gives what has come of it after `ms`. */
async function signInAfter(ms, { mailMs, healthMs }) {
  const client = createClient(
    (config) =>
      new Promise((resolve, reject) => {
        const response = {
          status: 200,
          statusText: '',
          data: { delivery: 'mail' },
          headers: {},
          config,
        };
        setTimeout(() => resolve(response), config.url.endsWith('health') ? healthMs : mailMs);
        setTimeout(reject, config.timeout);
        config.signal?.addEventListener('abort', reject);
      }),
  );
  client.identify({ serverUrl: 'http://club.test', token: null, deviceId: 'phone' });
  let outcome = 'waiting';
  client.call(api.requestSignIn, { body: { email: 'asha@example.org' } }).then(
    ({ delivery }) => (outcome = delivery),
    ({ code }) => (outcome = code),
  );
  await vi.advanceTimersByTimeAsync(ms);
  return outcome;
}

test('a slow mail server is waited for', async () => {
  expect(await signInAfter(26_000, { mailMs: 25_000, healthMs: 50 })).toBe('mail');
});

test('even a slow route gives up within 5 s on a network that hangs', async () => {
  expect(await signInAfter(5000, { mailMs: 999_999, healthMs: 999_999 })).toBe('offline');
});
