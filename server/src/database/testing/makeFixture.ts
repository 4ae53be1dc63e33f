// Saves a database of the current format, which every later version must open. Run it once, when
// a format is released: npx tsx server/src/database/testing/makeFixture.ts
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { backUp } from '../../backup/backup';
import { playEvening } from '../../testing/evening';
import { startTestServer, TestClock } from '../../testing/server';
import { FORMAT } from '../migrate';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'club-scoreboard-'));
const clock = new TestClock(Date.parse('2027-01-06T19:00:00Z'));
const server = await startTestServer({ env: { DATA_DIR }, clock });
try {
  await playEvening(server);
  await backUp(server.context.settings, join(import.meta.dirname, `format-${FORMAT}.sqlite`));
} finally {
  await server.close();
  rmSync(DATA_DIR, { recursive: true });
}
