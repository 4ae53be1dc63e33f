import { seatsFor, sideOf, type Seat } from './seats';
import { firstPair } from './serve';
import type { Setup, Sport } from './setup';

const DEFAULT_SETUPS: Record<Sport, Setup> = {
  tt: { sport: 'tt', format: 'tt10', mode: 'player', teamSize: 1, bestOf: 1, firstServer: 'A1' },
  carrom: {
    sport: 'carrom',
    format: 'bo1',
    mode: 'simple',
    teamSize: 1,
    carromVariant: 'standard',
  },
};

export function defaultSetup(sport: Sport): Setup {
  return DEFAULT_SETUPS[sport];
}

/** The chosen receiver is kept while they are still on the other side. */
export function withFirstServer(setup: Setup, firstServer: Seat): Setup {
  const { firstReceiver, ...rest } = setup;
  return firstReceiver && sideOf(firstReceiver) !== sideOf(firstServer)
    ? { ...rest, firstServer, firstReceiver }
    : { ...rest, firstServer };
}

/** Going to singles, the serve stays with its side though that player's seat may be gone. */
export function withTeamSize(setup: Setup, teamSize: 1 | 2): Setup {
  if (teamSize === 2 || setup.sport !== 'tt') return { ...setup, teamSize };
  const { firstReceiver, ...rest } = setup;
  return { ...rest, teamSize, firstServer: `${sideOf(firstPair(setup).server)}1` };
}

/** Draws the first server. `random` is as `Math.random`. */
export function tossForServe(setup: Setup, random: () => number): Setup {
  const seats = seatsFor(setup.teamSize);
  return withFirstServer(setup, seats[Math.floor(random() * seats.length)] ?? 'A1');
}
