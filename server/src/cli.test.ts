import { api } from '@club-scoreboard/core';
import { readdirSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { addressesOf } from './addresses';
import { connectSocket, TestClient, testFolder, testServer } from './testing';
import { eventually, runCommand, serveInProcess } from './testing/process';

async function run(args, env) {
  const command = runCommand(args, { DATA_DIR: testFolder(), ...env });
  return [await command.exitCode, command.output()];
}

test('--help names every command', async () => {
  const names = /serve.*demo.*backup.*restore.*move-to-postgres.*DATA_DIR/s;
  expect(await run(['--help'])).toEqual([0, expect.stringMatching(names)]);
});

test('a bad setting, a port in use and a mistyped command each stop it with a message', async () => {
  const PORT = new URL((await testServer()).url).port;
  expect(await run([], { PORT: 'x' })).toEqual([
    1,
    'PORT must be a whole number from 0 to 65535.\n',
  ]);
  expect(await run([], { PORT })).toEqual([
    1,
    expect.stringMatching(/^Cannot listen on PORT .*\n$/),
  ]);
  expect(await run(['bakup'])).toEqual([1, expect.stringContaining('--help')]);
});

test('it serves, is backed up meanwhile, and stops cleanly with a socket open', async () => {
  const env = { DATA_DIR: testFolder(), PUBLIC_URL: 'http://club.test:3000' };
  const server = await serveInProcess(env);
  const anonymous = new TestClient(server.url);
  const phone = '+447700900123';
  await anonymous.call(api.requestSignIn, { body: { phone } });
  const code = await eventually(() => /900123: (\d{6})/.exec(server.output())[1]);
  const { token, user } = await anonymous.call(api.verifySignIn, { body: { phone, code } });
  const { socket } = await connectSocket(server.url, token);
  const file = join(testFolder(), 'club.backup');
  expect(await run(['backup', file], env)).toEqual([0, `Backed up to ${file}\n`]);

  const reason = new Promise((resolve) => socket.on('disconnect', resolve));
  server.child.kill('SIGTERM');
  expect(await server.exitCode).toBe(0);
  // The app reconnects by itself after this reason, and not after "io server disconnect".
  expect(await reason).toBe('transport close');
  expect(readdirSync(env.DATA_DIR)).toEqual(['club-scoreboard.sqlite']);
  expect(server.output()).toMatch(/open http:\/\/club.test:3000\n[█▀▄ ]{20}/);

  const DATA_DIR = testFolder();
  // Copying a file changes its date.
  utimesSync(file, 0, 0);
  const [exitCode, printed] = await run(['restore', file], { DATA_DIR });
  expect([exitCode, printed]).toEqual([
    0,
    expect.stringContaining('sign-outs since then are undone'),
  ]);
  expect(Date.now() - Date.parse(/made on (.+ UTC)/.exec(printed)[1])).toBeLessThan(3_600_000);
  const { url } = await testServer({ env: { DATA_DIR } });
  expect(await new TestClient(url, token).call(api.getMe)).toEqual(user);
});

test('the demo seeds its folder once, and the real server refuses that folder', async () => {
  const env = { DATA_DIR: testFolder() };
  const clubsSeen = async () => {
    const { url, output, child, exitCode } = await serveInProcess(env, 'demo');
    const email = await eventually(() => /(\S+@\S+) +the owner/.exec(output())[1]);
    const body = { email, code: '000000' };
    const { token } = await new TestClient(url).call(api.verifySignIn, { body });
    const clubs = await new TestClient(url, token).call(api.listMyClubs);
    child.kill('SIGINT');
    expect(await exitCode).toBe(0);
    return clubs;
  };
  const clubs = await clubsSeen();
  expect(clubs).toHaveLength(1);
  expect(await clubsSeen()).toEqual(clubs);
  expect(await run(['serve'], env)).toEqual([1, expect.stringContaining('This is demo data')]);
}, 120_000);

test.each([
  ['127.0.0.1', 'http://127.0.0.1:80', []],
  ['::1', 'http://[::1]:80', []],
  ['192.0.2.7', 'http://192.0.2.7:80', ['http://192.0.2.7:80']],
])('listening on %s gives the address to share', (address, local, network) => {
  expect(addressesOf({ address, port: 80 })).toEqual({ local, network });
});
