import { z } from 'zod';

import { fillsEverySeat } from '../match/seats';
import { seatSchema, setupSchema } from '../match/setup';
import { gameSchema } from '../match/game';
import { matchStatusSchema } from '../match/status';
import { entriesSchema } from '../records/entries';
import { endpoint } from './endpoint';
import { clubParams, idSchema, okSchema, personNameSchema, timeSchema } from './fields';
import { historyApi, nightParams } from './history';
import { EVERY_SEAT_ONCE, matchParams, matchSchema } from './matches';
import { offlineMatchApi, ONE_SEAT_EACH } from './offlineMatches';
import { tallySchema } from './stats';

export * from './history';
export * from './offlineMatches';

const outcomeSchema = z.object({
  status: matchStatusSchema,
  games: z.array(gameSchema),
  setup: setupSchema.optional(),
  players: z
    .array(z.object({ seat: seatSchema, name: z.string() }))
    .optional()
    .describe('Where the change seated someone else.'),
});
export type Outcome = z.infer<typeof outcomeSchema>;

export const matchChangeSchema = z.object({
  kind: z.enum(['added', 'corrected', 'voided', 'restored', 'reopened', 'sent', 'accepted']),
  by: z.string(),
  at: timeSchema,
  before: outcomeSchema.nullable().describe('Null where the change brought the match in.'),
  after: outcomeSchema,
});
export type MatchChange = z.infer<typeof matchChangeSchema>;

export const matchRecordSchema = z.object({
  match: matchSchema,
  night: z.object({ date: z.iso.date(), clubName: z.string() }).nullable(),
  changes: z.array(matchChangeSchema).describe('What changed its result, oldest first.'),
  headToHead: tallySchema.describe("Side A's record against side B, in this club and sport."),
});
export type MatchRecord = z.infer<typeof matchRecordSchema>;

const chosenSeatSchema = z
  .object({ seat: seatSchema, playerId: idSchema.optional(), checkInId: idSchema.optional() })
  .refine(({ playerId, checkInId }) => playerId ?? checkInId, 'Send a playerId or a checkInId');
export type ChosenSeat = z.infer<typeof chosenSeatSchema>;

const chosenSeatsSchema = z
  .array(chosenSeatSchema)
  .max(4)
  .refine(
    (seats) => new Set(seats.map((seat) => seat.playerId ?? seat.checkInId)).size === seats.length,
    ONE_SEAT_EACH,
  );

export const addedResultSchema = z
  .object({ setup: setupSchema, players: chosenSeatsSchema, entries: entriesSchema })
  .refine(({ setup, players }) => fillsEverySeat(players, setup.teamSize), EVERY_SEAT_ONCE);
export type AddedResult = z.infer<typeof addedResultSchema>;

const resultEditSchema = z.object({
  entries: entriesSchema,
  setup: setupSchema.optional().describe('Another format of the same sport and team size.'),
  version: z.int().optional().describe("The match's, as last seen. Refused if it has changed."),
});
export type ResultEdit = z.infer<typeof resultEditSchema>;

const clubResultEditSchema = resultEditSchema.extend({
  players: chosenSeatsSchema.optional().describe('The seats that someone else should have.'),
  voided: z.boolean().optional().describe('True keeps a void match void; else it counts again.'),
});
export type ClubResultEdit = z.infer<typeof clubResultEditSchema>;

const casualResultEditSchema = resultEditSchema.extend({
  names: z
    .array(z.object({ seat: seatSchema, name: personNameSchema }))
    .max(4)
    .optional(),
});
export type CasualResultEdit = z.infer<typeof casualResultEditSchema>;

const resultParams = clubParams.extend({ matchId: idSchema });

export const recordApi = {
  ...historyApi,
  ...offlineMatchApi,
  getMatchRecord: endpoint({
    method: 'GET',
    path: '/api/matches/:id/record',
    summary: "A match with its changes and its sides' record against each other",
    access: 'match',
    params: matchParams,
    response: matchRecordSchema,
  }),
  addResult: endpoint({
    method: 'PUT',
    path: '/api/clubs/:clubId/nights/:sessionId/results/:matchId',
    summary: "Add a result to a night, among the club's players; a repeat adds no second one",
    access: 'staff',
    params: nightParams.extend({ matchId: idSchema }),
    body: addedResultSchema,
    response: matchRecordSchema,
  }),
  correctResult: endpoint({
    method: 'PUT',
    path: '/api/clubs/:clubId/matches/:matchId/correction',
    summary: "Replace a match's result, format or players; its log is kept",
    access: 'staff',
    params: resultParams,
    body: clubResultEditSchema,
    response: matchRecordSchema,
  }),
  setVoided: endpoint({
    method: 'PUT',
    path: '/api/clubs/:clubId/matches/:matchId/void',
    summary: 'Void a saved result so that it counts nowhere, or restore it',
    access: 'staff',
    params: resultParams,
    body: z.object({ voided: z.boolean() }),
    response: matchRecordSchema,
  }),
  correctCasualMatch: endpoint({
    method: 'PUT',
    path: '/api/matches/:id/correction',
    summary: "Replace a casual match's result, format or names; its log is kept",
    access: 'account',
    params: matchParams,
    body: casualResultEditSchema,
    response: matchRecordSchema,
  }),
  markMySeat: endpoint({
    method: 'PUT',
    path: '/api/matches/:id/my-seat',
    summary: "Say which seat of a casual match was the account's, if any",
    access: 'account',
    params: matchParams,
    body: z.object({ seat: seatSchema.nullable() }),
    response: matchRecordSchema,
  }),
  deleteCasualMatch: endpoint({
    method: 'DELETE',
    path: '/api/matches/:id',
    summary: 'Delete a casual match; a repeat changes nothing',
    access: 'account',
    params: matchParams,
    response: okSchema,
  }),
};
