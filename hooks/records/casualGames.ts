import type { CasualResultEdit, MatchRecord, Seat, Setup } from '@club-scoreboard/core';

import { correctCasualMatch, deleteCasualMatch, markMySeat } from '@/services/records';
import { amendGame, deleteGame, getMatch } from '@/stores/matches';

/** The device changes its own games, which needs no account and no connection. */
function isScoredHere(id: string): boolean {
  return getMatch(id)?.role === 'scorer';
}

export async function correctCasualGame(
  id: string,
  edit: CasualResultEdit & { setup: Setup },
): Promise<MatchRecord | void> {
  const { setup, entries, names } = edit;
  return isScoredHere(id)
    ? amendGame(id, { correction: { setup, entries }, names })
    : correctCasualMatch(id, edit);
}

export function markAsMine(id: string, mySeat: Seat | null): Promise<void> {
  return isScoredHere(id) ? amendGame(id, { mySeat }) : markMySeat(id, mySeat);
}

export function deleteCasualGame(id: string): Promise<void> {
  return isScoredHere(id) ? deleteGame(id) : deleteCasualMatch(id);
}
