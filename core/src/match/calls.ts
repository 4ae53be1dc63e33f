import { boardScore, endsJustChanged, STAKE_LABELS, winnerLabel, wonJustNow } from './commentary';
import { scoreOf } from './game';
import { nameAt, sideName, type Players } from './labels';
import { endingOf, headlineScore } from './outcome';
import { stakes } from './score';
import { otherSide, sideOf, SIDES, type Side } from './seats';
import type { Setup } from './setup';
import type { MatchState } from './state';

type Call = string | false | null | undefined;

function sentences(calls: readonly Call[]): string {
  return `${calls.filter(Boolean).join('. ')}.`;
}

function callWinner(setup: Setup, players: Players, state: MatchState, winner: Side): string {
  const loser = otherSide(winner);
  const wins = winnerLabel(setup, players, winner);
  const ending = endingOf(state.games);
  if (ending === 'walkover') return `${wins} by walkover.`;
  if (ending === 'retired') return `${sideName(players, loser)} retired. ${wins}.`;
  const score = headlineScore(setup, state.games);
  const won = `${wins}, ${score[winner]} to ${score[loser]}.`;
  return state.finished ? won : `${won} Who covered the queen?`;
}

function callWonJustNow(setup: Setup, players: Players, state: MatchState): Call {
  const won = wonJustNow(setup, state);
  if (!won) return null;
  const score = `${scoreOf(won, won.winner)} to ${scoreOf(won, otherSide(won.winner))}`;
  return `${won.noun} to ${sideName(players, won.winner)}, ${score}`;
}

function callNamedScore(setup: Setup, players: Players, state: MatchState): string {
  const score = boardScore(setup, state);
  return SIDES.map((side) => `${sideName(players, side)} ${score[side]}`).join(', ');
}

function callServerFirst({ game, server }: MatchState): string {
  const serving = scoreOf(game, sideOf(server));
  const receiving = scoreOf(game, otherSide(sideOf(server)));
  return serving === receiving ? `${serving} all` : `${serving}, ${receiving}`;
}

function callWhatIsNext(setup: Setup, players: Players, state: MatchState): Call[] {
  const atStake = stakes(setup, state);
  return [
    ...SIDES.map((side) => {
      const stake = atStake[side];
      return stake && `${STAKE_LABELS[stake]}, ${sideName(players, side)}`;
    }),
    setup.mode === 'player' && endsJustChanged(state) && 'Change ends',
    state.timeUp && 'Last board',
  ];
}

function callServe(setup: Setup, players: Players, state: MatchState): Call {
  if (setup.mode === 'quick' || state.abandoned) return null;
  const name = nameAt(players, state.server);
  if (setup.sport === 'carrom') return `${name} to break`;
  return `${name} to serve${setup.teamSize === 1 ? '' : ` to ${nameAt(players, state.receiver)}`}`;
}

function callQueen(players: Players, { game: { queen } }: MatchState): Call {
  return queen && (queen === 'none' ? 'Queen not covered' : `Queen to ${nameAt(players, queen)}`);
}

/** The whole state of play, for a screen reader. */
export function callScore(setup: Setup, players: Players, state: MatchState): string {
  if (state.winner) return callWinner(setup, players, state, state.winner);
  return sentences([
    state.abandoned && 'Abandoned',
    callWonJustNow(setup, players, state),
    callNamedScore(setup, players, state),
    state.deuce && 'Deuce',
    ...callWhatIsNext(setup, players, state),
    callQueen(players, state),
    callServe(setup, players, state),
  ]);
}

/** What an umpire says after the last action: the server's score first, and only what is new. */
export function umpireCall(setup: Setup, players: Players, state: MatchState): string {
  if (state.winner || state.abandoned) return callScore(setup, players, state);
  const { game, last } = state;
  const wonNow = callWonJustNow(setup, players, state);
  const servePassed =
    last?.before.server !== state.server || last.before.receiver !== state.receiver;
  return sentences([
    wonNow,
    setup.mode === 'player' ? callServerFirst(state) : callNamedScore(setup, players, state),
    state.deuce && game.scoreA === game.scoreB && 'Deuce',
    ...callWhatIsNext(setup, players, state),
    setup.mode === 'advance' && last?.action.type === 'queen' && callQueen(players, state),
    (servePassed || wonNow || setup.mode === 'simple') && callServe(setup, players, state),
  ]);
}
