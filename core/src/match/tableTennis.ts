import { addPoints, leaderOf, NEW_GAME, scoreOf, type Game, type Scores } from './game';
import { rulesOf } from './rules';
import { partnerOf, SIDES, type Side } from './seats';
import { isDeuce, nextOpening, pairAfterPoint, reachesHalfway } from './serve';
import type { Format, Setup } from './setup';
import { closeGame, gameNumber, type Position } from './state';

/** Why `a`–`b` cannot be the final score of a table tennis game, or null if it can. */
export function checkFinalScore(format: Format, a: number, b: number): string | null {
  if (![a, b].every((score) => Number.isInteger(score) && score >= 0)) {
    return 'Scores are whole numbers, from 0';
  }
  const target = rulesOf({ format }).target ?? 0;
  const high = Math.max(a, b);
  const margin = Math.abs(a - b);
  if (margin < 2) return 'Win by two';
  if (high < target) return `The winner needs at least ${target} points`;
  if (high > target && margin > 2) return `Past ${target}, a game ends at a lead of exactly two`;
  return null;
}

export function checkQuickGame(setup: Setup, scores: Scores): string | null {
  const { headStart } = rulesOf(setup);
  const short = SIDES.find((side) => scoreOf(scores, side) < headStart[side]);
  return (
    checkFinalScore(setup.format, scores.scoreA, scores.scoreB) ??
    (short ? `Count the head start of ${headStart[short]} in the score` : null)
  );
}

export function gameIsWon(setup: Setup, { scoreA, scoreB }: Scores): boolean {
  return Math.max(scoreA, scoreB) >= (rulesOf(setup).target ?? 0) && Math.abs(scoreA - scoreB) >= 2;
}

function endGame(setup: Setup, position: Position, game: Game): Position {
  const closed = closeGame(setup, position, { ...game, winner: leaderOf(game) });
  if (closed.finished) return closed;
  const opening = nextOpening(position.opening);
  return { ...closed, ...opening, opening, endsChanged: !position.endsChanged };
}

export function scoreRally(setup: Setup, position: Position, side: Side): Position {
  const game = addPoints(position.game, side, 1);
  if (gameIsWon(setup, game)) return endGame(setup, position, game);
  const { server, receiver } = pairAfterPoint(setup, position, game);
  const halfway = reachesHalfway(setup, gameNumber(position), game, side);
  return {
    ...position,
    game,
    server,
    receiver: halfway ? partnerOf(receiver, setup.teamSize) : receiver,
    endsChanged: position.endsChanged !== halfway,
    deuce: isDeuce(setup, game),
  };
}

export function saveQuickGame(
  setup: Setup,
  position: Position,
  { scoreA, scoreB }: Scores,
): Position {
  return endGame(setup, position, { ...NEW_GAME, scoreA, scoreB });
}
