import { LIMITS } from '../limits';
import { checkSetScore, checkSetTotals, setIsUntouched, typedBoard } from './carrom';
import { gameGivenUp } from './endings';
import {
  BOARDS_PER_MATCH,
  coinsSchema,
  scoreSchema,
  type Action,
  type ActionOf,
  type Queen,
} from './events';
import { ownPoints, scoreOf, type Game, type Scores } from './game';
import { rulesOf } from './rules';
import { seatsFor, seatsOfSide, SEATS, sideOf, SIDES } from './seats';
import { checkServe } from './serve';
import type { Mode, Setup } from './setup';
import { gameNumber, progressAt, type Position } from './state';
import { checkQuickGame, gameIsWon } from './tableTennis';

type ActionType = Action['type'];

const IN_EVERY_MODE: readonly ActionType[] = ['retire', 'abandon'];
const ACTIONS_BY_MODE: Record<Mode, readonly ActionType[]> = {
  player: ['point', 'serve', ...IN_EVERY_MODE],
  quick: ['final', 'written', ...IN_EVERY_MODE],
  simple: ['queen', 'board', 'serve', 'time', 'final', 'written', ...IN_EVERY_MODE],
  advance: ['point', 'queen', 'end', 'serve', 'time', 'final', ...IN_EVERY_MODE],
};
const SCORING_ACTIONS: readonly ActionType[] = ['point', 'board', 'end', 'final'];

export const QUEEN_NEEDED = 'Say who covered the queen, or choose "Not covered"';
const EMPTY_SEAT = 'Nobody is in that seat';

function checkScores(...scores: number[]): string | null {
  for (const score of scores) {
    const problem = scoreSchema.safeParse(score).error?.issues[0]?.message;
    if (problem) return problem;
  }
  return null;
}

function checkQueen(setup: Setup, queen: Queen): string | null {
  return queen === 'none' || seatsFor(setup.teamSize).includes(queen) ? null : EMPTY_SEAT;
}

function checkPoint(setup: Setup, game: Game, action: ActionOf<'point'>): string | null {
  const { side, seat, count = 1 } = action;
  if (seat && !seatsOfSide(side, setup.teamSize).includes(seat)) {
    return 'That player is not on that side';
  }
  if (count !== 1 && setup.sport === 'tt') return 'A rally wins one point';
  if (!Number.isInteger(count) || count < 1) return 'Add a whole number of points, from 1';
  return scoreOf(game, side) + count <= LIMITS.score ? null : `Scores stop at ${LIMITS.score}`;
}

function checkOwnPoints(setup: Setup, game: Game): string | null {
  const scorers = SEATS.filter((seat) => game.seatPoints[seat] !== undefined);
  if (scorers.some((seat) => !seatsFor(setup.teamSize).includes(seat))) return EMPTY_SEAT;
  const tooMany = SIDES.some((side) => {
    const own = scorers.filter((seat) => sideOf(seat) === side);
    return own.reduce((sum, seat) => sum + ownPoints([game], seat), 0) > scoreOf(game, side);
  });
  return tooMany ? "The players' own points come to more than their side's" : null;
}

function checkBoard(setup: Setup, position: Position, action: ActionOf<'board'>): string | null {
  const { points, coins, loserPoints = 0 } = action;
  if (!position.game.queen) return QUEEN_NEEDED;
  if ((points === undefined) === (coins === undefined)) {
    return "Give either the board's points or the loser's coins";
  }
  const board = typedBoard(setup, position, action);
  return (
    checkScores(points ?? 0, loserPoints) ??
    coinsSchema.safeParse(coins ?? 0).error?.issues[0]?.message ??
    checkOwnPoints(setup, board) ??
    checkSetTotals(setup, progressAt(setup, position, board).set)
  );
}

function checkWholeSet(setup: Setup, position: Position, scores: Scores): string | null {
  if (!rulesOf(setup).addsUp) return 'Only a points game takes a final score alone';
  if (!setIsUntouched(setup, position)) {
    return 'This set has a score already. Undo it to enter the final score alone';
  }
  return checkSetScore(setup, scores) ?? (position.game.queen ? null : QUEEN_NEEDED);
}

function checkRetirement(
  setup: Setup,
  position: Position,
  action: ActionOf<'retire'>,
): string | null {
  const game = gameGivenUp(position, action);
  const won =
    setup.sport === 'tt' ? gameIsWon(setup, game) : progressAt(setup, position, game).set.winner;
  return won ? 'At that score the game was over' : checkOwnPoints(setup, game);
}

function checkWritten(
  setup: Setup,
  position: Position,
  { games }: ActionOf<'written'>,
): string | null {
  if (position.last) return 'A result kept as written has no other entries';
  for (const { scoreA, scoreB, queen = 'none' } of games) {
    const problem = checkScores(scoreA, scoreB) ?? checkQueen(setup, queen);
    if (problem) return problem;
  }
  return null;
}

/** Why the rules of the game forbid this action now, or null if they allow it. */
export function checkRules(setup: Setup, position: Position, action: Action): string | null {
  if (action.type === 'undo') return position.last ? null : 'Nothing to undo';
  if (position.finished) return 'The match is over';
  if (position.abandoned) return 'The match was abandoned';
  if (!ACTIONS_BY_MODE[setup.mode].includes(action.type)) {
    return `A match in ${setup.mode} mode has no "${action.type}" event`;
  }
  const { game } = position;
  if (game.winner && action.type !== 'queen' && action.type !== 'abandon') return QUEEN_NEEDED;

  switch (action.type) {
    case 'point':
      return checkPoint(setup, game, action);
    case 'serve':
      return checkServe(setup, action);
    case 'final':
      return (
        checkScores(action.scoreA, action.scoreB) ??
        (setup.sport === 'tt'
          ? checkQuickGame(setup, action)
          : checkWholeSet(setup, position, action))
      );
    case 'queen':
      return checkQueen(setup, action.by);
    case 'board':
      return checkBoard(setup, position, action);
    case 'end':
      return game.queen ? null : QUEEN_NEEDED;
    case 'time':
      if (!rulesOf(setup).addsUp) return 'Only a points game can end on time';
      return position.timeUp ? 'Time is up already' : null;
    case 'retire':
      return checkRetirement(setup, position, action);
    case 'written':
      return checkWritten(setup, position, action);
    case 'abandon':
      return null;
  }
}

/**
 * Why this action cannot be recorded now, in words for the scorer, or null if it can. The limit on
 * boards is no rule of the game, so a stored log that is past it still replays whole.
 */
export function checkAction(setup: Setup, position: Position, action: Action): string | null {
  const pastLimit =
    gameNumber(position) > BOARDS_PER_MATCH && SCORING_ACTIONS.includes(action.type);
  return (
    checkRules(setup, position, action) ??
    (pastLimit ? `A match holds ${BOARDS_PER_MATCH} boards at most` : null)
  );
}
