import { z } from 'zod';

import { endingSchema } from '../match/game';
import { setupSchema, sideSchema } from '../match/setup';
import { endpoint } from './endpoint';
import { clubParams, idSchema, okSchema, timeSchema } from './fields';

export const GROUP_LIMITS = { fewestEntrants: 3, mostEntrants: 16, groupsPerNight: 100 } as const;

export const GROUP_SIZE = `Choose ${GROUP_LIMITS.fewestEntrants} to ${GROUP_LIMITS.mostEntrants} players or pairs`;

const entrantSchema = z.object({
  id: idSchema.describe('The check-in of its first player.'),
  players: z.array(z.object({ playerId: idSchema, name: z.string() })),
  withdrawn: z.boolean(),
});
/** A player or a pair in a round robin. */
export type Entrant = z.infer<typeof entrantSchema>;

const standingSchema = entrantSchema.extend({
  place: z.int().describe('Shared by those who cannot be split.'),
  played: z.int(),
  won: z.int(),
  lost: z.int(),
  matchPoints: z.int(),
});
export type GroupStanding = z.infer<typeof standingSchema>;

const fixtureSchema = z.object({
  a: idSchema.describe('The entrant on side A.'),
  b: idSchema,
  result: z
    .object({
      matchId: idSchema.nullable().describe('Null for the walkover that a withdrawal gives.'),
      winner: sideSchema,
      scoreA: z.int().describe('Games or sets won, or the points of the only one.'),
      scoreB: z.int(),
      ending: endingSchema.nullable(),
    })
    .nullable(),
});
export type Fixture = z.infer<typeof fixtureSchema>;

const groupSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  name: z.string(),
  setup: setupSchema,
  startedAt: timeSchema,
  table: z.array(standingSchema).describe('The entrants, best first.'),
  fixtures: z.array(fixtureSchema).describe('In the order of play.'),
});
export type Group = z.infer<typeof groupSchema>;

const teamSchema = z.array(idSchema).min(1).max(2).describe('The check-ins of a player or a pair.');

export const newGroupSchema = z.object({
  setup: setupSchema,
  entrants: z
    .array(teamSchema)
    .min(GROUP_LIMITS.fewestEntrants, GROUP_SIZE)
    .max(GROUP_LIMITS.mostEntrants, GROUP_SIZE),
});
export type NewGroup = z.infer<typeof newGroupSchema>;

const groupParams = clubParams.extend({ groupId: idSchema });

export const groupApi = {
  listGroups: endpoint({
    method: 'GET',
    path: '/api/clubs/:clubId/groups',
    summary: "A night's round robins, each with its fixtures and its table",
    access: 'member',
    params: clubParams,
    query: z.object({ sessionId: idSchema.optional().describe('Without it, tonight.') }),
    response: z.array(groupSchema),
  }),
  startGroup: endpoint({
    method: 'PUT',
    path: '/api/clubs/:clubId/groups/:groupId',
    summary: 'Start a round robin tonight; a repeat replaces it until it has a result',
    access: 'staff',
    params: groupParams,
    body: newGroupSchema,
    response: groupSchema,
  }),
  deleteGroup: endpoint({
    method: 'DELETE',
    path: '/api/clubs/:clubId/groups/:groupId',
    summary: 'Delete a round robin; its matches stay',
    access: 'staff',
    params: groupParams,
    response: okSchema,
  }),
  addEntrant: endpoint({
    method: 'POST',
    path: '/api/clubs/:clubId/groups/:groupId/entrants',
    summary: 'Add a late arrival to a round robin; a repeat adds nobody',
    access: 'staff',
    params: groupParams,
    body: z.object({ checkInIds: teamSchema }),
    response: groupSchema,
  }),
  setWithdrawn: endpoint({
    method: 'PATCH',
    path: '/api/clubs/:clubId/groups/:groupId/entrants/:checkInId',
    summary: 'Withdraw an entrant, whose remaining fixtures become walkovers, or undo that',
    access: 'staff',
    params: groupParams.extend({ checkInId: idSchema }),
    body: z.object({ withdrawn: z.boolean() }),
    response: groupSchema,
  }),
};
