import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { testFolder, testServer } from '../testing';

const BUNDLE = `/entry-${'0a'.repeat(16)}.js`;

async function webServer() {
  const parent = testFolder();
  const folder = join(parent, '.cache/web');
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, '../secret.txt'), 'secret');
  writeFileSync(join(folder, 'index.html'), '<p>The app</p>');
  writeFileSync(join(folder, 'sw.js'), '');
  writeFileSync(join(folder, BUNDLE), 'let score;'.repeat(1000));
  const { url } = await testServer({ env: { WEB_DIR: folder } });
  return (path) => fetch(url + path);
}

test("the app's own addresses open it, and a missing file or route does not", async () => {
  const get = await webServer();
  for (const path of ['/', '/match/123', '/sign-in?linkToken=a.b']) {
    const response = await get(path);
    expect([response.status, await response.text()]).toEqual([200, '<p>The app</p>']);
    expect(response.headers.get('cache-control')).toBe('no-cache');
  }
  for (const path of ['/old.js', '/api/nothing']) expect((await get(path)).status).toBe(404);
  expect(await (await get('/..%2fsecret.txt')).text()).not.toBe('secret');
});

test('a hashed file is compressed and cached for good, and the service worker never', async () => {
  const get = await webServer();
  const { headers } = await get(BUNDLE);
  expect(headers.get('cache-control')).toContain('immutable');
  expect(headers.get('content-encoding')).toBe('gzip');
  expect((await get('/sw.js')).headers.get('cache-control')).toBe('no-cache');
});

test('nothing sends a browser from plain HTTP to HTTPS', async () => {
  const { headers } = await (await webServer())('/');
  expect(headers.get('strict-transport-security')).toBeNull();
  expect(headers.get('content-security-policy')).toContain("script-src 'self'");
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
});
