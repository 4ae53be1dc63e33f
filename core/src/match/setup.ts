import { z } from 'zod';

import { SEATS, seatsFor, sideOf } from './seats';

export const SPORTS = ['tt', 'carrom'] as const;
export const TABLE_TENNIS_FORMATS = ['tt10', 'tt11', 'tt20', 'tt21'] as const;
export const CARROM_FORMATS = ['bo1', 'bo3', 'bo5', 'bo7', 'pts29'] as const;
export const CARROM_VARIANTS = ['standard', 'flower', 'tower'] as const;
export const BEST_OF = [1, 3, 5, 7] as const;

const FORMATS_BY_SPORT = { tt: TABLE_TENNIS_FORMATS, carrom: CARROM_FORMATS } as const;
export const MODES_BY_SPORT = { tt: ['player', 'quick'], carrom: ['simple', 'advance'] } as const;

export const sportSchema = z.enum(SPORTS);
export const seatSchema = z.enum(SEATS);
export const sideSchema = z.enum(['A', 'B']);

const setupFields = z.object({
  sport: sportSchema,
  format: z.enum([...TABLE_TENNIS_FORMATS, ...CARROM_FORMATS]),
  mode: z.enum([...MODES_BY_SPORT.tt, ...MODES_BY_SPORT.carrom]),
  teamSize: z.literal([1, 2]),
  bestOf: z.literal(BEST_OF).optional(),
  firstServer: seatSchema.optional(),
  firstReceiver: seatSchema.optional(),
  carromVariant: z.enum(CARROM_VARIANTS).optional(),
});

export type Setup = z.infer<typeof setupFields>;
export type Sport = Setup['sport'];
export type Format = Setup['format'];
export type Mode = Setup['mode'];
export type CarromVariant = (typeof CARROM_VARIANTS)[number];

function setupProblem(setup: Setup): string | null {
  const { sport, firstServer = 'A1', firstReceiver } = setup;
  const seats = seatsFor(setup.teamSize);
  if (!FORMATS_BY_SPORT[sport].some((format) => format === setup.format)) {
    return 'That format belongs to the other sport';
  }
  if (!MODES_BY_SPORT[sport].some((mode) => mode === setup.mode)) {
    return 'That mode belongs to the other sport';
  }
  if (sport === 'carrom' && (setup.bestOf ?? 1) !== 1) {
    return 'In carrom the format sets the number of games';
  }
  if (sport === 'tt' && (setup.carromVariant ?? 'standard') !== 'standard') {
    return 'Flower and Tower are carrom games';
  }
  if (!seats.includes(firstServer) || (firstReceiver && !seats.includes(firstReceiver))) {
    return 'Singles has only the seats A1 and B1';
  }
  if (firstReceiver && sideOf(firstReceiver) === sideOf(firstServer)) {
    return 'The server and the receiver must be on opposite sides';
  }
  return null;
}

export const setupSchema = setupFields.superRefine((setup, context) => {
  const problem = setupProblem(setup);
  if (problem) context.addIssue(problem);
});
