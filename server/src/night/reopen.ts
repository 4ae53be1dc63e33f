import { closingTime, isHere, SESSION_HOURS, type Tonight } from '@club-scoreboard/core';

import { tellClub } from '../live/changes';
import type { Transaction } from '../context';
import type { SessionRow } from '../database/tables';
import { lockMatch } from '../matches/rows';
import { updateMatch } from '../matches/update';
import { Refusal } from '../Refusal';
import { sendHome } from './checkIns';
import { memberLeft } from './clubChanges';
import { lockNight } from './sessions';
import { publishTonight, readTonight } from './tonight';

/** The matches that the closing cut short are live again, and take their stations back. */
async function resumeMatches(tx: Transaction, { id, closedAt }: SessionRow): Promise<void> {
  const cutShort = await tx.db
    .selectFrom('matches')
    .select('id')
    .where((eb) => eb.and({ sessionId: id, releasedAt: closedAt }))
    .execute();
  for (const match of cutShort) {
    await updateMatch(tx, await lockMatch(tx, match.id), { releasedAt: null });
  }
}

/** While the night was closed, members may have left the club and two players may have been merged. */
async function catchUpWithClub(tx: Transaction, clubId: string): Promise<void> {
  const { people, matches } = await readTonight(tx, clubId);
  const here = people.filter(isHere);
  const involved = [...here, ...matches.map(({ scorer }) => scorer)].map((who) => who?.userId);
  const formerMembers = await tx.db
    .selectFrom('memberships')
    .select('userId')
    .where('clubId', '=', clubId)
    .where('status', '!=', 'active')
    .execute();
  for (const { userId } of formerMembers) {
    if (involved.includes(userId)) await memberLeft(tx, clubId, userId);
  }
  for (const person of here) {
    const first = here.find(({ playerId }) => playerId === person.playerId);
    if (person !== first) await sendHome(tx, person.checkInId);
  }
}

/** Puts the night back as it was: its people, its queue and its matches in play. */
export async function reopenNight(
  tx: Transaction,
  clubId: string,
  sessionId: string,
): Promise<Tonight> {
  const open = await lockNight(tx, clubId);
  if (open?.id === sessionId) return readTonight(tx, clubId);
  if (open) throw new Refusal('session_closed', 'Another night is open. Close that one first.');
  const session = await tx.db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow();
  if (closingTime(session.openedAt) <= tx.now()) {
    throw new Refusal(
      'session_closed',
      `A night can be reopened for ${SESSION_HOURS} hours from its opening`,
    );
  }
  await tx.db.updateTable('sessions').set({ closedAt: null }).where('id', '=', sessionId).execute();
  await resumeMatches(tx, session);
  await catchUpWithClub(tx, clubId);
  tellClub(tx, clubId, 'records');
  return publishTonight(tx, clubId);
}
