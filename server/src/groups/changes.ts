import {
  checkEntrants,
  GROUP_LIMITS,
  usualGameOf,
  type Group,
  type NewGroup,
  type Setup,
} from '@club-scoreboard/core';

import type { Transaction } from '../context';
import type { GroupRow, StoredEntrant } from '../database/tables';
import { lockClub, tellClub } from '../live/changes';
import { lockNight } from '../night/sessions';
import { selectPeople } from '../players/people';
import { Refusal } from '../Refusal';
import { presentGroup, storedEntrants } from './read';

interface GroupIds {
  clubId: string;
  groupId: string;
}

async function requireEntrants(
  { db }: Transaction,
  sessionId: string,
  { setup, entrants }: NewGroup,
): Promise<void> {
  const people = await selectPeople(db).where('checkIns.sessionId', '=', sessionId).execute();
  const playerOf = (id: string): string => {
    const person = people.find(({ checkInId }) => checkInId === id);
    if (!person) throw new Refusal('player_absent', 'Choose people who have checked in');
    return person.playerId;
  };
  const problem = checkEntrants(
    setup,
    entrants.map((team) => team.map(playerOf)),
  );
  if (problem) throw new Refusal('rule_broken', problem);
}

async function nextNumber({ db }: Transaction, sessionId: string): Promise<number> {
  const { last } = await db
    .selectFrom('groups')
    .select((eb) => eb.fn.max<number | null>('number').as('last'))
    .where('sessionId', '=', sessionId)
    .executeTakeFirstOrThrow();
  const { groupsPerNight } = GROUP_LIMITS;
  if (last === groupsPerNight) {
    throw new Refusal('limit_reached', `A night can have ${groupsPerNight} round robins at most`);
  }
  return (last ?? 0) + 1;
}

async function saveGroup(tx: Transaction, group: GroupRow): Promise<Group> {
  await tx.db
    .insertInto('groups')
    .values(group)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(group))
    .execute();
  tellClub(tx, group.clubId, 'groups');
  return presentGroup(tx.db, group);
}

function findGroup({ db }: Transaction, id: string): Promise<GroupRow | undefined> {
  return db.selectFrom('groups').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function startGroup(
  tx: Transaction,
  { clubId, groupId: id }: GroupIds,
  wanted: NewGroup,
): Promise<Group> {
  const night = await lockNight(tx, clubId);
  const earlier = await findGroup(tx, id);
  if (earlier) {
    const group = await presentGroup(tx.db, earlier);
    if (group.sessionId !== night?.id || group.fixtures.some(({ result }) => result)) return group;
  }
  if (!night) throw new Refusal('session_closed', 'No night is open. Check the players in first.');
  await requireEntrants(tx, night.id, wanted);
  const entrants = wanted.entrants.map((checkInIds) => ({ checkInIds, withdrawn: false }));
  return saveGroup(tx, {
    id,
    clubId,
    sessionId: night.id,
    number: earlier?.number ?? (await nextNumber(tx, night.id)),
    setup: JSON.stringify(usualGameOf(wanted.setup)),
    entrants: JSON.stringify(entrants),
    startedAt: earlier?.startedAt ?? tx.now(),
  });
}

async function changeEntrants(
  tx: Transaction,
  { clubId, groupId }: GroupIds,
  change: (entrants: StoredEntrant[], group: GroupRow) => Promise<StoredEntrant[]>,
): Promise<Group> {
  await lockClub(tx, clubId);
  const group = await findGroup(tx, groupId);
  if (!group) throw new Refusal('not_found', 'Round robin not found');
  const entrants = await change(storedEntrants(group), group);
  return saveGroup(tx, { ...group, entrants: JSON.stringify(entrants) });
}

export function addEntrant(tx: Transaction, ids: GroupIds, checkInIds: string[]): Promise<Group> {
  return changeEntrants(tx, ids, async (entrants, { sessionId, setup }) => {
    const teams = entrants.map((entrant) => entrant.checkInIds);
    if (teams.some((team) => team.join() === checkInIds.join())) return entrants;
    await requireEntrants(tx, sessionId, {
      setup: JSON.parse(setup) as Setup,
      entrants: [...teams, checkInIds],
    });
    return [...entrants, { checkInIds, withdrawn: false }];
  });
}

export function setWithdrawn(
  tx: Transaction,
  { checkInId, ...ids }: GroupIds & { checkInId: string },
  withdrawn: boolean,
): Promise<Group> {
  return changeEntrants(tx, ids, async (entrants) => {
    const chosen = entrants.find(({ checkInIds }) => checkInIds.includes(checkInId));
    if (!chosen) throw new Refusal('not_found', 'They are not in this round robin');
    return entrants.map((entrant) => (entrant === chosen ? { ...entrant, withdrawn } : entrant));
  });
}

export async function deleteGroup(tx: Transaction, { clubId, groupId }: GroupIds): Promise<void> {
  await lockClub(tx, clubId);
  await tx.db.deleteFrom('groups').where('id', '=', groupId).execute();
  tellClub(tx, clubId, 'groups');
}
