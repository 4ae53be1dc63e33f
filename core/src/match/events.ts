import { z } from 'zod';

import { timeSchema } from '../api/fields';
import { LIMITS } from '../limits';
import { seatSchema, sideSchema } from './setup';

export const BOARDS_PER_MATCH = 200;
export const COINS_PER_SIDE = 9;

const SCORE_RANGE = `Enter a whole number from 0 to ${LIMITS.score}`;
export const scoreSchema = z.int(SCORE_RANGE).min(0, SCORE_RANGE).max(LIMITS.score, SCORE_RANGE);

const COINS_RANGE = `Say how many coins the loser has left, from 0 to ${COINS_PER_SIDE}`;
export const coinsSchema = z.int(COINS_RANGE).min(0, COINS_RANGE).max(COINS_PER_SIDE, COINS_RANGE);

export const queenSchema = z.union([seatSchema, z.literal('none')]);
export type Queen = z.infer<typeof queenSchema>;

const final = z.object({ type: z.literal('final'), scoreA: scoreSchema, scoreB: scoreSchema });
const queen = z.object({ type: z.literal('queen'), by: queenSchema });
const board = z.object({
  type: z.literal('board'),
  winner: sideSchema,
  points: scoreSchema.optional().describe("The winner's, queen included. Give these or `coins`."),
  coins: coinsSchema.optional().describe("The loser's coins left; the rules add the queen."),
});
const time = z.object({
  type: z.literal('time'),
  afterBoard: z.boolean().optional().describe('The board in play is finished first.'),
});
const retire = z.object({ type: z.literal('retire'), side: sideSchema.describe('Who gives up.') });

const stamp = z.object({ seq: z.int().min(1), at: timeSchema });

export const matchEventSchema = z.discriminatedUnion('type', [
  stamp.extend({
    type: z.literal('point'),
    side: sideSchema,
    seat: seatSchema.optional(),
    count: scoreSchema.min(1).optional().describe('Several points at once, in Advance mode.'),
  }),
  stamp.extend({ type: z.literal('undo') }),
  stamp
    .extend({ type: z.literal('serve'), server: seatSchema, receiver: seatSchema.optional() })
    .describe('Corrects who serves and receives the next rally, or who breaks this board.'),
  stamp
    .extend(final.shape)
    .describe('Saves a Quick-mode game, or a whole set of a carrom points game.'),
  stamp.extend(queen.shape),
  stamp.extend(board.shape).describe('Saves a Simple-mode board.'),
  stamp
    .extend({ type: z.literal('end'), winner: sideSchema })
    .describe('Ends an Advance-mode board.'),
  stamp.extend(time.shape).describe('Time is up for the set in play.'),
  stamp.extend(retire.shape),
  stamp.extend({ type: z.literal('abandon') }),
]);
export type MatchEvent = z.infer<typeof matchEventSchema>;

const seatPoints = z
  .partialRecord(seatSchema, scoreSchema)
  .optional()
  .describe("Each player's own.");

/** One step of a result that is typed in afterwards. It can say more than a scorer's event. */
export const typedActionSchema = z.discriminatedUnion('type', [
  final,
  queen,
  board.extend({ loserPoints: scoreSchema.optional(), seatPoints }),
  time,
  retire
    .extend({ scoreA: scoreSchema.optional(), scoreB: scoreSchema.optional(), seatPoints })
    .describe('With the score of the game in play, as it stood.'),
  z
    .object({
      type: z.literal('written'),
      winner: sideSchema,
      games: z
        .array(
          z.object({ scoreA: scoreSchema, scoreB: scoreSchema, queen: queenSchema.optional() }),
        )
        .max(BOARDS_PER_MATCH),
    })
    .describe('A whole result, kept as written whatever the rules. It may have no games.'),
]);
export type TypedAction = z.infer<typeof typedActionSchema>;

type Unstamped<Event> = Event extends unknown ? Omit<Event, 'seq' | 'at'> : never;

/** What the scorer does; it becomes an event when it gets its `seq` and time. */
export type MatchAction = Unstamped<MatchEvent>;

/** What the rules take: a scorer's action, or one that is typed in. */
export type Action = TypedAction | Exclude<MatchAction, { type: TypedAction['type'] }>;

export type ActionOf<Type extends Action['type']> = Extract<Action, { type: Type }>;
