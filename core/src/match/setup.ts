import { z } from 'zod';

import { rulesOf } from './rules';
import { SEATS, seatsFor, sideOf } from './seats';

export const SPORTS = ['tt', 'carrom'] as const;
export const TABLE_TENNIS_FORMATS = ['tt10', 'tt11', 'tt20', 'tt21'] as const;
export const CARROM_FORMATS = ['bo1', 'bo3', 'bo5', 'bo7', 'pts29', 'points'] as const;
export const CARROM_VARIANTS = ['standard', 'flower', 'tower'] as const;
export const BEST_OF = [1, 3, 5, 7] as const;

const FORMATS_BY_SPORT = { tt: TABLE_TENNIS_FORMATS, carrom: CARROM_FORMATS } as const;
export const MODES_BY_SPORT = { tt: ['player', 'quick'], carrom: ['simple', 'advance'] } as const;

export const sportSchema = z.enum(SPORTS);
export const seatSchema = z.enum(SEATS);
export const sideSchema = z.enum(['A', 'B']);

function wholeNumber(noun: string, min: number, max: number): z.ZodOptional<z.ZodInt> {
  const range = `${noun} is a whole number from ${min} to ${max}`;
  return z.int(range).min(min, range).max(max, range).optional();
}

export const HOUSE_RULE_SCHEMAS = {
  target: wholeNumber('The target', 5, 99),
  boardLimit: wholeNumber('The limit on boards', 1, 99),
  minutes: wholeNumber('The limit on minutes', 1, 240),
  queenPoints: wholeNumber("The queen's value", 0, 99),
  queenUpTo: wholeNumber("The queen's cut-off", 0, 999),
};
export type HouseRule = keyof typeof HOUSE_RULE_SCHEMAS;

const HEAD_START_NEEDED = 'A head start is a whole number of points, from 1';

/** Strict, since a field that was dropped unread would replay the match by other rules. */
const setupFields = z.strictObject({
  sport: sportSchema,
  format: z.enum([...TABLE_TENNIS_FORMATS, ...CARROM_FORMATS]),
  mode: z.enum([...MODES_BY_SPORT.tt, ...MODES_BY_SPORT.carrom]),
  teamSize: z.literal([1, 2]),
  bestOf: z.literal(BEST_OF).optional(),
  firstServer: seatSchema.optional().describe('In carrom, who breaks first.'),
  firstReceiver: seatSchema.optional(),
  carromVariant: z.enum(CARROM_VARIANTS).optional(),
  ...HOUSE_RULE_SCHEMAS,
  headStart: z
    .strictObject({ side: sideSchema, points: z.int(HEAD_START_NEEDED).min(1, HEAD_START_NEEDED) })
    .optional(),
});

export type Setup = z.infer<typeof setupFields>;
export type Sport = Setup['sport'];
export type Format = Setup['format'];
export type Mode = Setup['mode'];
export type CarromVariant = (typeof CARROM_VARIANTS)[number];

/** Two short of the target, so that no game begins at game point. */
export function largestHeadStart(setup: Setup): number {
  return (rulesOf(setup).target ?? 0) - 2;
}

/** Whether the format leaves the target and the limits to the setup. */
export function hasOwnTarget({ format }: Setup): boolean {
  const { addsUp, target } = rulesOf({ format });
  return addsUp && target === null;
}

function tableTennisProblem(setup: Setup): string | null {
  if ((setup.carromVariant ?? 'standard') !== 'standard')
    return 'Flower and Tower are carrom games';
  if (setup.queenPoints !== undefined) return '"queenPoints" belongs to carrom';
  return setup.headStart && setup.headStart.points > largestHeadStart(setup)
    ? `A head start is ${largestHeadStart(setup)} points at most`
    : null;
}

function carromProblem(setup: Setup): string | null {
  const { bestOf = 1 } = setup;
  if (setup.headStart) return '"headStart" belongs to table tennis';
  if (!hasOwnTarget(setup)) {
    return bestOf === 1 ? null : 'In carrom the format sets the number of games';
  }
  if (setup.target === undefined) return 'A points game needs its "target"';
  return bestOf > 3 ? 'A points game is one set, or best of 3' : null;
}

function setupProblem(setup: Setup): string | null {
  const { sport, firstServer = 'A1', firstReceiver } = setup;
  const seats = seatsFor(setup.teamSize);
  if (!FORMATS_BY_SPORT[sport].some((format) => format === setup.format)) {
    return 'That format belongs to the other sport';
  }
  if (!MODES_BY_SPORT[sport].some((mode) => mode === setup.mode)) {
    return 'That mode belongs to the other sport';
  }
  const limit = (['target', 'boardLimit', 'minutes'] as const).find((field) => setup[field]);
  if (limit && !hasOwnTarget(setup)) return `"${limit}" belongs to the format "points"`;
  if (setup.queenUpTo !== undefined && setup.queenPoints === undefined) {
    return '"queenUpTo" needs "queenPoints"';
  }
  if (!seats.includes(firstServer) || (firstReceiver && !seats.includes(firstReceiver))) {
    return 'Singles has only the seats A1 and B1';
  }
  if (firstReceiver && sideOf(firstReceiver) === sideOf(firstServer)) {
    return 'The server and the receiver must be on opposite sides';
  }
  return sport === 'tt' ? tableTennisProblem(setup) : carromProblem(setup);
}

export const setupSchema = setupFields.superRefine((setup, context) => {
  const problem = setupProblem(setup);
  if (problem) context.addIssue(problem);
});
