import { z } from 'zod';

import { setupSchema, sportSchema } from '../match/setup';
import { stationSchema } from './clubs';
import { idSchema, timeSchema } from './fields';
import { matchSummarySchema } from './matches';

export const personSchema = z.object({
  checkInId: idSchema,
  userId: idSchema.nullable().describe('Null for a guest.'),
  name: z.string().describe('Distinct within the night, such as "Sam (2)".'),
  avatarUrl: z.string().nullable(),
  checkedInAt: timeSchema,
  checkedOutAt: timeSchema.nullable(),
  matchId: idSchema.nullable().describe('The live match that they sit in.'),
});
export type Person = z.infer<typeof personSchema>;

export const tonightStationSchema = stationSchema.extend({
  lastSetup: setupSchema.nullable(),
  matchId: idSchema.nullable().describe('The live match, or the finished one that holds it.'),
  heldUntil: timeSchema.nullable().describe("After a finish: the wait for its scorer's choice."),
});
export type TonightStation = z.infer<typeof tonightStationSchema>;

export const queueEntrySchema = z.object({
  id: idSchema,
  sport: sportSchema,
  checkInIds: z.array(idSchema),
  joinedAt: timeSchema,
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

/** The tonight panel. It reads the same for every member, so the live feed can carry it. */
export const tonightSchema = z.object({
  clubId: idSchema,
  version: z.int().describe('Rises with every change but a score; keep the highest.'),
  serverTime: timeSchema,
  session: z
    .object({ id: idSchema, date: z.iso.date(), openedAt: timeSchema, closesAt: timeSchema })
    .nullable(),
  people: z.array(personSchema).describe('In order of arrival, those who left included.'),
  stations: z.array(tonightStationSchema),
  matches: z
    .array(matchSummarySchema)
    .describe('Live matches, on a station or not, and finished ones that hold a station.'),
  queue: z.array(queueEntrySchema).describe("Both sports' entries, each sport in its order."),
});
export type Tonight = z.infer<typeof tonightSchema>;
