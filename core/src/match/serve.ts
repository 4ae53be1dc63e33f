import { breakAfter, breakCorrection } from './breaks';
import type { ActionOf } from './events';
import { scoreOf, type Game } from './game';
import { rulesOf } from './rules';
import { otherSide, partnerOf, seatsFor, sideOf, type Seat, type Side } from './seats';
import type { Setup } from './setup';
import type { Position, ServePair } from './state';

export function firstPair(setup: Setup): ServePair {
  const { firstServer = 'A1', firstReceiver } = setup;
  if (setup.sport === 'carrom') return breakAfter(setup, firstServer, 0);
  return {
    server: firstServer,
    receiver: firstReceiver ?? `${otherSide(sideOf(firstServer))}1`,
  };
}

export function isDeuce(setup: Setup, game: Game): boolean {
  return Math.min(game.scoreA, game.scoreB) >= (rulesOf(setup).target ?? Infinity) - 1;
}

/** The receiver serves next, to the last server's partner. */
function passServe(setup: Setup, { server, receiver }: ServePair): ServePair {
  return { server: receiver, receiver: partnerOf(server, setup.teamSize) };
}

/** Who serves to whom once a point has brought an unfinished game to this score. */
export function pairAfterPoint(setup: Setup, pair: ServePair, game: Game): ServePair {
  const servesPerTurn = rulesOf(setup).servesPerTurn ?? 1;
  const turnIsOver = isDeuce(setup, game) || (game.scoreA + game.scoreB) % servesPerTurn === 0;
  return turnIsOver ? passServe(setup, pair) : { server: pair.server, receiver: pair.receiver };
}

/** The first receiver of a game opens the next, serving to the player who served to them. */
export function nextOpening({ server, receiver }: ServePair): ServePair {
  return { server: receiver, receiver: server };
}

/** In the last possible game, ends change when a side first reaches half the target. */
export function reachesHalfway(setup: Setup, gameNumber: number, game: Game, side: Side): boolean {
  const { target, bestOf } = rulesOf(setup);
  const half = Math.floor((target ?? 0) / 2);
  return (
    gameNumber > 1 &&
    gameNumber === bestOf &&
    scoreOf(game, side) === half &&
    scoreOf(game, otherSide(side)) < half
  );
}

export function checkServe(setup: Setup, { server, receiver }: ActionOf<'serve'>): string | null {
  const seats = seatsFor(setup.teamSize);
  if (!seats.includes(server) || (receiver && !seats.includes(receiver))) {
    return 'Nobody is in that seat';
  }
  return receiver && sideOf(receiver) === sideOf(server)
    ? 'The server and the receiver must be on opposite sides'
    : null;
}

/**
 * Who really stands for whom, by a correction of the serve or the break. Without a named receiver
 * the order of play is kept, and only the place in it moves.
 */
export function serveCorrection(
  setup: Setup,
  position: Position,
  { server, receiver }: ActionOf<'serve'>,
): (seat: Seat) => Seat {
  if (setup.sport === 'carrom') return breakCorrection(setup, position, server);
  let due: ServePair = position;
  while (due.server !== server) due = passServe(setup, due);
  const corrected: ServePair = { server, receiver: receiver ?? due.receiver };
  return (seat) => {
    const role = sideOf(seat) === sideOf(position.server) ? 'server' : 'receiver';
    return seat === position[role] ? corrected[role] : partnerOf(corrected[role], setup.teamSize);
  };
}

/** The opening is corrected too, since the next game or set follows from it. */
export function correctServe(
  setup: Setup,
  position: Position,
  action: ActionOf<'serve'>,
): Position {
  const rightSeat = serveCorrection(setup, position, action);
  const rightPair = ({ server, receiver }: ServePair): ServePair => ({
    server: rightSeat(server),
    receiver: rightSeat(receiver),
  });
  return { ...position, ...rightPair(position), opening: rightPair(position.opening) };
}
