import { checkAction } from './checkAction';
import type { TypedAction } from './events';
import { currentGame, scoreOf, type Game } from './game';
import { applyAction } from './replay';
import { otherSide } from './seats';
import type { Setup } from './setup';
import type { MatchState } from './state';

function typedScore(setup: Setup, game: Game): TypedAction | null {
  const { scoreA, scoreB, winner, coins, ending } = game;
  const own = Object.keys(game.seatPoints).length > 0 && { seatPoints: game.seatPoints };
  if (ending) {
    const standing = scoreA + scoreB > 0 && { scoreA, scoreB };
    return { type: 'retire', side: otherSide(ending.winner), ...standing, ...own };
  }
  if (!winner) return null;
  if (setup.sport === 'tt' || game.wholeSet) return { type: 'final', scoreA, scoreB };
  if (!game.queen) return null;
  const loserPoints = scoreOf(game, otherSide(winner));
  return {
    type: 'board',
    winner,
    ...(coins === undefined ? { points: scoreOf(game, winner) } : { coins }),
    ...(loserPoints > 0 && { loserPoints }),
    ...own,
  };
}

/** A game as it would be typed in; nothing for one that is still in play. */
function typedGame(setup: Setup, game: Game): TypedAction[] {
  const score = typedScore(setup, game);
  if (!score) return [];
  const actions: TypedAction[] = [];
  if (game.timeUp) actions.push({ type: 'time', afterBoard: true });
  if (game.queen) actions.push({ type: 'queen', by: game.queen });
  return [...actions, score];
}

/** A list of actions for each game. Replayed in `entrySetup`, they give these games again. */
export function typedGames(setup: Setup, games: readonly Game[]): TypedAction[][] {
  const { ending } = currentGame({ games });
  if (ending?.kind !== 'asWritten' && ending?.kind !== 'noScore') {
    return games.map((game) => typedGame(setup, game)).filter((actions) => actions.length > 0);
  }
  const written = (ending.kind === 'noScore' ? [] : games).map(({ scoreA, scoreB, queen }) => ({
    scoreA,
    scoreB,
    ...(queen && { queen }),
  }));
  return [[{ type: 'written', winner: ending.winner, games: written }]];
}

/** Plays actions in turn. At the first that is refused it stops, and gives the reason. */
export function tryActions(
  setup: Setup,
  before: MatchState,
  actions: readonly TypedAction[],
): { state: MatchState; problem: string | null } {
  let state = before;
  for (const action of actions) {
    const problem = checkAction(setup, state, action);
    if (problem) return { state, problem };
    state = applyAction(setup, state, action);
  }
  return { state, problem: null };
}
