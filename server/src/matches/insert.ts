import { type MatchEvent, type MatchState, type Setup, startState } from '@club-scoreboard/core';

import type { Transaction } from '../context';
import type { MatchPlayerRow, MatchRow } from '../database/tables';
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
  logSetup: null,
  origin: null,
  importId: null,
  correction: null,
  correctedAt: null,
  finishArrivedAt: null,
  releasedAt: null,
  scorerTurn: 0,
  voided: 0 as const,
  endedAt: null,
};

export interface NewMatch extends Partial<Pick<MatchRow, keyof typeof UNSET>> {
  id: string;
  setup: Setup;
  startedAt: number;
  players: (Pick<MatchPlayerRow, 'seat'> & Partial<Omit<MatchPlayerRow, 'matchId'>>)[];
}

export interface Log {
  events: MatchEvent[];
  state: MatchState;
}

export function newMatchRow(
  { setup, ...given }: Omit<NewMatch, 'players'>,
  { events, state }: Log = { events: [], state: startState(setup) },
): MatchRow {
  // Spreading is several times slower here, which an import of 25,000 rows would feel.
  const row = Object.assign({ sport: setup.sport, setup: JSON.stringify(setup) }, UNSET, given);
  const result = deriveResult(setup, state, row);
  const endedAt = result.status === 'live' ? null : row.endedAt;
  return Object.assign(row, result, { endedAt, version: 1, lastSeq: events.length });
}

/** Gives nothing, and changes nothing, where the id is taken. */
export async function insertMatch(
  tx: Transaction,
  { players, ...given }: NewMatch,
): Promise<MatchRow | undefined> {
  const match = await tx.db
    .insertInto('matches')
    .values(newMatchRow(given))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!match) return undefined;
  await tx.db
    .insertInto('matchPlayers')
    .values(
      players.map((player) => ({
        ...player,
        matchId: match.id,
        // The check-in's own player and not the one kept, so that undoing a merge gives the match back.
        playerId: tx.db
          .selectFrom('checkIns')
          .select('playerId')
          .where('id', '=', player.checkInId ?? ''),
      })),
    )
    .execute();
  await tx.reactions.matchChanged(tx, null, match);
  announceChange(tx, match);
  return match;
}
