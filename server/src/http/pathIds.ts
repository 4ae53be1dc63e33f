import type { Endpoint } from '@club-scoreboard/core';
import { sql } from 'kysely';

import type { Database } from '../database/open';
import { Refusal } from '../Refusal';

type Home = Promise<{ clubId: string | null } | undefined>;

interface Kind {
  noun: string;
  findHome: (db: Database, id: string, clubId: string) => Home;
}

/** An id that several clubs may hold, as a member's player id is, is at home in each of them. */
function inClub(noun: string, table: string): Kind {
  return {
    noun,
    findHome: async (db, id, clubId) => {
      const { rows } = await sql<{ clubId: string | null }>`
        select "clubId" from ${sql.table(table)} where id = ${id}
      `.execute(db);
      return rows.find((row) => row.clubId === clubId) ?? rows[0];
    },
  };
}

function inNight(noun: string, table: 'checkIns' | 'queueEntries'): Kind {
  return {
    noun,
    findHome: (db, id) =>
      db
        .selectFrom('sessions')
        .select('clubId')
        .where('id', '=', db.selectFrom(table).select('sessionId').where('id', '=', id))
        .executeTakeFirst(),
  };
}

const KINDS: Record<string, Kind> = {
  matchId: inClub('Match', 'matches'),
  sessionId: inClub('Night', 'sessions'),
  stationId: inClub('Station', 'stations'),
  announcementId: inClub('Announcement', 'announcements'),
  playerId: inClub('Player', 'players'),
  groupId: inClub('Group', 'groups'),
  screenId: inClub('Screen', 'screens'),
  importId: inClub('Import', 'imports'),
  checkInId: inNight('Check-in', 'checkIns'),
  entryId: inNight('Queue entry', 'queueEntries'),
  userId: {
    noun: 'Member',
    findHome: (db, id, clubId) =>
      db
        .selectFrom('memberships')
        .select('clubId')
        .where('clubId', '=', clubId)
        .where('userId', '=', id)
        .executeTakeFirst(),
  },
};

/** Every id in a club's path must be that club's. A PUT or a DELETE may name one that is unused. */
export async function checkPathIds(
  db: Database,
  { method }: Endpoint,
  clubId: string,
  ids: Record<string, string>,
): Promise<void> {
  for (const [name, id] of Object.entries(ids)) {
    const kind = KINDS[name];
    if (!kind) throw new Error(`No way to tell which club a "${name}" belongs to`);
    const home = await kind.findHome(db, id, clubId);
    const allowed = home ? home.clubId === clubId : method === 'PUT' || method === 'DELETE';
    if (!allowed) throw new Refusal('not_found', `${kind.noun} not found`);
  }
}
