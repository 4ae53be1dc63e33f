import type { Side } from './seats';
import type { Format, Setup } from './setup';

/** How a match is won. Everything that differs between formats is here. */
export interface Rules {
  /** A carrom points game: boards add up to a set, and sets win the match. Otherwise games do. */
  addsUp: boolean;
  /** The most games, or sets, that the match can have. */
  bestOf: number;
  /** The points that win a table tennis game or a set. Null where points decide nothing. */
  target: number | null;
  /** A set's total past the target is written as the target. */
  capsTotal: boolean;
  boardLimit: number | null;
  minutes: number | null;
  /** What the queen adds, and the highest total at which a side still gets it. */
  queen: { points: number; upTo: number | null } | null;
  /** Null in carrom, where the break passes with each board. */
  servesPerTurn: number | null;
  /** The score at which every game begins. */
  headStart: Record<Side, number>;
}

type FormatRules = Partial<Omit<Rules, 'queen' | 'headStart'>>;

const FORMATS: Record<Format, FormatRules> = {
  tt10: { target: 10, servesPerTurn: 2 },
  tt11: { target: 11, servesPerTurn: 2 },
  tt20: { target: 20, servesPerTurn: 5 },
  tt21: { target: 21, servesPerTurn: 5 },
  bo1: { bestOf: 1 },
  bo3: { bestOf: 3 },
  bo5: { bestOf: 5 },
  bo7: { bestOf: 7 },
  pts29: { addsUp: true, bestOf: 1, target: 29 },
  points: { addsUp: true, capsTotal: true },
};

const LEVEL: Rules['headStart'] = { A: 0, B: 0 };

export function rulesOf(setup: Omit<Setup, 'sport' | 'mode' | 'teamSize'>): Rules {
  const fixed = FORMATS[setup.format];
  const { queenPoints, queenUpTo, headStart } = setup;
  return {
    addsUp: fixed.addsUp ?? false,
    bestOf: fixed.bestOf ?? setup.bestOf ?? 1,
    target: fixed.target ?? setup.target ?? null,
    capsTotal: fixed.capsTotal ?? false,
    boardLimit: setup.boardLimit ?? null,
    minutes: setup.minutes ?? null,
    queen: queenPoints === undefined ? null : { points: queenPoints, upTo: queenUpTo ?? null },
    servesPerTurn: fixed.servesPerTurn ?? null,
    headStart: headStart ? { ...LEVEL, [headStart.side]: headStart.points } : LEVEL,
  };
}

/** Whether two matches are won by the same rules, however they are scored and whoever starts. */
export function sameGame(first: Setup, second: Setup): boolean {
  const key = ({ headStart, ...setup }: Setup): string =>
    JSON.stringify([setup.sport, setup.teamSize, rulesOf(setup)]);
  return key(first) === key(second);
}

export function isPointByPoint(setup: Setup): boolean {
  return setup.mode === 'player' || setup.mode === 'advance';
}

/** The same match with results typed in, as a correction gives them: Quick or Simple mode. */
export function entrySetup(setup: Setup): Setup {
  return { ...setup, mode: setup.sport === 'tt' ? 'quick' : 'simple' };
}
