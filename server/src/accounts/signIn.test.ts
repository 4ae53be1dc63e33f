import { api } from '@club-scoreboard/core';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';

import { readFixture } from '../database/testing/fixtures';
import { TestClient, TestClock, testFolder, testServer } from '../testing';
import { ensureUser } from './users';

const MINUTE = 60_000;
const phone = '+447700900123';
const email = 'asha@example.org';

async function ask(server, body, device = server.anonymous) {
  const answer = await device.call(api.requestSignIn, { body });
  const line = server.printed.at(-1);
  return { answer, code: /: (\d{6})/.exec(line)[1], linkToken: /linkToken=(\S+)/.exec(line)?.[1] };
}

const verify = (server, body, device = server.anonymous) => device.call(api.verifySignIn, { body });

describe('a code', () => {
  test('is printed, never answered, and signs in once', async () => {
    const server = await testServer();
    const { answer, code } = await ask(server, { phone });
    expect(answer).toEqual({ delivery: 'terminal' });
    const { token, user } = await verify(server, { phone, code });
    expect(user.displayName).toBe('');
    expect(await new TestClient(server.url, token).call(api.getMe)).toEqual(user);
    await expect(verify(server, { phone, code })).rejects.toThrow('Code not found');
  });

  test('is taken as people type it, and finds the same account again', async () => {
    const server = await testServer();
    const first = await ask(server, { phone: '+44 (7700) 900-123' });
    const typed = ` ${first.code.slice(0, 3)} ${first.code.slice(3)}`;
    const { user } = await verify(server, { phone: '0044 7700 900123', code: typed });
    const { code } = await ask(server, { phone });
    expect((await verify(server, { phone, code })).user).toEqual(user);
  });

  test('works only for its own address, and only for 15 minutes', async () => {
    const server = await testServer();
    const { code } = await ask(server, { phone });
    await expect(verify(server, { phone: '+447700900999', code })).rejects.toThrow(
      'Code not found',
    );
    server.clock.advance(15 * MINUTE);
    await expect(verify(server, { phone, code })).rejects.toThrow('Code not found');
  });

  test('dies after five wrong tries, which leave its link working', async () => {
    const server = await testServer();
    const { code, linkToken } = await ask(server, { email });
    const wrong = Array.from({ length: 5 }, () =>
      expect(verify(server, { email, code: '000000' })).rejects.toThrow('Code not found'),
    );
    await Promise.all(wrong);
    await expect(verify(server, { email, code })).rejects.toThrow('Code not found');
    await expect(verify(server, { linkToken })).resolves.toHaveProperty('token');
  });

  test('survives a retry of the request, until either is used', async () => {
    const server = await testServer();
    const first = await ask(server, { email });
    const second = await ask(server, { email });
    await verify(server, { email, code: first.code });
    await expect(verify(server, { linkToken: second.linkToken })).rejects.toThrow('Link expired');
  });

  test('can be entered on another device than the one that asked', async () => {
    const server = await testServer();
    const { code } = await ask(server, { email });
    const other = new TestClient(server.url);
    await expect(verify(server, { email, code }, other)).resolves.toHaveProperty('token');
  });

  test('is stored only as a hash', async () => {
    const server = await testServer();
    const { code, linkToken } = await ask(server, { email });
    const [row] = await server.context.db.selectFrom('signInCodes').selectAll().execute();
    expect(`${row.codeHash} ${row.linkHash}`).not.toMatch(new RegExp(`${code}|${linkToken}`));
  });
});

