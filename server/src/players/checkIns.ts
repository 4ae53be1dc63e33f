import { LIMITS, TakenNames } from '@club-scoreboard/core';

import { batches } from '../database/batches';
import { adjacentIds, insertRows } from '../database/insertRows';
import type { Database } from '../database/open';
import type { CheckInRow } from '../database/tables';
import { Refusal } from '../Refusal';
import { findPlayers, type KeptPlayer } from './find';
import { lastingNames } from './names';
import { type CheckedIn, selectPeople } from './people';

export type Visit = Pick<CheckInRow, 'sessionId' | 'checkedInAt' | 'checkedOutAt'> & {
  playerId: string;
};

export interface PlayerCheckIn {
  id: string;
  player: KeptPlayer;
}

/** Who has a check-in in one night, and under which name. */
class Attendance {
  readonly checkInIds: Map<string, string>;
  private readonly names: TakenNames;

  constructor(people: CheckedIn[]) {
    this.checkInIds = new Map(people.map(({ playerId, checkInId }) => [playerId, checkInId]));
    this.names = new TakenNames(people.map(({ name }) => name));
  }

  /** Gives their alias, where a guest or a former member has their name that night. */
  add(player: KeptPlayer, checkInId: string, inClub: TakenNames): string | null {
    if (this.checkInIds.size >= LIMITS.checkInsPerNight) {
      throw new Refusal('limit_reached', `A night takes ${LIMITS.checkInsPerNight} people at most`);
    }
    this.checkInIds.set(player.id, checkInId);
    if (!this.names.has(player.shownName)) {
      this.names.take(player.shownName);
      return null;
    }
    let alias = this.names.take(player.name);
    while (inClub.has(alias)) alias = this.names.take(player.name);
    return alias;
  }
}

async function readAttendance(db: Database, ids: string[]): Promise<Map<string, Attendance>> {
  const people = new Map(ids.map((id) => [id, [] as CheckedIn[]]));
  for (const batch of batches(ids)) {
    const rows = await selectPeople(db)
      .select('checkIns.sessionId')
      .where('checkIns.sessionId', 'in', batch)
      // A merge can leave a player two check-ins in a night. The one still here, read last, is used.
      .orderBy('checkIns.checkedOutAt', (order) => order.asc().nullsLast())
      .execute();
    for (const row of rows) people.get(row.sessionId)?.push(row);
  }
  return new Map([...people].map(([id, checkedIn]) => [id, new Attendance(checkedIn)]));
}

/** The guests among them whose id no check-in has yet. */
async function unusedGuestIds(db: Database, players: KeptPlayer[]): Promise<Set<string>> {
  const ids = new Set(players.filter(({ kind }) => kind === 'guest').map(({ id }) => id));
  if (ids.size === 0) return ids;
  const used = await db
    .selectFrom('checkIns')
    .select('id')
    .where('id', 'in', [...ids])
    .execute();
  for (const { id } of used) ids.delete(id);
  return ids;
}

/**
 * Gives the check-in for each visit, in order. One that is missing is made, and one that
 * exists is left as it is. The club must be locked.
 */
export async function ensureCheckIns(
  db: Database,
  clubId: string,
  visits: readonly Visit[],
): Promise<PlayerCheckIn[]> {
  const distinct = (key: 'playerId' | 'sessionId'): string[] => [
    ...new Set(visits.map((visit) => visit[key])),
  ];
  const players = await findPlayers(db, clubId, distinct('playerId'));
  const nights = await readAttendance(db, distinct('sessionId'));
  const guestIds = await unusedGuestIds(db, [...players.values()]);
  const inClub = new TakenNames(await lastingNames(db, clubId));

  const nextId = adjacentIds();
  const rows: CheckInRow[] = [];
  const checkIns = visits.map(({ playerId, sessionId, checkedInAt, checkedOutAt }) => {
    const [player, night] = [players.get(playerId), nights.get(sessionId)];
    if (!player || !night)
      throw new Refusal('not_found', 'One of those players is not in this club');
    const existing = night.checkInIds.get(player.id);
    if (existing) return { id: existing, player };
    const id = guestIds.delete(player.id) ? player.id : nextId();
    const alias = night.add(player, id, inClub);
    rows.push({ id, sessionId, playerId: player.id, alias, checkedInAt, checkedOutAt });
    return { id, player };
  });
  await insertRows(db, 'checkIns', rows);
  return checkIns;
}
