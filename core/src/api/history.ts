import { z } from 'zod';

import { sportSchema } from '../match/setup';
import { endpoint } from './endpoint';
import { boundedText, clubParams, idSchema, okSchema, timeSchema } from './fields';
import { matchSummarySchema } from './matches';
import { playerParams } from './players';
import { personSchema } from './tonight';

export const HISTORY_PAGE_SIZE = 25;

export const historyFilterSchema = z.object({
  sport: sportSchema.optional(),
  playerId: idSchema.optional().describe("A player's id, which for a member is their user id."),
  from: z.iso.date().optional().describe("The first date. A match has its night's date."),
  to: z.iso.date().optional().describe('The last date, included.'),
});
export type HistoryFilter = z.infer<typeof historyFilterSchema>;

const BAD_CURSOR = 'Send the cursor that the page before gave';

const historyQuerySchema = historyFilterSchema.extend({
  cursor: boundedText(60, BAD_CURSOR)
    .regex(/^\d{1,16}_[\da-f-]{36}$/, BAD_CURSOR)
    .optional(),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

const exportQuerySchema = historyFilterSchema.extend({ sessionId: idSchema.optional() });
export type ExportQuery = z.infer<typeof exportQuerySchema>;

const nextCursor = z.string().nullable().describe('Null on the last page.');

const matchPageSchema = z.object({ items: z.array(matchSummarySchema), nextCursor });

const nightSchema = z.object({
  id: idSchema,
  date: z.iso.date(),
  openedAt: timeSchema,
  closedAt: timeSchema.nullable().describe('Equal to `openedAt` where the hours are not known.'),
});

export const nightListingSchema = nightSchema.extend({
  people: z.int(),
  matches: z.record(sportSchema, z.int()).describe('The finished ones that pass the filter.'),
});
export type NightListing = z.infer<typeof nightListingSchema>;

export const nightRecordSchema = nightSchema.extend({
  clubId: idSchema,
  clubName: z.string(),
  people: z.array(personSchema.pick({ checkInId: true, playerId: true, userId: true, name: true })),
  matches: z.array(matchSummarySchema).describe('Whatever their status, oldest first.'),
});
export type NightRecord = z.infer<typeof nightRecordSchema>;

export const nightParams = clubParams.extend({ sessionId: idSchema });

export const nightDateSchema = z.object({
  date: z.iso.date('Choose a date').refine((date) => date >= '1971', 'Choose a date after 1970'),
});

export const historyApi = {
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
  addPastNight: endpoint({
    method: 'POST',
    path: '/api/clubs/:clubId/past-nights',
    summary: 'Add a closed night for an earlier date; a date that has a night gives that one',
    access: 'staff',
    params: clubParams,
    body: nightDateSchema,
    response: nightRecordSchema,
  }),
  changeNightDate: endpoint({
    method: 'PUT',
    path: '/api/clubs/:clubId/nights/:sessionId/date',
    summary: "Change a night's date; its results follow",
    access: 'staff',
    params: nightParams,
    body: nightDateSchema,
    response: nightRecordSchema,
  }),
  deleteEmptyNight: endpoint({
    method: 'DELETE',
    path: '/api/clubs/:clubId/nights/:sessionId',
    summary: 'Delete a closed night to which nobody came',
    access: 'staff',
    params: nightParams,
    response: okSchema,
  }),
  listMyMatches: endpoint({
    method: 'GET',
    path: '/api/me/matches',
    summary: "A page of the account's club and casual matches, newest first",
    access: 'account',
    query: historyQuerySchema,
    response: matchPageSchema,
  }),
  listPlayerMatches: endpoint({
    method: 'GET',
    path: '/api/clubs/:clubId/players/:playerId/matches',
    summary: "A page of a player's matches, newest first",
    access: 'member',
    params: playerParams,
    query: historyQuerySchema,
    response: matchPageSchema,
  }),
  exportResults: endpoint({
    method: 'GET',
    path: '/api/clubs/:clubId/export',
    summary: "The club's games as CSV: all of them, or those that pass a filter",
    access: 'staff',
    params: clubParams,
    query: exportQuerySchema,
    download: 'text/csv',
    slow: true,
    response: z.string(),
  }),
};
