import { keptInMerge } from '@club-scoreboard/core';

import type { Database } from '../database/open';
import type { PlayerRow } from '../database/tables';
import { Refusal } from '../Refusal';
import { requireKept } from './find';
import { giveName } from './names';
import { selectPeople } from './people';
import { storeResults } from './results';
import { matchesOfPlayer } from './seats';

/** The matches in which they had a seat, themselves or as anyone merged into them. */
async function matchIdsOf(db: Database, { clubId, id }: PlayerRow): Promise<string[]> {
  const rows = await matchesOfPlayer(db, id, clubId).select('matches.id').execute();
  return rows.map((match) => match.id);
}

async function areBothHere(db: Database, clubId: string, ids: string[]): Promise<boolean> {
  const tonight = db
    .selectFrom('sessions')
    .select('id')
    .where('clubId', '=', clubId)
    .where('closedAt', 'is', null);
  const here = await selectPeople(db)
    .where('checkIns.sessionId', 'in', tonight)
    .where('checkedOutAt', 'is', null)
    .execute();
  return ids.every((id) => here.some(({ playerId }) => playerId === id));
}

async function whyTwoPeople(db: Database, a: PlayerRow, b: PlayerRow): Promise<string | null> {
  if (a.userId && b.userId) return 'both have accounts';
  const played = new Set(await matchIdsOf(db, a));
  if ((await matchIdsOf(db, b)).some((id) => played.has(id))) {
    return 'have played in the same match';
  }
  return (await areBothHere(db, a.clubId, [a.id, b.id])) ? 'are both here tonight' : null;
}

/**
 * Redirects one player to another, and gives the id of the one kept: the one with an account, or
 * else `intoId`. Attaching an account is a merge into its player. The club must be locked.
 */
export async function mergePlayers(
  db: Database,
  clubId: string,
  playerId: string,
  intoId: string,
): Promise<string> {
  const player = await requireKept(db, clubId, playerId);
  const into = await requireKept(db, clubId, intoId);
  if (playerId === intoId) throw new Refusal('merge_refused', 'Choose two different players');
  if (player.id === into.id) return into.id;
  if (player.id !== playerId) {
    throw new Refusal('merge_refused', `That player is already merged into ${player.shownName}`);
  }
  const reason = await whyTwoPeople(db, player, into);
  if (reason) {
    const both = `${player.shownName} and ${into.shownName}`;
    throw new Refusal('merge_refused', `${both} ${reason}, so they cannot be merged`);
  }

  const kept = keptInMerge(player, into);
  const merged = kept === into ? player : into;
  const matchIds = await matchIdsOf(db, merged);
  const inClub = db.updateTable('players').where('clubId', '=', clubId);
  await inClub.set({ mergedInto: kept.id }).where('id', '=', merged.id).execute();
  await inClub.set({ keptId: kept.id }).where('keptId', '=', merged.id).execute();
  await giveName(db, kept);
  await storeResults(db, matchIds);
  return kept.id;
}

/** The player takes along those who were merged into them. The club must be locked. */
export async function undoMerge(db: Database, clubId: string, playerId: string): Promise<void> {
  const kept = await requireKept(db, clubId, playerId);
  const all = await db
    .selectFrom('players')
    .selectAll()
    .where((eb) => eb.and({ clubId, keptId: kept.id }))
    .execute();
  const player = all.find(({ id }) => id === playerId);
  if (!player?.mergedInto) return;

  const withMerged = (id: string): string[] => [
    id,
    ...all.filter(({ mergedInto }) => mergedInto === id).flatMap((other) => withMerged(other.id)),
  ];
  const inClub = db.updateTable('players').where('clubId', '=', clubId);
  await inClub.set({ mergedInto: null }).where('id', '=', playerId).execute();
  await inClub.set({ keptId: playerId }).where('id', 'in', withMerged(playerId)).execute();
  await giveName(db, player);
  await storeResults(db, await matchIdsOf(db, player));
}
