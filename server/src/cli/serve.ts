import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { renderUnicodeCompact } from 'uqr';

import type { Context } from '../context';
import { demoGuide, seedDemo } from '../demo/seed';
import { OperatorError } from '../OperatorError';
import { type RunningServer, startServer } from '../server';
import { type Mode, readSettings } from '../settings';

const STOP_WITHIN_MS = 15_000;

/** The build puts the web app beside the server's bundle. */
function findWebApp(chosen: string | undefined): string | undefined {
  const folder = chosen ?? fileURLToPath(new URL('../web', import.meta.url));
  if (existsSync(join(folder, 'index.html'))) return folder;
  if (chosen) throw new OperatorError('WEB_DIR must be a folder with an index.html.');
  return undefined;
}

function greet({ context, addresses }: RunningServer): void {
  const { mode, publicUrl, webDir } = context.settings;
  const name = mode === 'demo' ? 'Club Scoreboard (demo)' : 'Club Scoreboard';
  console.log(`${name} is running at ${addresses.local}${webDir ? '' : ' (API only)'}`);
  const shared = publicUrl ? [publicUrl] : addresses.network;
  if (shared.length === 0) {
    console.log('Only this machine can reach it. Set HOST=0.0.0.0 to open it to your network.');
    return;
  }
  console.log(`On other devices, open ${shared.join(' or ')}`);
  console.log(renderUnicodeCompact(context.publicUrl(), { border: 2 }));
}

async function seedIfEmpty(context: Context): Promise<void> {
  const anyone = await context.db.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (!anyone) await seedDemo(context);
}

export async function runServer(mode: Mode): Promise<void> {
  const settings = readSettings(process.env, mode);
  const server = await startServer(
    { ...settings, webDir: findWebApp(settings.webDir) },
    { prepare: mode === 'demo' ? seedIfEmpty : undefined },
  );
  // Ctrl-C under npm arrives twice: from the terminal, and passed on by npm.
  const stopped = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  greet(server);
  if (mode === 'demo') console.log(`\n${demoGuide()}`);
  await stopped;
  // A database that has gone silent must not keep the process alive. Commits are already on disk.
  setTimeout(() => process.exit(1), STOP_WITHIN_MS).unref();
  await server.close();
}
