import { z } from 'zod';

import { endpoint } from './endpoint';
import { clubParams, idSchema, personNameSchema } from './fields';

export const PLAYER_LIMITS = { regularsPerClub: 5000, namesPerList: 500 } as const;

/** How many of the club's latest nights decide who comes most often. */
export const RECENT_NIGHTS = 20;

export const playerKindSchema = z.enum(['member', 'regular', 'guest']);
export type PlayerKind = z.infer<typeof playerKindSchema>;

export const namedPlayerSchema = z.object({
  playerId: idSchema.describe("A member's is their account's id."),
  name: z.string().describe('Distinct within the club, such as "Sam (2)".'),
  userId: idSchema.nullable().describe('Null for a regular or a guest.'),
});
export type NamedPlayer = z.infer<typeof namedPlayerSchema>;

export const playerSchema = namedPlayerSchema.extend({
  kind: playerKindSchema,
  avatarUrl: z.string().nullable(),
  archived: z.boolean().describe('Archived by staff, or no longer a member.'),
  recentNights: z.int().describe(`How many of the last ${RECENT_NIGHTS} nights they came to.`),
  cameLastTime: z.boolean(),
  guestOn: z.iso.date().nullable().describe("The date of a guest's night."),
  merged: z
    .array(namedPlayerSchema.omit({ userId: true }))
    .describe('The players who were merged into this one.'),
});
export type Player = z.infer<typeof playerSchema>;

export const playerParams = clubParams.extend({ playerId: idSchema });

export const playerApi = {
  listPlayers: endpoint({
    method: 'GET',
    path: '/api/clubs/:clubId/players',
    summary: "The club's members, regulars and guests, by name",
    access: 'member',
    params: clubParams,
    response: z.array(playerSchema),
  }),
  addRegulars: endpoint({
    method: 'POST',
    path: '/api/clubs/:clubId/players',
    summary: 'Add several regulars, and list all players; a repeat of an id adds nobody',
    access: 'staff',
    params: clubParams,
    body: z.object({
      players: z
        .array(z.object({ playerId: idSchema, name: personNameSchema }))
        .min(1)
        .max(PLAYER_LIMITS.namesPerList),
    }),
    response: z.array(playerSchema),
  }),
  savePlayer: endpoint({
    method: 'PUT',
    path: '/api/clubs/:clubId/players/:playerId',
    summary: 'Add or rename a regular, or keep a guest as one',
    access: 'staff',
    params: playerParams,
    body: z.object({
      name: personNameSchema,
      lastSeenAs: z
        .string()
        .max(200)
        .optional()
        .describe(
          'The name on show when the form was opened. A rename since then is not overwritten.',
        ),
    }),
    response: playerSchema,
  }),
  setPlayerArchived: endpoint({
    method: 'PUT',
    path: '/api/clubs/:clubId/players/:playerId/archive',
    summary: 'Archive a regular who has left, or bring them back',
    access: 'staff',
    params: playerParams,
    body: z.object({ archived: z.boolean() }),
    response: playerSchema,
  }),
  mergePlayer: endpoint({
    method: 'PUT',
    path: '/api/clubs/:clubId/players/:playerId/merge',
    summary: 'Merge two players who are one person, and give the one kept',
    access: 'staff',
    params: playerParams,
    body: z.object({
      into: idSchema.describe('The one to keep, unless only the other has an account.'),
    }),
    response: playerSchema,
  }),
  undoMerge: endpoint({
    method: 'DELETE',
    path: '/api/clubs/:clubId/players/:playerId/merge',
    summary: 'Make a merged player their own again',
    access: 'staff',
    params: playerParams,
    response: playerSchema,
  }),
};
