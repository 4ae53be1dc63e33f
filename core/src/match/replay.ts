import { answerQueen, pocketPoint, saveBoard } from './carrom';
import { checkAction } from './checkAction';
import type { MatchAction } from './events';
import { correctServe, firstPair } from './serve';
import type { Setup } from './setup';
import { NEW_GAME, type MatchState } from './state';
import { saveQuickGame, scoreRally } from './tableTennis';

export function startState(setup: Setup): MatchState {
  const opening = firstPair(setup);
  return {
    games: [NEW_GAME],
    ...opening,
    opening,
    endsChanged: false,
    deuce: false,
    winner: null,
    finished: false,
    abandoned: false,
    last: null,
  };
}

function play(
  setup: Setup,
  state: MatchState,
  action: Exclude<MatchAction, { type: 'undo' }>,
): MatchState {
  switch (action.type) {
    case 'point':
      return setup.sport === 'tt'
        ? scoreRally(setup, state, action.side)
        : pocketPoint(setup, state, action.side, action.seat);
    case 'serve':
      return correctServe(setup, state, action.server, action.receiver);
    case 'final':
      return saveQuickGame(setup, state, action.scoreA, action.scoreB);
    case 'queen':
      return answerQueen(state, action.by);
    case 'board':
      return saveBoard(setup, state, action.winner, action.points);
    case 'end':
      return saveBoard(setup, state, action.winner);
    case 'abandon':
      return { ...state, abandoned: true };
  }
}

/** The state after one more action, at a cost that the log's length does not affect. */
export function applyAction(setup: Setup, state: MatchState, action: MatchAction): MatchState {
  if (checkAction(setup, state, action) !== null) return state;
  if (action.type === 'undo') return state.last?.before ?? state;
  return { ...play(setup, state, action), last: { action, before: state } };
}

/** What a log leaves standing. An event that the rules forbid changes nothing. */
export function replay(setup: Setup, events: readonly MatchAction[]): MatchState {
  return events.reduce((state, event) => applyAction(setup, state, event), startState(setup));
}

export interface Step {
  action: MatchAction;
  before: MatchState;
  after: MatchState;
}

/** The actions that no undo took back, oldest first. */
export function standingSteps(state: MatchState): Step[] {
  const steps: Step[] = [];
  for (let after = state; after.last; after = after.last.before) {
    steps.push({ ...after.last, after });
  }
  return steps.reverse();
}
