import { api } from '@club-scoreboard/core';
import { describe, expect, test } from 'vitest';

import { TestClient, testServer } from '../testing';

const MINUTE = 60_000;
const phone = '+447700900123';
const email = 'asha@example.org';

async function ask(server, body) {
  const answer = await server.anonymous.call(api.requestSignIn, { body });
  const line = server.printed.at(-1);
  return { answer, code: /: (\d{6})/.exec(line)[1], linkToken: /linkToken=(\S+)/.exec(line)?.[1] };
}

const verify = (server, body) => server.anonymous.call(api.verifySignIn, { body });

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