describe('a link', () => {
  test('signs in one of two who use it at once', async () => {
    const server = await testServer();
    const { linkToken } = await ask(server, { email: ' Asha@Example.ORG ' });
    const tries = [1, 2].map(() =>
      server.anonymous.send(api.verifySignIn, { body: { linkToken } }),
    );
    expect((await Promise.all(tries)).map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('expires', async () => {
    const server = await testServer();
    const { linkToken } = await ask(server, { email });
    server.clock.advance(15 * MINUTE);
    await expect(verify(server, { linkToken })).rejects.toMatchObject({ code: 'link_expired' });
  });

  test('is built on PUBLIC_URL', async () => {
    const server = await testServer({ env: { PUBLIC_URL: 'https://scores.example.org/' } });
    await ask(server, { email });
    expect(server.printed[0]).toContain(' https://scores.example.org/sign-in?linkToken=');
  });
});

test('one address runs out of requests, and 200 others on its network do not', async () => {
  const server = await testServer();
  for (let sent = 0; sent < 5; sent++) await ask(server, { phone });
  await expect(ask(server, { phone })).rejects.toMatchObject({ status: 429 });
  for (let person = 0; person < 200; person++)
    await ask(server, { email: `p${person}@example.org` });
  server.clock.advance(15 * MINUTE);
  await expect(ask(server, { phone })).resolves.toHaveProperty('code');
});

describe('a stranger', () => {
  const newDevice = (server) => new TestClient(server.url);
  const guessWrong = (server) =>
    newDevice(server).send(api.verifySignIn, { body: { email, code: '000000' } });

  async function useUpRequests(server) {
    for (let sent = 0; sent < 20; sent++) {
      await ask(server, { email }, newDevice(server));
      server.clock.advance(4 * MINUTE);
    }
    await expect(ask(server, { email }, newDevice(server))).rejects.toThrow(/again in \d+ hours/);
  }

  test('runs out of guesses without cancelling the code that the member is typing', async () => {
    const server = await testServer();
    const { code } = await ask(server, { email });
    await ask(server, { email }, newDevice(server));
    await Promise.all(Array.from({ length: 20 }, () => guessWrong(server)));
    await expect(verify(server, { email, code }, newDevice(server))).rejects.toThrow('not found');
    await expect(verify(server, { email, code })).resolves.toHaveProperty('token');
  });

  test('cannot shut out a device that has signed in before', async () => {
    const server = await testServer();
    await verify(server, { linkToken: (await ask(server, { email })).linkToken });
    server.clock.advance(24 * 60 * MINUTE);
    await useUpRequests(server);
    const { code } = await ask(server, { email });
    await expect(verify(server, { email, code })).resolves.toHaveProperty('token');
  });

  test('is not known to one account for having signed in to another', async () => {
    const server = await testServer();
    await verify(server, { phone, code: (await ask(server, { phone })).code });
    await useUpRequests(server);
    await expect(ask(server, { email })).rejects.toMatchObject({ status: 429 });
  });

  test('gains nothing by giving no device id, with which sign-in still works', async () => {
    const server = await testServer();
    const nameless = new TestClient(server.url, '', '');
    const { code } = await ask(server, { email }, nameless);
    await verify(server, { email, code }, nameless);
    server.clock.advance(24 * 60 * MINUTE);
    await useUpRequests(server);
    await expect(ask(server, { email }, nameless)).rejects.toMatchObject({ status: 429 });
  });
});

describe('a phone number', () => {
  async function signInAs(server, typed) {
    const { code } = await ask(server, typed);
    const sentTo = /for (\S+):/.exec(server.printed.at(-1))[1];
    const { user } = await verify(server, { ...typed, code });
    expect(user.address).toBe(sentTo);
    return user;
  }

  test('makes one account, however it is spelled', async () => {
    const server = await testServer({ env: { PHONE_COUNTRY: 'gb' } });
    const user = await signInAs(server, { phone: '07700 900123' });
    expect(user.address).toBe(phone);
    for (const typed of ['+44 7700 900123', '0044 7700 900123', '+44 (0)7700 900123']) {
      expect(await signInAs(server, { phone: typed })).toEqual(user);
    }
    expect(await signInAs(server, { phone: '०७७०० ९००१२३', countryCode: '+1' })).toEqual(user);
  });

  test("is read by the form's country code, and asks for one where there is none", async () => {
    const server = await testServer();
    await expect(ask(server, { phone: '07700 900123' })).rejects.toThrow('Add the country code');
    await expect(ask(server, { phone: '07700 900123', countryCode: '+999' })).rejects.toThrow(
      'country code +999',
    );
    const { answer } = await ask(server, { phone: '098765 43210', countryCode: '91' });
    expect(answer.to).toBe('+919876543210');
    expect(await server.anonymous.call(api.getCountryCode, { query: { region: 'IN' } })).toEqual({
      countryCode: '+91',
    });
  });

  test.each([{}, { PHONE_COUNTRY: 'GB' }])(
    'typed as it was in format 1 reaches its own account, with %j',
    async (env) => {
      const server = await testServer({ env });
      const typings = {
        '07700900123': '07700 900123',
        '+4407700900123': '+44 (0)7700 900123',
        '+447700900123': '0044 7700 900123',
      };
      for (const stored of Object.keys(typings))
        await ensureUser(server.context, { phone: stored });
      for (const [stored, typed] of Object.entries(typings)) {
        for (const countryCode of [undefined, '+44', '+91']) {
          expect((await signInAs(server, { phone: typed, countryCode })).address).toBe(stored);
        }
      }
    },
  );

  test('finds a format 1 account under another spelling, unless that takes a guess', async () => {
    const server = await testServer();
    const withCode = await ensureUser(server.context, { phone: '+4407700900123' });
    await ensureUser(server.context, { phone: '07700900456' });
    expect(await signInAs(server, { phone })).toEqual(withCode);
    expect((await signInAs(server, { phone: '+447700900456' })).address).toBe('+447700900456');
  });
});

test('on data that format 1 wrote, numbers reach their accounts and a scoring device is known', async () => {
  const { backup, at, accounts } = readFixture(1);
  const DATA_DIR = testFolder();
  copyFileSync(backup, join(DATA_DIR, 'club-scoreboard.sqlite'));
  const server = await testServer({ env: { DATA_DIR }, clock: new TestClock(at) });
  const typings = {
    ben: { phone: '07700 900123', countryCode: '+44' },
    chen: { phone: '+44 (0)7700 900456' },
  };
  for (const [who, typed] of Object.entries(typings)) {
    const { code } = await ask(server, typed);
    expect((await verify(server, { ...typed, code })).user.id).toBe(accounts[who].id);
  }

  const body = { email: 'olive@example.org' };
  for (let sent = 0; sent < 5; sent++) await server.anonymous.send(api.requestSignIn, { body });
  await expect(ask(server, body)).rejects.toMatchObject({ status: 429 });
  const olivesPhone = new TestClient(server.url, '', accounts.olive.deviceId);
  await expect(ask(server, body, olivesPhone)).resolves.toHaveProperty('code');
});

test('000000 gives one user per address in the demo, and is refused elsewhere', async () => {
  const [demo, real] = [await testServer({ mode: 'demo' }), await testServer()];
  const idOf = async (address) => (await verify(demo, { ...address, code: '000000' })).user.id;
  expect(await idOf({ phone })).toBe(await idOf({ phone }));
  expect(await idOf({ phone })).not.toBe(await idOf({ email }));
  await expect(verify(demo, { phone, code: '000001' })).rejects.toThrow('Code not found');
  await ask(real, { phone });
  await expect(verify(real, { phone, code: '000000' })).rejects.toThrow('Code not found');
});

test.each([
  [{ email: 'asha' }, 'Enter an e-mail address'],
  [{ email: 'a@example.org\r\nBcc: b@example.org' }, 'Enter an e-mail address'],
  [{ phone: '12' }, 'Enter a phone number'],
])('%j gets a plain message', async (body, message) => {
  const { anonymous } = await testServer();
  await expect(anonymous.call(api.requestSignIn, { body })).rejects.toThrow(message);
});
