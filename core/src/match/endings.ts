import type { ActionOf } from './events';
import { leaderOf, NEW_GAME, type Game } from './game';
import { otherSide } from './seats';
import type { Setup } from './setup';
import { gameHasBegun, progressAt, type Position } from './state';

/** The game in play when a side gave up. A typed result brings its score along. */
export function gameGivenUp({ game }: Position, action: ActionOf<'retire'>): Game {
  const { scoreA = game.scoreA, scoreB = game.scoreB, seatPoints = game.seatPoints } = action;
  return { ...game, scoreA, scoreB, seatPoints };
}

/** The score stays as it stood. A game that had not begun keeps nothing, not even a head start. */
export function retire(setup: Setup, position: Position, action: ActionOf<'retire'>): Position {
  const winner = otherSide(action.side);
  const game = gameGivenUp(position, action);
  const begun = gameHasBegun(setup, game);
  const kind = begun || position.saved ? 'retired' : 'walkover';
  return {
    ...position,
    game: { ...(begun ? game : NEW_GAME), ending: { kind, winner } },
    deuce: false,
    winner,
    finished: true,
  };
}

/** A result played by other rules, or with no score at all. */
export function keepAsWritten(
  setup: Setup,
  start: Position,
  { winner, games }: ActionOf<'written'>,
): Position {
  const [first, ...later] = games.map(({ scoreA, scoreB, queen = 'none' }): Game => ({
    scoreA,
    scoreB,
    winner: leaderOf({ scoreA, scoreB }),
    queen: setup.sport === 'carrom' ? queen : null,
    seatPoints: {},
    ending: { kind: 'asWritten', winner },
  }));
  let position: Position = {
    ...start,
    game: first ?? { ...NEW_GAME, ending: { kind: 'noScore', winner } },
  };
  for (const game of later) {
    const progress = progressAt(setup, position);
    position = {
      ...position,
      game,
      saved: { game: position.game, progress, previous: position.saved },
    };
  }
  return { ...position, winner, finished: true };
}
