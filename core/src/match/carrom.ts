import { breakAfter } from './breaks';
import type { ActionOf, Queen } from './events';
import { addPoints, leaderOf, NEW_GAME, scoreOf, type Game, type Scores } from './game';
import { rulesOf } from './rules';
import { otherSide, sideOf, type Seat, type Side } from './seats';
import type { Setup } from './setup';
import { closeGame, gameHasBegun, progressAt, type Position } from './state';

/** What the queen adds to the board in play, if `winner` takes it. */
export function queenBonus(
  setup: Setup,
  position: Position,
  winner: Side,
  queen: Queen | null = position.game.queen,
): number {
  const value = rulesOf(setup).queen;
  if (!value || !queen || queen === 'none' || sideOf(queen) !== winner) return 0;
  const before = scoreOf(progressAt(setup, position, NEW_GAME).set, winner);
  return before <= (value.upTo ?? Infinity) ? value.points : 0;
}

/** Saves a decided board and passes the break on. */
function closeBoard(setup: Setup, position: Position, decided: Game): Position {
  const lastOfSet = position.timeUp && leaderOf(progressAt(setup, position, decided).set);
  const closed = closeGame(setup, position, lastOfSet ? { ...decided, timeUp: true } : decided);
  const progress = closed.saved?.progress;
  if (closed.finished) return closed;
  if (!progress?.set.winner) return { ...closed, ...breakAfter(setup, position.server, 1) };
  // The player after the first breaker opens the second set, and the first breaker the third.
  const places = progress.earlierSets.length % 2 === 0 ? 1 : -1;
  const opening = breakAfter(setup, position.opening.server, places);
  return { ...closed, ...opening, opening, timeUp: false };
}

/** In singles a point needs no seat to have its player. */
export function pocketedBy(setup: Setup, { side, seat }: ActionOf<'point'>): Seat | null {
  return seat ?? (setup.teamSize === 1 ? `${side}1` : null);
}

/** Advance mode. Reaching the target decides the board at once, which then waits for its queen. */
export function pocketPoints(
  setup: Setup,
  position: Position,
  action: ActionOf<'point'>,
): Position {
  const game = addPoints(position.game, action.side, action.count ?? 1, pocketedBy(setup, action));
  const { set, winner } = progressAt(setup, position, game);
  if (!set.winner) return { ...position, game };
  const decided = { ...game, winner: action.side };
  return game.queen ? closeBoard(setup, position, decided) : { ...position, game: decided, winner };
}

export function answerQueen(setup: Setup, position: Position, queen: Queen): Position {
  const game = { ...position.game, queen };
  return game.winner ? closeBoard(setup, position, game) : { ...position, game };
}

/** In Advance mode the queen's value goes to the player who covered it, as the board ends. */
export function queenPoints(
  setup: Setup,
  position: Position,
  winner: Side,
): ActionOf<'point'> | null {
  const seat = position.game.queen;
  const count = queenBonus(setup, position, winner);
  return seat && seat !== 'none' && count > 0 ? { type: 'point', side: winner, seat, count } : null;
}

export function endBoard(setup: Setup, position: Position, winner: Side): Position {
  const queen = queenPoints(setup, position, winner);
  const game = addPoints(position.game, winner, queen?.count ?? 0, queen?.seat);
  return closeBoard(setup, position, { ...game, winner });
}

export function typedBoard(setup: Setup, position: Position, action: ActionOf<'board'>): Game {
  const { winner, coins, loserPoints = 0, seatPoints = {} } = action;
  const points = action.points ?? (coins ?? 0) + queenBonus(setup, position, winner);
  const scored = addPoints(
    addPoints(position.game, winner, points),
    otherSide(winner),
    loserPoints,
  );
  return { ...scored, winner, seatPoints, ...(coins !== undefined && { coins }) };
}

export function saveBoard(setup: Setup, position: Position, action: ActionOf<'board'>): Position {
  return closeBoard(setup, position, typedBoard(setup, position, action));
}

export function saveWholeSet(setup: Setup, position: Position, scores: Scores): Position {
  const { scoreA, scoreB } = scores;
  const winner = leaderOf(scores);
  return closeBoard(setup, position, { ...position.game, scoreA, scoreB, winner, wholeSet: true });
}

/** The set ends with the last board saved, unless the sides are level or another is in play. */
export function callTime(setup: Setup, position: Position, afterBoard = false): Position {
  const { saved, game } = position;
  const called = { ...position, timeUp: true };
  const level = leaderOf(progressAt(setup, position).set) === null;
  if (!saved || level || afterBoard || gameHasBegun(setup, game)) return called;
  const reopened = { ...called, ...breakAfter(setup, position.server, -1), saved: saved.previous };
  return closeBoard(setup, reopened, saved.game);
}

/** Whether nothing of the set in play is scored yet, so that its final score can stand alone. */
export function setIsUntouched(setup: Setup, position: Position): boolean {
  const { boardsInSet, set } = progressAt(setup, position);
  return boardsInSet === 1 && set.scoreA + set.scoreB === 0;
}

/** Why these cannot be a set's totals, or null if they can. */
export function checkSetTotals(setup: Setup, { scoreA, scoreB }: Scores): string | null {
  const { target } = rulesOf(setup);
  return Math.min(scoreA, scoreB) >= (target ?? Infinity)
    ? `Only one side can reach ${target}`
    : null;
}

/** Why this cannot be the final score of a set, or null if it can. */
export function checkSetScore(setup: Setup, scores: Scores): string | null {
  return leaderOf(scores) === null
    ? 'A level score has no winner: an extra board decides'
    : checkSetTotals(setup, scores);
}

/** Whether a set was won under its target, as at a limit on boards or time. */
export function endedEarly(setup: Setup, scores: Scores): boolean {
  const winner = leaderOf(scores);
  return winner !== null && scoreOf(scores, winner) < (rulesOf(setup).target ?? 0);
}
