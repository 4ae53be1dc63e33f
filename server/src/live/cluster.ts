import { createAdapter } from '@socket.io/postgres-adapter';
import { sql } from 'kysely';
import type { Pool } from 'pg';

import type { Context } from '../context';
import type { Database } from '../database/open';
import type { LiveServer } from './rooms';

/** Whether any process is listening for this database's live messages. */
export async function hasRunningServer(db: Database): Promise<boolean> {
  const { rows } = await sql`
    select pid from pg_stat_activity
    where datname = current_database() and query = 'LISTEN "live ' || current_schema() || '#/"'
  `.execute(db);
  return rows.length > 0;
}

/** Passes live messages between the processes that share a PostgreSQL database. */
export async function joinCluster(io: LiveServer, context: Context, pool: Pool): Promise<void> {
  const schema = await context.db.transaction().execute(async (db) => {
    const { rows } = await sql<{ name: string }>`
      select current_schema() as name, pg_advisory_xact_lock(hashtext(current_schema()))
    `.execute(db);
    await sql`create unlogged table if not exists socket_io_attachments (
      id bigserial unique, created_at timestamptz default now(), payload bytea
    )`.execute(db);
    return rows[0]?.name;
  });
  io.adapter(
    createAdapter(pool, {
      // Channels belong to the whole database, where another schema may hold another server.
      channelPrefix: `live ${schema}`,
      // NOTIFY refuses 8,000 bytes, which is the adapter's own threshold.
      payloadThreshold: 7999,
      errorHandler: ({ message }: Error) => context.log.warn(`A live message was lost: ${message}`),
    }),
  );
}
