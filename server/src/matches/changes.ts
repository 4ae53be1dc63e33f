import { type MatchChange, type MatchPlayer, type Outcome, shownName } from '@club-scoreboard/core';

import type { Transaction } from '../context';
import type { Database } from '../database/open';
import type { MatchRow } from '../database/tables';
import { findPlayers } from '../players/find';
import { nameInClub } from '../players/names';
import { setupOf } from './log';

type Seats = Pick<MatchPlayer, 'seat' | 'playerId'>[];

/** Players are stored by id, so that their names follow a rename, a merge or a deletion. */
type StoredOutcome = Omit<Outcome, 'players'> & { players?: Seats };

interface Change {
  kind: MatchChange['kind'];
  userId: string;
  before: MatchRow | null;
  after: MatchRow;
  reseated?: { before: Seats; after: Seats };
}

function outcomeOf(match: MatchRow, seats: Seats | undefined): string {
  return JSON.stringify({
    status: match.status,
    games: JSON.parse(match.games) as Outcome['games'],
    setup: setupOf(match),
    players: seats?.map(({ seat, playerId }) => ({ seat, playerId })),
  } satisfies StoredOutcome);
}

export async function logChange(
  tx: Transaction,
  { kind, userId, before, after, reseated }: Change,
): Promise<void> {
  await tx.db
    .insertInto('matchChanges')
    .values({
      matchId: after.id,
      version: after.version,
      kind,
      userId,
      at: tx.now(),
      before: before && outcomeOf(before, reseated?.before),
      after: outcomeOf(after, reseated?.after),
    })
    .execute();
}

async function readOutcome(db: Database, clubId: string, json: string): Promise<Outcome> {
  const { players, ...outcome } = JSON.parse(json) as StoredOutcome;
  if (!players) return outcome;
  const known = await findPlayers(
    db,
    clubId,
    players.flatMap(({ playerId }) => playerId ?? []),
  );
  const nameOf = (id: string | null): string => shownName(known.get(id ?? '')?.shownName ?? '');
  return {
    ...outcome,
    players: players.map(({ seat, playerId }) => ({ seat, name: nameOf(playerId) })),
  };
}

/** A casual match has none: nobody but its owner can change it. */
export async function readChanges(db: Database, { id, clubId }: MatchRow): Promise<MatchChange[]> {
  if (!clubId) return [];
  const rows = await db
    .selectFrom('matchChanges')
    .innerJoin('matches', 'matches.id', 'matchChanges.matchId')
    .select([
      'kind',
      nameInClub('matches.clubId', 'matchChanges.userId').as('by'),
      'at',
      'before',
      'after',
    ])
    .where('matchId', '=', id)
    .orderBy('matchChanges.version')
    .execute();
  const changes: MatchChange[] = [];
  for (const { kind, by, at, before, after } of rows) {
    changes.push({
      kind,
      by: shownName(by),
      at,
      before: before === null ? null : await readOutcome(db, clubId, before),
      after: await readOutcome(db, clubId, after),
    });
  }
  return changes;
}
