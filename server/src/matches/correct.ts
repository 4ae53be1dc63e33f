import {
  correctedState,
  type Game,
  keepingOwnPoints,
  type ResultEdit,
  type Seat,
  type Setup,
} from '@club-scoreboard/core';
import { isDeepStrictEqual } from 'node:util';

import type { Transaction } from '../context';
import type { MatchPlayerRow, MatchRow } from '../database/tables';
import { Refusal } from '../Refusal';
import { setupOf } from './log';
import { checkedEntries } from './result';
import { updateMatch } from './update';

type SeatEdit = { seat: Seat } & Partial<MatchPlayerRow>;

export interface MatchEdit extends ResultEdit {
  seats?: SeatEdit[];
  /** Stored along with the correction. */
  marks?: Partial<Pick<MatchRow, 'voided' | 'correctedAt'>>;
}

export function changedElsewhere(): Refusal {
  return new Refusal('changed_elsewhere', 'This match was changed while you were typing');
}

/** The mode stays, since it says how the match was scored. */
export function correctedSetup(current: Setup, wanted: Setup = current): Setup {
  if (wanted.sport !== current.sport || wanted.teamSize !== current.teamSize) {
    throw new Refusal('rule_broken', 'A correction keeps the sport and the number of players');
  }
  return { ...wanted, mode: current.mode };
}

async function seatsThatDiffer(
  tx: Transaction,
  matchId: string,
  edits: SeatEdit[],
): Promise<SeatEdit[]> {
  const stored = await tx.db
    .selectFrom('matchPlayers')
    .selectAll()
    .where('matchId', '=', matchId)
    .execute();
  return edits.filter((edit) => {
    const row = stored.find(({ seat }) => seat === edit.seat);
    if (!row) throw new Refusal('rule_broken', 'Nobody is in that seat');
    return !isDeepStrictEqual({ ...row }, { ...row, ...edit });
  });
}

/** Puts entries in place of a locked match's log. Gives `match` itself where nothing would change. */
export async function correctMatch(
  tx: Transaction,
  match: MatchRow,
  { seats = [], marks, version = match.version, ...edit }: MatchEdit,
): Promise<MatchRow> {
  const setup = correctedSetup(setupOf(match), edit.setup);
  const stored = JSON.parse(match.games) as Game[];
  const entries = keepingOwnPoints(stored, edit.entries);
  const correction = checkedEntries(setup, entries);
  const games = JSON.stringify(correctedState({ setup, entries }).games);
  const reseated = await seatsThatDiffer(tx, match.id, seats);
  const sameSetup = isDeepStrictEqual(setup, setupOf(match));
  const sameResult = match.winner && isDeepStrictEqual(JSON.parse(games), stored);
  if (sameSetup && sameResult && reseated.length === 0) return match;
  if (version !== match.version) throw changedElsewhere();

  for (const { seat, ...player } of reseated) {
    await tx.db
      .updateTable('matchPlayers')
      .set(player)
      .where('matchId', '=', match.id)
      .where('seat', '=', seat)
      .execute();
  }
  return updateMatch(tx, match, {
    correction,
    correctedAt: tx.now(),
    ...(!sameSetup && { setup: JSON.stringify(setup), logSetup: match.logSetup ?? match.setup }),
    ...marks,
  });
}
