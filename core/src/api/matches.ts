import { z } from 'zod';

import { LIMITS } from '../limits';
import { matchEventSchema } from '../match/events';
import { liveScoreSchema } from '../match/score';
import { fillsEverySeat } from '../match/seats';
import { seatSchema, setupSchema } from '../match/setup';
import { gameSchema } from '../match/state';
import { matchStatusSchema } from '../match/status';
import { endpoint } from './endpoint';
import { idSchema, personNameSchema, timeSchema } from './fields';

export const matchPlayerSchema = z.object({
  seat: seatSchema,
  name: z.string(),
  userId: idSchema.nullable().describe('Null for a guest or a typed name.'),
  checkInId: idSchema.nullable().describe('Null in a casual match.'),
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
});
export type MatchSummary = z.infer<typeof matchSummarySchema>;

export const matchSchema = matchSummarySchema.extend({
  events: z.array(matchEventSchema),
  scoredHere: z.boolean().describe('Whether the asking account and device are its scorer.'),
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
  })
  .refine(({ setup, players }) => fillsEverySeat(players, setup.teamSize), EVERY_SEAT_ONCE)
  .refine(
    ({ players }) => players.filter((player) => player.isMe).length <= 1,
    'Only one seat can be you',
  );
export type CasualMatch = z.infer<typeof casualMatchSchema>;

const matchParams = z.object({ id: idSchema });

export const matchApi = {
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
      events: z
        .array(matchEventSchema)
        .max(LIMITS.eventsPerBatch, `Send at most ${LIMITS.eventsPerBatch} events at a time`),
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
