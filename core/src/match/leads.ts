import { standingSteps } from './replay';
import { rulesOf } from './rules';
import type { Setup } from './setup';
import { gameNumber, progressAt, type MatchState } from './state';

/** Side A's lead after each point that stands: a list for each game, or set, that had a point. */
export function leadsByGame(setup: Setup, state: MatchState): { game: number; leads: number[] }[] {
  const { addsUp } = rulesOf(setup);
  const games = new Map<number, number[]>();
  for (const { action, before } of standingSteps(state)) {
    if (action.type !== 'point') continue;
    const { set, earlierSets } = progressAt(setup, before);
    const game = addsUp ? earlierSets.length + 1 : gameNumber(before);
    const { scoreA, scoreB } = addsUp ? set : before.game;
    const leads = games.get(game) ?? [];
    leads.push(scoreA - scoreB + (action.count ?? 1) * (action.side === 'A' ? 1 : -1));
    games.set(game, leads);
  }
  return [...games].map(([game, leads]) => ({ game, leads }));
}
