import { z } from 'zod';

import { LIMITS } from '../limits';
import { sportSchema } from '../match/setup';
import { gameSchema } from '../match/state';
import { matchStatusSchema } from '../match/status';
import { entrySchema } from '../records/entries';
import { endpoint } from './endpoint';
import { clubParams, idSchema, timeSchema } from './fields';
import { matchSchema, matchSummarySchema } from './matches';
import { lineUpSchema } from './nights';
import { tallySchema } from './stats';
import { personSchema } from './tonight';

export const HISTORY_PAGE_SIZE = 25;

const historyFilterSchema = z.object({
  sport: sportSchema.optional(),
  playerId: idSchema.optional().describe("A member's user id."),
});
export type HistoryFilter = z.infer<typeof historyFilterSchema>;

const historyQuerySchema = historyFilterSchema.extend({
  cursor: z
    .string()
    .regex(/^\d{1,16}_[\da-f-]{36}$/, 'Send the cursor that the page before gave')
    .optional(),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

const nextCursor = z.string().nullable().describe('Null on the last page.');

const nightSchema = z.object({
  id: idSchema,
  date: z.iso.date(),
  openedAt: timeSchema,
  closedAt: timeSchema.nullable(),
});

export const nightListingSchema = nightSchema.extend({
  people: z.int(),
  matches: z.record(sportSchema, z.int()).describe('The finished ones that pass the filter.'),
});
export type NightListing = z.infer<typeof nightListingSchema>;

export const nightRecordSchema = nightSchema.extend({
  clubId: idSchema,
  clubName: z.string(),
  people: z.array(personSchema.pick({ checkInId: true, userId: true, name: true })),
  matches: z.array(matchSummarySchema).describe('Whatever their status, oldest first.'),
});
export type NightRecord = z.infer<typeof nightRecordSchema>;

const outcomeSchema = z.object({ status: matchStatusSchema, games: z.array(gameSchema) });
export type Outcome = z.infer<typeof outcomeSchema>;

export const matchChangeSchema = z.object({
  kind: z.enum(['added', 'corrected', 'voided', 'restored']),
  by: z.string(),
  at: timeSchema,
  before: outcomeSchema.nullable().describe('Null for an added result.'),
  after: outcomeSchema,
});
export type MatchChange = z.infer<typeof matchChangeSchema>;

export const matchRecordSchema = z.object({
  match: matchSchema,
  changes: z.array(matchChangeSchema).describe('What staff changed, oldest first.'),
  headToHead: tallySchema.describe("Side A's record against side B, in this club and sport."),
});
export type MatchRecord = z.infer<typeof matchRecordSchema>;

const entriesSchema = z
  .array(entrySchema)
  .max(LIMITS.entriesPerResult, `A result has at most ${LIMITS.entriesPerResult} entries`)
  .describe('The whole match, as Quick or Simple mode would enter it.');

export const addedResultSchema = lineUpSchema.safeExtend({ entries: entriesSchema });
export type AddedResult = z.infer<typeof addedResultSchema>;

const nightParams = clubParams.extend({ sessionId: idSchema });
const resultParams = clubParams.extend({ matchId: idSchema });

export const recordApi = {
  listNights: endpoint({
    method: 'GET',
    path: '/api/clubs/:clubId/nights',
    summary: "A page of the club's nights, newest first",
    access: 'member',
    params: clubParams,
    query: historyQuerySchema,
    response: z.object({ items: z.array(nightListingSchema), nextCursor }),
  }),
  getNight: endpoint({
    method: 'GET',
    path: '/api/clubs/:clubId/nights/:sessionId',
    summary: 'A night with its people and matches',
    access: 'member',
    params: nightParams,
    response: nightRecordSchema,
  }),
  listMyMatches: endpoint({
    method: 'GET',
    path: '/api/me/matches',
    summary: "A page of the account's club and casual matches, newest first",
    access: 'account',
    query: historyQuerySchema,
    response: z.object({ items: z.array(matchSummarySchema), nextCursor }),
  }),
  getMatchRecord: endpoint({
    method: 'GET',
    path: '/api/matches/:id/record',
    summary: "A match with staff's changes and its sides' record against each other",
    access: 'match',
    params: z.object({ id: idSchema }),
    response: matchRecordSchema,
  }),
  addResult: endpoint({
    method: 'PUT',
    path: '/api/clubs/:clubId/nights/:sessionId/results/:matchId',
    summary: 'Add a result to a night, among its check-ins; a repeat adds nothing',
    access: 'staff',
    params: nightParams.extend({ matchId: idSchema }),
    body: addedResultSchema,
    response: matchRecordSchema,
  }),
  correctResult: endpoint({
    method: 'PUT',
    path: '/api/clubs/:clubId/matches/:matchId/correction',
    summary: "Replace a match's result; its log is kept",
    access: 'staff',
    params: resultParams,
    body: z.object({ entries: entriesSchema }),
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
  exportResults: endpoint({
    method: 'GET',
    path: '/api/clubs/:clubId/export',
    summary: "The club's games, or one night's, as CSV",
    access: 'staff',
    params: clubParams,
    query: z.object({ sessionId: idSchema.optional() }),
    download: 'text/csv',
    response: z.string(),
  }),
};
