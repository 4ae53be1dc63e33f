import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';

test("a phone build leaves the server's package with better-sqlite3 alone", async () => {
  const copy = mkdtempSync(join(tmpdir(), 'club-scoreboard-prebuild-'));
  onTestFinished(() => rmSync(copy, { recursive: true }));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(name, join(copy, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));

  await promisify(execFile)(
    process.execPath,
    [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install', '--platform', 'android'],
    { cwd: copy, env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );

  const read = (file) => readFileSync(join(copy, file), 'utf8');
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain('usesCleartextTraffic');
  expect(Object.keys(JSON.parse(read('package.json')).dependencies)).toEqual(['better-sqlite3']);
}, 180_000);
