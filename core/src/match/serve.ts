import { bestOf, targetOf } from './formats';
import { otherSide, partnerOf, seatsFor, sideOf, type Seat, type Side } from './seats';
import type { Setup } from './setup';
import { scoreOf, type Game, type MatchState, type ServePair } from './state';

export function firstPair({ firstServer = 'A1', firstReceiver }: Setup): ServePair {
  return {
    server: firstServer,
    receiver: firstReceiver ?? `${otherSide(sideOf(firstServer))}1`,
  };
}

export function isDeuce(setup: Setup, game: Game): boolean {
  return Math.min(game.scoreA, game.scoreB) >= targetOf(setup.format) - 1;
}

/** The receiver serves next, to the last server's partner. */
function passServe(setup: Setup, { server, receiver }: ServePair): ServePair {
  return { server: receiver, receiver: partnerOf(server, setup.teamSize) };
}

/** Who serves to whom once a point has brought an unfinished game to this score. */
export function pairAfterPoint(setup: Setup, pair: ServePair, game: Game): ServePair {
  const servesPerTurn = targetOf(setup.format) < 20 ? 2 : 5;
  const turnIsOver = isDeuce(setup, game) || (game.scoreA + game.scoreB) % servesPerTurn === 0;
  return turnIsOver ? passServe(setup, pair) : { server: pair.server, receiver: pair.receiver };
}

/** The first receiver of a game opens the next, serving to the player who served to them. */
export function nextOpening({ server, receiver }: ServePair): ServePair {
  return { server: receiver, receiver: server };
}

/** In the last possible game, ends change when a side first reaches half the target. */
export function reachesHalfway(setup: Setup, gameNumber: number, game: Game, side: Side): boolean {
  const half = Math.floor(targetOf(setup.format) / 2);
  return (
    gameNumber > 1 &&
    gameNumber === bestOf(setup) &&
    scoreOf(game, side) === half &&
    scoreOf(game, otherSide(side)) < half
  );
}

export function checkServe(setup: Setup, server: Seat, receiver?: Seat): string | null {
  const seats = seatsFor(setup.teamSize);
  if (!seats.includes(server) || (receiver && !seats.includes(receiver))) {
    return 'Nobody is in that seat';
  }
  return receiver && sideOf(receiver) === sideOf(server)
    ? 'The server and the receiver must be on opposite sides'
    : null;
}

/**
 * Makes `server` the one due now. Without a named receiver the order of play is kept, and only
 * the place in it moves. The game's opening is corrected alike, since the next game follows it.
 */
export function correctServe(
  setup: Setup,
  state: MatchState,
  server: Seat,
  receiver?: Seat,
): MatchState {
  let due: ServePair = state;
  while (due.server !== server) due = passServe(setup, due);
  const corrected: ServePair = { server, receiver: receiver ?? due.receiver };

  const rightSeat = (seat: Seat): Seat => {
    const role = sideOf(seat) === sideOf(state.server) ? 'server' : 'receiver';
    return seat === state[role] ? corrected[role] : partnerOf(corrected[role], setup.teamSize);
  };
  const { opening } = state;
  return {
    ...state,
    ...corrected,
    opening: { server: rightSeat(opening.server), receiver: rightSeat(opening.receiver) },
  };
}
