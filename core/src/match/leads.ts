import { bestOf } from './formats';
import { standingSteps } from './replay';
import type { Setup } from './setup';
import type { MatchState } from './state';

/**
 * Side A's lead after each point that stands, one list per game that had a point. The 29-point
 * game carries its lead from board to board, so it makes one list.
 */
export function leadsByGame(setup: Setup, state: MatchState): { game: number; leads: number[] }[] {
  const games = new Map<number, number[]>();
  for (const { action, before } of standingSteps(state)) {
    if (action.type !== 'point') continue;
    const game = bestOf(setup) === null ? 1 : before.games.length;
    const leads = games.get(game) ?? [];
    leads.push((leads.at(-1) ?? 0) + (action.side === 'A' ? 1 : -1));
    games.set(game, leads);
  }
  return [...games].map(([game, leads]) => ({ game, leads }));
}
