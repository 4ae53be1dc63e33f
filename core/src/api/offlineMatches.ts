import { z } from 'zod';

import { LIMITS } from '../limits';
import { fillsEverySeat } from '../match/seats';
import { seatSchema, setupSchema } from '../match/setup';
import { correctionSchema } from '../records/entries';
import { endpoint } from './endpoint';
import { clubParams, idSchema, lineSchema, okSchema, timeSchema } from './fields';
import { EVERY_SEAT_ONCE, eventBatchSchema, matchSchema, matchSummarySchema } from './matches';

/** Of one sender in one club. */
export const WAITING_MATCHES = 200;

export const ONE_SEAT_EACH = 'A person can take only one seat';

const namedSeatSchema = z.object({
  seat: seatSchema,
  playerId: idSchema.describe('An id that the club does not know becomes a guest.'),
  // A name as it was shown may end in "(2)".
  name: lineSchema('name', 0, LIMITS.personName + 10),
});

export const offlineMatchSchema = z
  .object({
    setup: setupSchema.describe('The one that the events were scored under.'),
    players: z.array(namedSeatSchema).max(4),
    startedAt: timeSchema,
    sentAt: timeSchema.optional().describe("By the device's clock, so that its error is known."),
    localDate: z.iso.date().describe('Of the start. It dates a night that the match makes.'),
    sessionId: idSchema.optional().describe('Only for a match that the server once had.'),
    stationLabel: lineSchema('label', 1, LIMITS.stationLabel).nullish(),
    scorerTurn: z.int32().min(0).optional(),
    events: eventBatchSchema.describe('From seq 1. Post any others once the match has joined.'),
    voided: z.boolean().optional(),
    correction: correctionSchema.nullish(),
  })
  .refine(({ setup, players }) => fillsEverySeat(players, setup.teamSize), EVERY_SEAT_ONCE)
  .refine(
    ({ players }) => new Set(players.map((player) => player.playerId)).size === players.length,
    ONE_SEAT_EACH,
  );
export type OfflineMatch = z.infer<typeof offlineMatchSchema>;

const waitingMatchSchema = matchSummarySchema
  .pick({ id: true, setup: true, status: true, games: true, startedAt: true })
  .extend({
    players: z.array(z.object({ seat: seatSchema, name: z.string() })),
    sender: z.string(),
    reason: z.string().describe('Why it does not count by itself.'),
  });
export type WaitingMatch = z.infer<typeof waitingMatchSchema>;

const offlineMatchParams = clubParams.extend({ matchId: idSchema });

export const offlineMatchApi = {
  sendOfflineMatch: endpoint({
    method: 'PUT',
    path: '/api/clubs/:clubId/offline-matches/:matchId',
    summary: 'Send a match that was played offline, or that a restore lost; it joins once',
    access: 'member',
    params: offlineMatchParams,
    body: offlineMatchSchema,
    response: z.object({
      match: matchSchema.nullable().describe('Null while it waits for staff to accept it.'),
    }),
  }),
  listWaitingMatches: endpoint({
    method: 'GET',
    path: '/api/clubs/:clubId/offline-matches',
    summary: 'The offline matches that wait for staff, oldest first',
    access: 'staff',
    params: clubParams,
    response: z.array(waitingMatchSchema),
  }),
  decideWaitingMatch: endpoint({
    method: 'PUT',
    path: '/api/clubs/:clubId/offline-matches/:matchId/decision',
    summary: 'Accept a waiting match into its night, or decline it',
    access: 'staff',
    params: offlineMatchParams,
    body: z.object({ accepted: z.boolean() }),
    response: okSchema,
  }),
};
