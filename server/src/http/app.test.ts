import { api, API_VERSION, API_VERSION_HEADER, LIMITS } from '@club-scoreboard/core';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { features } from '../features';
import { testServer } from '../testing';
import { pointsForA, startCasualMatch } from '../testing/evening';

test('every route of the contract is served, and is in the OpenAPI document', async () => {
  const served = features.flatMap(({ routes }) => routes.map(({ endpoint }) => endpoint));
  const names = (endpoints) => endpoints.map(({ method, path }) => `${method} ${path}`).sort();
  expect(names(served)).toEqual(names(Object.values(api)));
  const { url } = await testServer();
  const { paths } = await (await fetch(`${url}/api/openapi.json`)).json();
  for (const { path, method, summary, body, upload } of served) {
    const operation = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    expect(operation.summary).toBe(summary);
    expect('requestBody' in operation).toBe(Boolean(body ?? upload));
    expect(operation.responses[200].content).toBeDefined();
  }
});

test.each([
  ['broken JSON', '/api/auth/request', '{"phone":', 400, 'invalid_request'],
  ['no body', '/api/auth/request', '', 400, 'invalid_request'],
  ['a poisoned key', '/api/auth/request', '{"__proto__":{"a":1}}', 400, 'invalid_request'],
  [
    'deep nesting',
    '/api/auth/request',
    '['.repeat(99_999) + ']'.repeat(99_999),
    400,
    'invalid_request',
  ],
  [
    'a body past the limit',
    '/api/auth/request',
    ' '.repeat(LIMITS.bodyBytes + 1),
    413,
    'too_large',
  ],
  ['a broken path', '/api/matches/%E0%A4/events', '{}', 400, 'invalid_request'],
  ['an unknown route', '/api/nothing', '{}', 404, 'not_found'],
])('%s gets a code and a message', async (_name, path, body, status, code) => {
  const { url } = await testServer();
  const response = await fetch(url + path, { method: 'POST', body });
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({ code, message: expect.any(String) });
});

test('an unexpected failure is logged, and tells the caller nothing', async () => {
  const server = await testServer({ env: { LOG_LEVEL: 'error' } });
  const asha = await server.signIn('Asha');
  await sql`alter table memberships rename to mislaid`.execute(server.context.db);
  expect(await asha.send(api.listMyClubs)).toMatchObject({
    status: 500,
    body: { code: 'server_error', message: 'The server could not do that. Try again.' },
  });
  expect(server.logged.join('')).toContain('memberships');
});

test('tokens, links and codes stay out of the request log', async () => {
  const server = await testServer({ env: { LOG_LEVEL: 'info' } });
  const email = 'asha@example.org';
  await server.anonymous.call(api.requestSignIn, { body: { email } });
  const [, code, link, linkToken] = /: (\d{6}), or open (\S+=(\S+))/.exec(server.printed[0]);
  await fetch(link);
  const { token } = await server.anonymous.call(api.verifySignIn, { body: { email, code } });
  await fetch(`${server.url}/api/me`, { headers: { authorization: `Bearer ${token}` } });
  const log = server.logged.join('');
  for (const path of ['/sign-in', '/api/auth/verify', '/api/me'])
    expect(log).toContain(`"${path}"`);
  for (const secret of [`"${code}`, linkToken, token, email]) expect(log).not.toContain(secret);
});

describe('the request rate', () => {
  const env = { REQUESTS_PER_MINUTE: '3' };

  test('is limited per account, and its scores still go through', async () => {
    const server = await testServer({ env });
    const asha = await server.signIn('Asha');
    const id = await startCasualMatch(asha);
    await Promise.all([asha.call(api.getMe), asha.call(api.getMe)]);
    const refused = await asha.send(api.getMe);
    expect(refused).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    const body = { events: pointsForA(1) };
    expect(await asha.call(api.postEvents, { params: { id }, body })).toEqual({ ackedSeq: 1 });
  });

  test('does not limit 200 people behind one address by each other', async () => {
    const server = await testServer({ env });
    for (let person = 0; person < 200; person++) {
      const user = await server.signIn(`Player ${person}`);
      expect(await user.send(api.getMe)).toMatchObject({ status: 200 });
    }
  });

  test.each([
    ['', 429],
    ['loopback', 200],
  ])('believes X-Forwarded-For only from TRUST_PROXY (%j)', async (TRUST_PROXY, status) => {
    const { url } = await testServer({ env: { ...env, TRUST_PROXY } });
    const from = (n) =>
      fetch(`${url}/api/health`, { headers: { 'x-forwarded-for': `192.0.2.${n}` } });
    await Promise.all([1, 2, 3].map(from));
    expect((await from(4)).status).toBe(status);
  });
});

test('a page on another origin, such as the development server, may call the API', async () => {
  const { url } = await testServer();
  const { headers } = await fetch(`${url}/api/me`, {
    method: 'OPTIONS',
    headers: {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'PATCH',
      'access-control-request-headers': 'authorization,x-device-id',
    },
  });
  expect(headers.get('access-control-allow-origin')).toBe('*');
  expect(headers.get('access-control-allow-methods')).toContain('PATCH');
  expect(headers.get('access-control-allow-headers')).toContain('x-device-id');
});

test('an unknown query parameter is refused by name, also where a route takes none', async () => {
  const asha = await (await testServer()).signIn('Asha');
  for (const route of [api.listMyMatches, api.getMe, api.health]) {
    expect(await asha.send(route, { query: { form: '2027-01-01', constructor: 1 } })).toMatchObject(
      {
        status: 400,
        body: {
          code: 'invalid_request',
          message: 'Unknown query parameter: "form", "constructor"',
        },
      },
    );
  }
  expect(await asha.send(api.listMyMatches, { query: { sport: 'tt' } })).toMatchObject({
    status: 200,
  });
});

test.each(['/api/health', '/api/me', '/api/nothing'])(
  '%s gives the version of the API',
  async (path) => {
    const { url } = await testServer();
    const { headers } = await fetch(url + path, { headers: { origin: 'http://localhost:8081' } });
    expect(headers.get(API_VERSION_HEADER)).toBe(String(API_VERSION));
    expect(headers.get('access-control-expose-headers')).toContain(API_VERSION_HEADER);
  },
);

test('an ended sign-in says whether its account was deleted', async () => {
  const server = await testServer();
  const [asha, ben] = [await server.signIn('Asha'), await server.signIn('Ben')];
  await asha.call(api.signOut);
  await ben.call(api.deleteMe);
  expect((await asha.send(api.getMe)).body).toEqual({
    code: 'unauthorized',
    message: 'Sign in to go on',
  });
  expect((await ben.send(api.getMe)).body).toMatchObject({ code: 'unauthorized', removed: true });
});
