import { z } from 'zod';

import { sportSchema } from '../match/setup';
import { endpoint } from './endpoint';
import { clubParams, idSchema } from './fields';

export const tallySchema = z.object({ wins: z.int(), losses: z.int() });
export type Tally = z.infer<typeof tallySchema>;

const namedSchema = z.object({ userId: idSchema, name: z.string() });

const playerStatsSchema = tallySchema.extend({ ...namedSchema.shape, queens: z.int() });
export type PlayerStats = z.infer<typeof playerStatsSchema>;

const pairStatsSchema = tallySchema.extend({ players: z.array(namedSchema) });
export type PairStats = z.infer<typeof pairStatsSchema>;

const sportStatsSchema = z.object({
  players: z.array(playerStatsSchema).describe('Those with a finished match, best first.'),
  pairs: z.array(pairStatsSchema).describe('Partner Chemistry: the top pairs by win rate.'),
});
export type SportStats = z.infer<typeof sportStatsSchema>;

export const statsSchema = z.record(sportSchema, sportStatsSchema);
export type Stats = z.infer<typeof statsSchema>;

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
    summary: "The leaderboard, queens and pairs of the club's present members",
    access: 'member',
    params: clubParams,
    response: statsSchema,
  }),
};
