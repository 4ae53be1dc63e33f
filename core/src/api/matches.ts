import { z } from 'zod';

import { LIMITS } from '../limits';
import { matchEventSchema } from '../match/events';
import { liveScoreSchema } from '../match/score';
import { fillsEverySeat } from '../match/seats';
import { seatSchema, setupSchema } from '../match/setup';
import { gameSchema } from '../match/game';
import { matchStatusSchema } from '../match/status';
import { correctionSchema } from '../records/entries';
import { endpoint } from './endpoint';
import { idSchema, personNameSchema, timeSchema } from './fields';
import { checkMatches, knownEventsSchema } from './matchCheck';

export * from './matchCheck';

/** What one account may keep of casual matches. A typed entry counts as an event. */
export const CASUAL_QUOTA = { matches: 20_000, events: 500_000 } as const;

export const matchPlayerSchema = z.object({
  seat: seatSchema,
  name: z.string(),
  playerId: idSchema.nullable().describe('Null in a casual match, as `checkInId` is.'),
  userId: idSchema.nullable().describe('Null for a regular, a guest or a typed name.'),
  checkInId: idSchema.nullable(),
  guest: z.boolean(),
});
export type MatchPlayer = z.infer<typeof matchPlayerSchema>;

export const matchClubSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  stationId: idSchema.nullable(),
  stationLabel: z.string().nullable(),
});

/** A match without its log. It reads the same for every viewer. */
export const matchSummarySchema = z.object({
  id: idSchema,
  version: z.int().describe('Rises with every change to the match.'),
  setup: setupSchema,
  players: z.array(matchPlayerSchema),
  club: matchClubSchema.nullable(),
  status: matchStatusSchema,
  games: z.array(gameSchema).describe('From the log, or from the last correction.'),
  score: liveScoreSchema,
  startedAt: timeSchema,
  endedAt: timeSchema.nullable(),
  scorer: z
    .object({ userId: idSchema, name: z.string() })
    .nullable()
    .describe('Null while the scoring is open to claim.'),
  scorerTurn: z.int().describe('0 at first, and one more after each take-over.'),
  origin: z
    .enum(['offline', 'resent', 'added', 'imported'])
    .optional()
    .describe('How a club match came in, if it was not seated. A restore had lost a resent one.'),
  correctedAt: timeSchema.optional().describe('When its result was last corrected.'),
  nightDate: z.iso.date().optional().describe('On a match that was not seated.'),
});
export type MatchSummary = z.infer<typeof matchSummarySchema>;
export type MatchOrigin = NonNullable<MatchSummary['origin']>;

export const matchSchema = matchSummarySchema.extend({
  events: knownEventsSchema,
  scoredHere: z.boolean().describe('Whether the asking account and device are its scorer.'),
  correction: correctionSchema.nullable().describe('What stands in place of the log.'),
  logSetup: setupSchema.optional().describe("The log's setup, where a correction changed it."),
});
export type Match = z.infer<typeof matchSchema>;

export const EVERY_SEAT_ONCE = 'Fill each seat once';

export const casualMatchSchema = z
  .object({
    setup: setupSchema,
    players: z
      .array(z.object({ seat: seatSchema, name: personNameSchema, isMe: z.boolean().optional() }))
      .max(4),
    startedAt: timeSchema.optional(),
    correction: correctionSchema.nullish().describe('One that was made on the device.'),
  })
  .refine(({ setup, players }) => fillsEverySeat(players, setup.teamSize), EVERY_SEAT_ONCE)
  .refine(
    ({ players }) => players.filter((player) => player.isMe).length <= 1,
    'Only one seat can be you',
  );
export type CasualMatch = z.infer<typeof casualMatchSchema>;

export const eventBatchSchema = z
  .array(matchEventSchema)
  .max(LIMITS.eventsPerBatch, `Send at most ${LIMITS.eventsPerBatch} events at a time`);

export const matchParams = z.object({ id: idSchema });

export const matchApi = {
  checkMatches,
  createCasualMatch: endpoint({
    method: 'PUT',
    path: '/api/matches/:id',
    summary: 'Create a casual match; a repeat returns it unchanged',
    access: 'account',
    params: matchParams,
    body: casualMatchSchema,
    response: matchSchema,
  }),
  getMatch: endpoint({
    method: 'GET',
    path: '/api/matches/:id',
    summary: 'A match with its log',
    access: 'match',
    params: matchParams,
    response: matchSchema,
  }),
  postEvents: endpoint({
    method: 'POST',
    path: '/api/matches/:id/events',
    summary: "Append to a match's log; a refusal keeps the batch's valid start",
    access: 'match',
    params: matchParams,
    body: z.object({
      events: eventBatchSchema,
      scorerTurn: z.int().min(0).optional(),
    }),
    response: z.object({ ackedSeq: z.int() }),
  }),
  takeOverMatch: endpoint({
    method: 'POST',
    path: '/api/matches/:id/take-over',
    summary: 'Score a match from this device: claim an open one, or take it from its scorer',
    access: 'match',
    params: matchParams,
    body: z.object({
      scorerTurn: z.int().min(0).describe('As last seen, so that one of two takers wins.'),
    }),
    response: matchSchema,
  }),
  listLiveCasualMatches: endpoint({
    method: 'GET',
    path: '/api/me/live-matches',
    summary: "The account's latest unfinished casual matches",
    access: 'account',
    response: z.array(matchSummarySchema),
  }),
};
