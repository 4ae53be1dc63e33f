import { z } from 'zod';

import { timeSchema } from '../api/fields';
import { LIMITS } from '../limits';
import { seatSchema, sideSchema } from './setup';

const SCORE_RANGE = `Enter a whole number from 0 to ${LIMITS.score}`;
export const scoreSchema = z.int(SCORE_RANGE).min(0, SCORE_RANGE).max(LIMITS.score, SCORE_RANGE);

export const queenSchema = z.union([seatSchema, z.literal('none')]);
export type Queen = z.infer<typeof queenSchema>;

const stamp = z.object({ seq: z.int().min(1), at: timeSchema });

export const matchEventSchema = z.discriminatedUnion('type', [
  stamp.extend({ type: z.literal('point'), side: sideSchema, seat: seatSchema.optional() }),
  stamp.extend({ type: z.literal('undo') }),
  stamp
    .extend({ type: z.literal('serve'), server: seatSchema, receiver: seatSchema.optional() })
    .describe('Corrects who serves and receives the next rally.'),
  stamp
    .extend({ type: z.literal('final'), scoreA: scoreSchema, scoreB: scoreSchema })
    .describe('Saves a Quick-mode game.'),
  stamp.extend({ type: z.literal('queen'), by: queenSchema }),
  stamp
    .extend({ type: z.literal('board'), winner: sideSchema, points: scoreSchema })
    .describe('Saves a Simple-mode board.'),
  stamp
    .extend({ type: z.literal('end'), winner: sideSchema })
    .describe('Ends an Advance-mode board.'),
  stamp.extend({ type: z.literal('abandon') }),
]);

export type MatchEvent = z.infer<typeof matchEventSchema>;

type Unstamped<Event> = Event extends unknown ? Omit<Event, 'seq' | 'at'> : never;

/** What the scorer does; it becomes an event when it gets its `seq` and time. */
export type MatchAction = Unstamped<MatchEvent>;
