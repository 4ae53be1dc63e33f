import type { AddressInfo } from 'node:net';

import { createSigner } from './accounts/signer';
import { type Addresses, addressesOf } from './addresses';
import type { Context } from './context';
import { openStorage } from './database/open';
import { features } from './features';
import { addHttp, createApp, type LogStream } from './http/app';
import type { Job } from './http/serve';
import { runJob, scheduleJobs } from './jobs';
import { joinCluster } from './live/cluster';
import { addLiveFeed, createLiveServer } from './live/feed';
import { recheckSockets } from './live/recheck';
import { createLive } from './live/rooms';
import { blame } from './OperatorError';
import type { Settings } from './settings';
import { reactions } from './wiring';

/** How long requests under way get to finish at shutdown. */
const GRACE_MS = 5000;

export interface ServerOptions {
  now?: () => number;
  print?: (text: string) => void;
  logStream?: LogStream;
  /** Runs before the first request is taken. */
  prepare?: (context: Context) => Promise<void>;
}

export interface RunningServer {
  context: Context;
  addresses: Addresses;
  jobs: Job[];
  close: () => Promise<void>;
}

export async function startServer(
  settings: Settings,
  { now = Date.now, print = console.log, logStream, prepare }: ServerOptions = {},
): Promise<RunningServer> {
  const app = createApp(settings, logStream);
  const { db, meta, pool } = await openStorage(settings, ({ message }) =>
    app.log.warn(`Lost a database connection: ${message}`),
  );
  const io = createLiveServer(app);
  let addresses: Addresses = { local: '', network: [] };
  const context: Context = {
    db,
    settings,
    now,
    print,
    reactions,
    live: createLive(io, Boolean(pool)),
    log: app.log,
    signer: createSigner(meta.secret),
    publicUrl: () => settings.publicUrl ?? addresses.network[0] ?? addresses.local,
  };
  const jobs = [recheckSockets(io), ...features.flatMap((feature) => feature.jobs ?? [])];
  let stopJobs = async (): Promise<void> => undefined;

  async function close(): Promise<void> {
    await stopJobs();
    const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    // Node closes idle connections once, and not those that fall idle afterwards.
    const reaper = setInterval(() => app.server.closeIdleConnections(), 20);
    await app.close();
    clearTimeout(deadline);
    clearInterval(reaper);
    await db.destroy();
  }

  try {
    if (pool) await joinCluster(io, context, pool);
    const routes = features.flatMap((feature) => feature.routes);
    addLiveFeed(io, context, routes);
    await addHttp(app, context, routes);
    await prepare?.(context);
    for (const job of jobs) await runJob(context, job);
    await app.ready();
    await app.listen({ port: settings.port, host: settings.host }).catch((error: unknown) => {
      throw blame(`Cannot listen on PORT ${settings.port} of HOST ${settings.host}`, error);
    });
  } catch (error) {
    await close();
    throw error;
  }
  addresses = addressesOf(app.server.address() as AddressInfo);
  stopJobs = scheduleJobs(context, jobs);
  return { context, addresses, jobs, close };
}
