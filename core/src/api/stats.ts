import { z } from 'zod';

import { sportSchema } from '../match/setup';
import { endpoint } from './endpoint';
import { clubParams, idSchema } from './fields';
import { namedPlayerSchema, playerParams, playerSchema } from './players';

export const LAST_RESULTS = 10;

export const tallySchema = z.object({ wins: z.int(), losses: z.int() });
export type Tally = z.infer<typeof tallySchema>;

const daySchema = z.iso.date('Enter a whole date, such as 2027-01-31').max(10);

export const periodSchema = z
  .object({
    from: daySchema.optional().describe("The first night's date to include."),
    to: daySchema.optional().describe("The last night's date to include."),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    message: 'The last date is before the first',
  });
export type Period = z.infer<typeof periodSchema>;

const playerStatsSchema = tallySchema.extend({ ...namedPlayerSchema.shape, queens: z.int() });
export type PlayerStats = z.infer<typeof playerStatsSchema>;

const pairStatsSchema = tallySchema.extend({
  players: z.array(namedPlayerSchema),
  clubId: idSchema.optional().describe("In an account's own figures: a club where they played."),
});
export type PairStats = z.infer<typeof pairStatsSchema>;

const sportStatsSchema = z.object({
  players: z.array(playerStatsSchema).describe('Those with a finished match, best first.'),
  pairs: z.array(pairStatsSchema).describe('Partner Chemistry: the top pairs by win rate.'),
});
export type SportStats = z.infer<typeof sportStatsSchema>;

export const statsSchema = z.record(sportSchema, sportStatsSchema);
export type Stats = z.infer<typeof statsSchema>;

const meetingsSchema = tallySchema.extend({ ...namedPlayerSchema.shape, guest: z.boolean() });
/** One player's wins and losses with, or against, the player named. */
export type Meetings = z.infer<typeof meetingsSchema>;

const sportRecordSchema = tallySchema.extend({
  queens: z.int(),
  lastResults: z
    .array(z.object({ matchId: idSchema, date: z.iso.date(), won: z.boolean() }))
    .describe(`The last ${LAST_RESULTS}, newest first.`),
  partners: z.array(meetingsSchema).describe('Most matches first.'),
  opponents: z.array(meetingsSchema).describe('In singles and doubles. Most matches first.'),
});
export type SportRecord = z.infer<typeof sportRecordSchema>;

const playerRecordSchema = playerSchema.extend({
  sports: z.record(sportSchema, sportRecordSchema),
});
export type PlayerRecord = z.infer<typeof playerRecordSchema>;

export const statsApi = {
  getMyStats: endpoint({
    method: 'GET',
    path: '/api/me/stats',
    summary: "The account's own figures and partners, over all its clubs and casual games",
    access: 'account',
    response: statsSchema,
  }),
  getClubStats: endpoint({
    method: 'GET',
    path: '/api/clubs/:clubId/stats',
    summary: "The leaderboard, queens and pairs of the club's present members and regulars",
    access: 'member',
    params: clubParams,
    query: periodSchema,
    response: statsSchema,
  }),
  getPlayer: endpoint({
    method: 'GET',
    path: '/api/clubs/:clubId/players/:playerId',
    summary: 'A player, or the one that they are merged into, with their figures',
    access: 'member',
    params: playerParams,
    response: playerRecordSchema,
  }),
};
