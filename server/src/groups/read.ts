import {
  COUNTED_STATUSES,
  fixturesAndTable,
  shownName,
  type CountedMatch,
  type Entrant,
  type Game,
  type Group,
  type Setup,
  type Side,
} from '@club-scoreboard/core';
import { LRUCache } from 'lru-cache';

import { findOpenSession } from '../clubs/openSession';
import type { Database } from '../database/open';
import type { GroupRow, StoredEntrant } from '../database/tables';
import { type CheckedIn, selectPeople } from '../players/people';
import { readSeats } from '../players/seats';

export function storedEntrants(group: GroupRow): StoredEntrant[] {
  return JSON.parse(group.entrants) as StoredEntrant[];
}

/** Oldest first. Nobody knows when a typed result was played, so `at` is when it was typed. */
async function countedMatches(
  db: Database,
  sessionId: string,
): Promise<(CountedMatch & { at: number })[]> {
  const rows = await db
    .selectFrom('matches')
    .select(['id', 'setup', 'games', 'winner', 'startedAt'])
    .select((eb) =>
      eb
        .selectFrom('matchChanges')
        .select((changes) => changes.fn.min('at').as('at'))
        .whereRef('matchId', '=', 'matches.id')
        .where('kind', '=', 'added')
        .as('typedAt'),
    )
    .where('sessionId', '=', sessionId)
    .where('status', 'in', COUNTED_STATUSES)
    .orderBy('startedAt')
    .orderBy('id')
    .$narrowType<{ winner: Side }>()
    .execute();
  if (rows.length === 0) return [];
  const seats = await readSeats(
    db,
    rows.map(({ id }) => id),
  );
  return rows.map(({ id, setup, games, winner, startedAt, typedAt }) => ({
    id,
    winner,
    setup: JSON.parse(setup) as Setup,
    games: JSON.parse(games) as Game[],
    players: seats.get(id) ?? [],
    at: typedAt ?? startedAt,
  }));
}

function presentEntrant({ checkInIds, withdrawn }: StoredEntrant, people: CheckedIn[]): Entrant {
  const players = checkInIds
    .flatMap((id) => people.find(({ checkInId }) => checkInId === id) ?? [])
    .map(({ playerId, name }) => ({ playerId, name: shownName(name) }));
  return { id: checkInIds[0] ?? '', players, withdrawn };
}

async function presentGroups(
  db: Database,
  sessionId: string,
  groups: GroupRow[],
): Promise<Group[]> {
  const people = await selectPeople(db).where('checkIns.sessionId', '=', sessionId).execute();
  const matches = await countedMatches(db, sessionId);
  return groups.map((group) => {
    const { id, number, startedAt } = group;
    const setup = JSON.parse(group.setup) as Setup;
    const entrants = storedEntrants(group).map((entrant) => presentEntrant(entrant, people));
    const since = matches.filter(({ at }) => at >= startedAt);
    const name = number === 1 ? 'Round robin' : `Round robin ${number}`;
    return { id, sessionId, name, setup, startedAt, ...fixturesAndTable(setup, entrants, since) };
  });
}

export async function presentGroup(db: Database, group: GroupRow): Promise<Group> {
  return (await presentGroups(db, group.sessionId, [group]))[0] as Group;
}

/** Differs after any change to a night's matches, or to the names of the club's players. */
async function nightStamp(db: Database, clubId: string, sessionId: string): Promise<object> {
  return db
    .selectFrom('matches')
    .select((eb) => [
      eb.fn.countAll().as('matches'),
      eb.fn.sum('version').as('changes'),
      eb.selectFrom('clubs').select('clubs.version').where('clubs.id', '=', clubId).as('club'),
    ])
    .where('sessionId', '=', sessionId)
    .executeTakeFirstOrThrow();
}

/** Every device in the hall asks after each result, and one answer serves them all. */
const answersByNight = new LRUCache<string, { stamp: string; groups: Group[] }>({ max: 100 });

export async function listGroups(db: Database, clubId: string, nightId?: string): Promise<Group[]> {
  const sessionId = nightId ?? (await findOpenSession(db, clubId))?.id;
  if (!sessionId) return [];
  const rows = await db
    .selectFrom('groups')
    .selectAll()
    .where((eb) => eb.and({ clubId, sessionId }))
    .orderBy('number')
    .execute();
  if (rows.length === 0) return [];
  const stamp = JSON.stringify([rows, await nightStamp(db, clubId, sessionId)]);
  const known = answersByNight.get(sessionId);
  if (known?.stamp === stamp) return known.groups;
  const groups = await presentGroups(db, sessionId, rows);
  answersByNight.set(sessionId, { stamp, groups });
  return groups;
}
