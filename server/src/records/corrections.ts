import {
  type AddedResult,
  type ChosenSeat,
  type ClubResultEdit,
  correctedState,
  entrySetup,
  ONE_SEAT_EACH,
  type Seat,
} from '@club-scoreboard/core';
import { isDeepStrictEqual } from 'node:util';

import type { Transaction } from '../context';
import type { MatchRow, SessionRow } from '../database/tables';
import type { Membership } from '../http/access';
import { refuseIfRemoved } from '../http/removedMatches';
import { logChange, readChanges } from '../matches/changes';
import { changedElsewhere, correctMatch, type MatchEdit } from '../matches/correct';
import { checkedEntries } from '../matches/result';
import { findMatch, lockClubMatch } from '../matches/rows';
import { updateMatch } from '../matches/update';
import { lockNight } from '../night/sessions';
import { findPlayers } from '../players/find';
import { selectPeople } from '../players/people';
import { readSeats } from '../players/seats';
import { Refusal } from '../Refusal';
import { readSession } from './nights';
import { dropUnusedVisits } from './pastNights';
import { addUnseatedMatches, checkInsFor } from './unseated';

type Seated = { seat: Seat; playerId: string };

/** The players that a request names, after merges. */
async function chosenPlayers(
  { db }: Transaction,
  night: SessionRow,
  seats: ChosenSeat[],
): Promise<Seated[]> {
  const people = await selectPeople(db).where('checkIns.sessionId', '=', night.id).execute();
  const players = await findPlayers(
    db,
    night.clubId,
    seats.flatMap((seat) => seat.playerId ?? []),
  );
  return seats.map(({ seat, playerId, checkInId }) => {
    const keptId = playerId
      ? players.get(playerId)?.id
      : people.find((person) => person.checkInId === checkInId)?.playerId;
    if (keptId) return { seat, playerId: keptId };
    const among = playerId ? "among the club's players" : 'people who checked in that night';
    throw new Refusal('player_absent', `Choose ${among}`);
  });
}

function refuseTwoSeats(seated: { playerId: string | null }[]): void {
  if (new Set(seated.map(({ playerId }) => playerId)).size < seated.length) {
    throw new Refusal('rule_broken', ONE_SEAT_EACH);
  }
}

/** Changes a locked match's result, format or players, and logs it unless nothing changed. */
async function amend(
  tx: Transaction,
  { clubId, userId }: Membership,
  kind: 'added' | 'corrected',
  before: MatchRow,
  { players = [], ...edit }: Omit<MatchEdit, 'seats'> & { players?: ChosenSeat[] },
): Promise<MatchRow> {
  const night = await readSession(tx.db, clubId, before.sessionId ?? '');
  const sat = (await readSeats(tx.db, [before.id])).get(before.id) ?? [];
  const newcomers = (await chosenPlayers(tx, night, players)).filter(
    ({ seat, playerId }) => sat.find((player) => player.seat === seat)?.playerId !== playerId,
  );
  const sit = sat.map((player) => newcomers.find(({ seat }) => seat === player.seat) ?? player);
  const reseated = newcomers.length > 0 ? { before: sat, after: sit } : undefined;
  if (reseated) refuseTwoSeats(sit);
  const checkIns = await checkInsFor(
    tx,
    clubId,
    newcomers.map(({ playerId }) => ({ night, playerId })),
  );
  const seats = newcomers.map((player, index) => ({
    ...player,
    checkInId: checkIns[index]!.id,
    userId: null,
  }));
  const after = await correctMatch(tx, before, { ...edit, seats });
  if (reseated) await dropUnusedVisits(tx, [night.id]);
  if (after !== before) await logChange(tx, { kind, userId, before, after, reseated });
  return after;
}

export async function setVoided(
  tx: Transaction,
  { clubId, userId }: Membership,
  matchId: string,
  voided: boolean,
): Promise<MatchRow> {
  const before = await lockClubMatch(tx, clubId, matchId);
  if (Boolean(before.voided) === voided) return before;
  if (before.status === 'live') {
    throw new Refusal('rule_broken', 'This match is still being played. Free its station first.');
  }
  // Its players have moved on, so an Undo by its scorer must not make a restored match live.
  const releasedAt = before.releasedAt ?? tx.now();
  const after = await updateMatch(tx, before, { voided: voided ? 1 : 0, releasedAt });
  await logChange(tx, { kind: voided ? 'voided' : 'restored', userId, before, after });
  return after;
}

/** A void match counts again, unless the edit keeps it void. */
export async function correctResult(
  tx: Transaction,
  staff: Membership,
  matchId: string,
  { voided: staysVoid, ...edit }: ClubResultEdit,
): Promise<MatchRow> {
  const before = await lockClubMatch(tx, staff.clubId, matchId);
  const restores = before.voided && !staysVoid;
  if (restores && (edit.version ?? before.version) !== before.version) throw changedElsewhere();
  const marks = restores ? ({ voided: 0 } as const) : {};
  const after = await amend(tx, staff, 'corrected', before, { ...edit, marks });
  return restores && after.voided ? setVoided(tx, staff, matchId, false) : after;
}

/** A retry may carry what was typed since. It replaces the first try, but no later change. */
async function addAgain(
  tx: Transaction,
  staff: Membership,
  match: MatchRow,
  result: AddedResult,
): Promise<MatchRow> {
  if (match.origin !== 'added') return match;
  const changes = await readChanges(tx.db, match);
  const tries = changes.filter(({ kind }) => kind === 'added');
  if (tries.length === changes.length) {
    return amend(tx, staff, 'added', match, { ...result, marks: { correctedAt: null } });
  }
  if (isDeepStrictEqual(tries.at(-1)?.after.games, correctedState(result).games)) return match;
  throw changedElsewhere();
}

export async function addResult(
  tx: Transaction,
  staff: Membership,
  { sessionId, matchId: id }: { sessionId: string; matchId: string },
  result: AddedResult,
): Promise<MatchRow> {
  const { clubId, userId } = staff;
  await lockNight(tx, clubId);
  const night = await readSession(tx.db, clubId, sessionId);
  if (await findMatch(tx.db, id))
    return addAgain(tx, staff, await lockClubMatch(tx, clubId, id), result);
  await refuseIfRemoved(tx.db, id);

  const players = await chosenPlayers(tx, night, result.players);
  refuseTwoSeats(players);
  const correction = checkedEntries(result.setup, result.entries);
  const [after] = (await addUnseatedMatches(tx, { clubId, origin: 'added' }, [
    { id, night, setup: entrySetup(result.setup), players, correction },
  ])) as [MatchRow];
  await logChange(tx, { kind: 'added', userId, before: null, after });
  return after;
}
