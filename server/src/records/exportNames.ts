import { type Seat, SEATS, shownName } from '@club-scoreboard/core';
import { sql } from 'kysely';

import type { Database } from '../database/open';
import { withKept } from '../players/find';
import { nameInClub } from '../players/names';
import type { ExportedNames, ExportedPlayer } from './csv';

export interface ExportedIds {
  sessionId: string;
  scorerId: string | null;
  /** As `PACKED_SEATS` gives them. */
  seats: string;
}

/** For each seat of a match: the seat, its player's id and its check-in's, with nothing between. */
export const PACKED_SEATS = sql`(select string_agg(concat(seat, "playerId", "checkInId"), '')
  from "matchPlayers" where "matchId" = matches.id)`;
const [PLAYER_AT, CHECK_IN_AT, SEAT_LENGTH] = [2, 38, 74];

/** Values by id. One that is asked for and not known is read at the next `readMissing`. */
class Lookup<Value> {
  private readonly known = new Map<string | null, Value>();
  private readonly missing = new Set<string>();

  constructor(private readonly read: (ids: string[]) => Promise<{ id: string; value: Value }[]>) {}

  get(id: string | null): Value | undefined {
    const value = this.known.get(id);
    if (id && value === undefined) this.missing.add(id);
    return value;
  }

  /** Whether any were missing. */
  async readMissing(): Promise<boolean> {
    if (this.missing.size === 0) return false;
    for (const { id, value } of await this.read([...this.missing])) this.known.set(id, value);
    this.missing.clear();
    return true;
  }
}

async function readAliases(db: Database, clubId: string): Promise<Map<string, string | null>> {
  const visits = await db
    .selectFrom('sessions')
    .innerJoin('checkIns', 'checkIns.sessionId', 'sessions.id')
    .select(['checkIns.id', 'alias'])
    .where('clubId', '=', clubId)
    .where('alias', 'is not', null)
    .execute();
  return new Map(visits.map(({ id, alias }) => [id, alias]));
}

/** Names a page of matches at a time. Joining the names to each would take most of an export's time. */
export async function exportNamer(
  db: Database,
  clubId: string,
): Promise<(page: ExportedIds[]) => Promise<ExportedNames[]>> {
  const aliases = await readAliases(db, clubId);
  const nights = new Lookup((ids) =>
    db.selectFrom('sessions').select(['id', 'date as value']).where('id', 'in', ids).execute(),
  );
  const scorers = new Lookup((ids) =>
    db
      .selectFrom(['users', 'clubs'])
      .select(['users.id', nameInClub('clubs.id', 'users.id').as('value')])
      .where('clubs.id', '=', clubId)
      .where('users.id', 'in', ids)
      .execute(),
  );
  const players = new Lookup<ExportedPlayer>(async (ids) => {
    const rows = await withKept(db, clubId)
      .select(['players.id', 'players.keptId', 'kept.shownName', 'kept.kind'])
      .where('players.id', 'in', ids)
      .execute();
    return rows.map(({ id, keptId, kind, shownName: name }) => ({
      id,
      value: { id: kind === 'guest' ? `guest:${keptId}` : keptId, name: shownName(name) },
    }));
  });

  function namesOf({ sessionId, scorerId, seats }: ExportedIds): ExportedNames {
    const seated: ExportedNames['players'] = SEATS.map(() => undefined);
    for (let at = 0; at < seats.length; at += SEAT_LENGTH) {
      const place = SEATS.indexOf(seats.slice(at, at + PLAYER_AT) as Seat);
      const player = players.get(seats.slice(at + PLAYER_AT, at + CHECK_IN_AT));
      const alias =
        aliases.size > 0 && aliases.get(seats.slice(at + CHECK_IN_AT, at + SEAT_LENGTH));
      seated[place] = player && alias ? { id: player.id, name: alias } : player;
    }
    return { night: nights.get(sessionId) ?? '', scorer: scorers.get(scorerId), players: seated };
  }

  return async (page) => {
    const names = page.map(namesOf);
    const missed = await Promise.all([nights, scorers, players].map((each) => each.readMissing()));
    return missed.includes(true) ? page.map(namesOf) : names;
  };
}
