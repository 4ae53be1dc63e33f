import { z } from 'zod';

import { seatSchema, setupSchema, sideSchema, sportSchema } from '../match/setup';
import { nightRulesSchema, stationSchema } from './clubs';
import { idSchema, timeSchema } from './fields';
import { matchSummarySchema } from './matches';

export const personSchema = z.object({
  checkInId: idSchema,
  playerId: idSchema,
  userId: idSchema.nullable().describe('Null for a regular or a guest.'),
  guest: z.boolean(),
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
  passedOver: z
    .int()
    .describe('How often the queue has called someone behind it while it was free.'),
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

export const seatedPersonSchema = z.object({ seat: seatSchema, checkInId: idSchema });
export type SeatedPerson = z.infer<typeof seatedPersonSchema>;

export const tonightResultSchema = z.object({
  id: idSchema,
  sport: sportSchema,
  stationId: idSchema.nullable(),
  winner: sideSchema.nullable(),
  endedAt: timeSchema,
  players: z.array(seatedPersonSchema),
});
export type TonightResult = z.infer<typeof tonightResultSchema>;

const sessionSchema = z.object({
  id: idSchema,
  date: z.iso.date(),
  openedAt: timeSchema,
  closesAt: timeSchema,
});

/** The tonight panel. It reads the same for every member, so the live feed can carry it. */
export const tonightSchema = z.object({
  clubId: idSchema,
  clubName: z.string(),
  version: z.int().describe('Rises with every change but a score; keep the highest.'),
  serverTime: timeSchema,
  ...nightRulesSchema.shape,
  session: sessionSchema.nullable(),
  reopenable: sessionSchema
    .nullable()
    .describe('With no night open: the last one, which staff can reopen until its `closesAt`.'),
  people: z.array(personSchema).describe('In order of arrival, those who left included.'),
  stations: z.array(tonightStationSchema),
  matches: z
    .array(matchSummarySchema)
    .describe('Live matches, on a station or not, and finished ones that hold a station.'),
  played: z.array(tonightResultSchema).describe("Tonight's counted matches, oldest first."),
  queue: z.array(queueEntrySchema).describe("Both sports' entries, each sport in its order."),
});
export type Tonight = z.infer<typeof tonightSchema>;
