import {
  type AddedResult,
  checkEntries,
  type Entry,
  entrySetup,
  type Setup,
} from '@club-scoreboard/core';

import { lockClub } from '../clubs/changes';
import type { Transaction } from '../context';
import type { MatchRow } from '../database/tables';
import type { Membership } from '../http/access';
import { insertMatch } from '../matches/insert';
import { setupOf } from '../matches/log';
import { lockMatch, readMatch } from '../matches/rows';
import { updateMatch } from '../matches/update';
import { listPeople } from '../night/people';
import { Refusal } from '../Refusal';
import { logChange } from './changes';
import { readSession } from './nights';

function toCorrection(setup: Setup, entries: readonly Entry[]): string {
  const problem = checkEntries(setup, entries);
  if (problem) throw new Refusal('rule_broken', problem);
  return JSON.stringify(entries);
}

/** The access check lets a PUT name an unused id, which another club could take before the lock. */
function ofClub(match: MatchRow, { clubId }: Membership): MatchRow {
  if (match.clubId !== clubId) throw new Refusal('not_found', 'Match not found');
  return match;
}

/** A void match counts again once it is corrected. */
export async function correctResult(
  tx: Transaction,
  staff: Membership,
  matchId: string,
  entries: readonly Entry[],
): Promise<MatchRow> {
  const before = ofClub(await lockMatch(tx, matchId), staff);
  const correction = toCorrection(setupOf(before), entries);
  if (before.correction === correction && !before.voided) return before;
  const after = await updateMatch(tx, before, { correction, voided: 0 });
  await logChange(tx, { kind: 'corrected', userId: staff.userId, before, after });
  return after;
}

export async function setVoided(
  tx: Transaction,
  staff: Membership,
  matchId: string,
  voided: boolean,
): Promise<MatchRow> {
  const before = ofClub(await lockMatch(tx, matchId), staff);
  if (Boolean(before.voided) === voided) return before;
  if (before.status === 'live') {
    throw new Refusal('rule_broken', 'This match is still being played. Free its station first.');
  }
  // Its players have moved on, so an Undo by its scorer must not make a restored match live.
  const releasedAt = before.releasedAt ?? tx.now();
  const after = await updateMatch(tx, before, { voided: voided ? 1 : 0, releasedAt });
  await logChange(tx, {
    kind: voided ? 'voided' : 'restored',
    userId: staff.userId,
    before,
    after,
  });
  return after;
}

export async function addResult(
  tx: Transaction,
  staff: Membership,
  ids: { sessionId: string; matchId: string },
  { setup, players, entries }: AddedResult,
): Promise<MatchRow> {
  const { clubId, userId } = staff;
  await lockClub(tx, clubId);
  const session = await readSession(tx.db, clubId, ids.sessionId);
  const people = await listPeople(tx.db, session.id);
  const seats = players.map(({ seat, checkInId }) => {
    const person = people.find((candidate) => candidate.checkInId === checkInId);
    if (!person) throw new Refusal('player_absent', 'Choose people who checked in that night');
    return { seat, checkInId, userId: person.userId };
  });
  // Nobody knows when it was played, so it goes at the end of its night.
  const playedAt = session.closedAt ?? tx.now();
  const after = await insertMatch(tx, {
    id: ids.matchId,
    clubId,
    sessionId: session.id,
    setup: entrySetup(setup),
    players: seats,
    correction: toCorrection(setup, entries),
    startedAt: playedAt,
    endedAt: playedAt,
  });
  if (!after) return ofClub(await readMatch(tx.db, ids.matchId), staff);
  await logChange(tx, { kind: 'added', userId, before: null, after });
  return after;
}
