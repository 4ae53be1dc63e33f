import { answerQueen, callTime, endBoard, pocketPoints, saveBoard, saveWholeSet } from './carrom';
import { checkAction, checkRules } from './checkAction';
import { keepAsWritten, retire } from './endings';
import type { Action } from './events';
import { setsSoFar } from './progress';
import { rulesOf } from './rules';
import { correctServe, firstPair } from './serve';
import type { Setup } from './setup';
import { newGame, progressAt, type MatchState, type Position } from './state';
import { saveQuickGame, scoreRally } from './tableTennis';

function startPosition(setup: Setup): Position {
  const opening = firstPair(setup);
  return {
    game: newGame(setup),
    saved: null,
    ...opening,
    opening,
    endsChanged: false,
    deuce: false,
    timeUp: false,
    winner: null,
    finished: false,
    abandoned: false,
    last: null,
  };
}

function play(
  setup: Setup,
  position: Position,
  action: Exclude<Action, { type: 'undo' }>,
): Position {
  const tableTennis = setup.sport === 'tt';
  switch (action.type) {
    case 'point':
      return tableTennis
        ? scoreRally(setup, position, action.side)
        : pocketPoints(setup, position, action);
    case 'serve':
      return correctServe(setup, position, action);
    case 'final':
      return (tableTennis ? saveQuickGame : saveWholeSet)(setup, position, action);
    case 'queen':
      return answerQueen(setup, position, action.by);
    case 'board':
      return saveBoard(setup, position, action);
    case 'end':
      return endBoard(setup, position, action.winner);
    case 'time':
      return callTime(setup, position, action.afterBoard);
    case 'retire':
      return retire(setup, position, action);
    case 'written':
      return keepAsWritten(setup, position, action);
    case 'abandon':
      return { ...position, abandoned: true };
  }
}

function afterAllowed(setup: Setup, before: Position, action: Action): Position {
  if (action.type === 'undo') return before.last?.before ?? before;
  return { ...play(setup, before, action), last: { action, before } };
}

function nextPosition(setup: Setup, before: Position, action: Action): Position {
  return checkRules(setup, before, action) === null ? afterAllowed(setup, before, action) : before;
}

function stateAt(setup: Setup, position: Position): MatchState {
  const games = [position.game];
  for (let { saved } = position; saved; saved = saved.previous) games.push(saved.game);
  const sets = setsSoFar(rulesOf(setup), progressAt(setup, position));
  // A spread that comes first is several times slower.
  return { games: games.reverse(), sets, ...position };
}

export function startState(setup: Setup): MatchState {
  return stateAt(setup, startPosition(setup));
}

/** The state after one more action. The lists are left out of what it keeps for Undo. */
export function applyAction(setup: Setup, state: MatchState, action: Action): MatchState {
  const { games, sets, ...before } = state;
  const after = nextPosition(setup, before, action);
  return after === before ? state : stateAt(setup, after);
}

/** What a log leaves standing, in linear time. An event that the rules forbid changes nothing. */
export function replay(setup: Setup, events: readonly Action[]): MatchState {
  const end = events.reduce(
    (position, event) => nextPosition(setup, position, event),
    startPosition(setup),
  );
  return stateAt(setup, end);
}

/** Where these actions lead from the start, or why the first that cannot be recorded is refused. */
export function playChecked(setup: Setup, actions: readonly Action[]): Position | string {
  let position = startPosition(setup);
  for (const action of actions) {
    const problem = checkAction(setup, position, action);
    if (problem) return problem;
    position = afterAllowed(setup, position, action);
  }
  return position;
}

export interface Step {
  action: Action;
  before: Position;
  after: Position;
}

/** The actions that no undo took back, oldest first. */
export function standingSteps(position: Position): Step[] {
  const steps: Step[] = [];
  for (let after = position; after.last; after = after.last.before) {
    steps.push({ ...after.last, after });
  }
  return steps.reverse();
}
