import { rulesOf } from './rules';
import { seatsFor, sideOf, type Seat } from './seats';
import { firstPair } from './serve';
import { largestHeadStart, type Format, type HouseRule, type Setup, type Sport } from './setup';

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

/** "25 points · 8 boards", as the International Carrom Federation plays it. */
export const INTERNATIONAL_RULES = {
  format: 'points',
  target: 25,
  boardLimit: 8,
  queenPoints: 3,
  queenUpTo: 21,
} as const satisfies Partial<Setup>;

export function defaultSetup(sport: Sport): Setup {
  return DEFAULT_SETUPS[sport];
}

/** A setup without what belongs to one pairing: the head start, and who begins. */
export function usualGameOf({ headStart, firstServer, firstReceiver, ...game }: Setup): Setup {
  return game;
}

/** A carrom format comes without the last one's house rules. A head start shrinks to fit. */
export function withFormat(setup: Setup, format: Format): Setup {
  const { target, boardLimit, minutes, queenPoints, queenUpTo, bestOf, ...plain } = setup;
  if (format === INTERNATIONAL_RULES.format) return { ...plain, ...INTERNATIONAL_RULES };
  if (setup.sport === 'carrom') return { ...plain, format };
  const changed = { ...setup, format };
  if (!setup.headStart) return changed;
  const points = Math.min(setup.headStart.points, largestHeadStart(changed));
  return { ...changed, headStart: { ...setup.headStart, points } };
}

export type HouseRules = Pick<Setup, HouseRule | 'bestOf'>;

/** The house rules of a carrom setup. Where games won decide, it has no target. */
export function houseRulesOf(setup: Setup): HouseRules {
  const { boardLimit, minutes, bestOf, queenPoints, queenUpTo } = setup;
  const target = rulesOf(setup).target ?? undefined;
  return { target, boardLimit, minutes, bestOf, queenPoints, queenUpTo };
}

/** A format that the rules leave as it is, but for the queen, stays. Any other is a points game. */
export function withHouseRules(setup: Setup, rules: HouseRules): Setup {
  const { target, boardLimit, minutes, queenPoints, queenUpTo, bestOf, ...plain } = setup;
  const limited = rules.boardLimit || rules.minutes || (rules.bestOf ?? 1) > 1;
  const stays = !limited && (rules.target ?? null) === rulesOf(plain).target;
  const changed = stays
    ? { queenPoints: rules.queenPoints, queenUpTo: rules.queenUpTo }
    : { ...rules, format: INTERNATIONAL_RULES.format };
  const given = Object.entries(changed).filter(([, value]) => value !== undefined);
  return { ...plain, ...Object.fromEntries(given) };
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
  if (teamSize === 2) return { ...setup, teamSize };
  const { firstReceiver, ...rest } = setup;
  return { ...rest, teamSize, firstServer: `${sideOf(firstPair(setup).server)}1` };
}

/** Draws who serves or breaks first. `random` is as `Math.random`. */
export function tossForServe(setup: Setup, random: () => number): Setup {
  const seats = seatsFor(setup.teamSize);
  return withFirstServer(setup, seats[Math.floor(random() * seats.length)] ?? 'A1');
}
