import { type Setup, startState } from '@club-scoreboard/core';

import type { Transaction } from '../context';
import type { MatchPlayerRow, MatchRow } from '../database/tables';
import { storeResult } from '../records/results';
import { announceChange } from './announce';
import { deriveResult } from './result';

const UNSET = {
  ownerId: null,
  clubId: null,
  sessionId: null,
  stationId: null,
  stationLabel: null,
  scorerId: null,
  scorerDevice: null,
  correction: null,
  endedAt: null,
};

export interface NewMatch extends Partial<Pick<MatchRow, keyof typeof UNSET>> {
  id: string;
  setup: Setup;
  startedAt: number;
  players: (Pick<MatchPlayerRow, 'seat'> & Partial<Omit<MatchPlayerRow, 'matchId'>>)[];
}

/** Gives nothing, and changes nothing, where the id is taken. */
export async function insertMatch(
  tx: Transaction,
  { setup, players, ...given }: NewMatch,
): Promise<MatchRow | undefined> {
  const row = { ...UNSET, ...given, releasedAt: null, voided: 0 as const };
  const match = await tx.db
    .insertInto('matches')
    .values({
      ...row,
      ...deriveResult(setup, startState(setup), row),
      sport: setup.sport,
      setup: JSON.stringify(setup),
      scorerTurn: 0,
      version: 1,
      lastSeq: 0,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!match) return undefined;
  await tx.db
    .insertInto('matchPlayers')
    .values(players.map((player) => ({ ...player, matchId: match.id })))
    .execute();
  await storeResult(tx, null, match);
  announceChange(tx, match);
  return match;
}
