import { z } from 'zod';

import { matchEventSchema, type MatchEvent } from '../match/events';
import { matchStatusSchema } from '../match/status';
import { endpoint } from './endpoint';
import { idSchema } from './fields';

export const MATCHES_PER_CHECK = 1000;

const matchCheckSchema = z.object({
  id: idSchema,
  version: z.int(),
  status: matchStatusSchema,
  lastSeq: z.int(),
  scorerTurn: z.int(),
});
export type MatchCheck = z.infer<typeof matchCheckSchema>;

export const checkMatches = endpoint({
  method: 'POST',
  path: '/api/matches/check',
  summary: 'How much the server has of these matches; only those that the caller scores are given',
  access: 'account',
  body: z.object({ ids: z.array(idSchema).min(1).max(MATCHES_PER_CHECK) }),
  response: z.array(matchCheckSchema),
});

/** For answers: a field that only a newer server knows must not be dropped, and the rest replayed. */
export const knownEventsSchema = z.array(
  z.discriminatedUnion(
    'type',
    matchEventSchema.options.map((event) => event.strict()) as typeof matchEventSchema.options,
  ),
) satisfies z.ZodType<MatchEvent[]>;
