import type { Database } from '../database/open';
import type { SessionRow } from '../database/tables';

/** It may be past its closing time: `lockNight` sees to that. */
export function findOpenSession(db: Database, clubId: string): Promise<SessionRow | undefined> {
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('clubId', '=', clubId)
    .where('closedAt', 'is', null)
    .executeTakeFirst();
}
