// Saves a backup that a release wrote, and its answers on that data, for every later version to be
// held to. Run it once, on the build that releases a format:
//   npx tsx server/src/database/testing/makeFixture.ts <its dist/server/cli.js> <format>
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { playHistory } from './history';
import { Release } from './Release';

const [cli = '', format = ''] = process.argv.slice(2);
const DATA_DIR = mkdtempSync(join(tmpdir(), 'club-scoreboard-'));
const release = new Release(cli, DATA_DIR);
const fixture = join(import.meta.dirname, `format-${format}`);
try {
  const { reads, ...ids } = await playHistory(release);
  const lines: unknown[] = [{ at: release.now(), accounts: release.accounts, ...ids }];
  for (const [who, path] of reads) {
    lines.push({ who, path, answer: await release.call(who, 'GET', path) });
  }
  writeFileSync(`${fixture}.jsonl`, lines.map((line) => `${JSON.stringify(line)}\n`).join(''));
  execFileSync(process.execPath, [cli, 'backup', `${fixture}.sqlite`], { env: { DATA_DIR } });
} finally {
  await release.stop();
  rmSync(DATA_DIR, { recursive: true });
}
