import {
  correctedState,
  type CasualResultEdit,
  type MatchRecord,
  type Seat,
  type Setup,
} from '@club-scoreboard/core';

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
  if (!isScoredHere(id)) return correctCasualMatch(id, edit);
  const { setup, entries, names } = edit;
  const held = getMatch(id);
  const before = [
    held?.setup,
    held?.games,
    held?.players.map(({ seat, name }) => ({ seat, name })),
  ];
  if (JSON.stringify(before) === JSON.stringify([setup, correctedState(edit).games, names])) return;
  await amendGame(id, { names, correction: { setup, entries } });
}

export function markAsMine(id: string, mySeat: Seat | null): Promise<void> {
  return isScoredHere(id) ? amendGame(id, { mySeat }) : markMySeat(id, mySeat);
}

export function deleteCasualGame(id: string): Promise<void> {
  return isScoredHere(id) ? deleteGame(id) : deleteCasualMatch(id);
}
