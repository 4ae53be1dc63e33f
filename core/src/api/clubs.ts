import { z } from 'zod';

import { LIMITS } from '../limits';
import { setupSchema, SPORTS, sportSchema, type Setup, type Sport } from '../match/setup';
import { defaultSetup } from '../match/setupChoices';
import { endpoint } from './endpoint';
import { clubParams, idSchema, lineSchema, okSchema, paragraphsSchema, timeSchema } from './fields';

export const roleSchema = z.enum(['owner', 'staff', 'member']);
export type Role = z.infer<typeof roleSchema>;

export function isStaff(role: Role): boolean {
  return role !== 'member';
}

const clubNameSchema = lineSchema('club name', LIMITS.clubNameMin, LIMITS.clubName);
const stationLabelSchema = lineSchema('label', 1, LIMITS.stationLabel);
export const rulesTextSchema = paragraphsSchema('rules text', 0, LIMITS.rulesText);
const sportsSchema = z.array(sportSchema).min(1, 'Choose at least one sport').max(2);

export const inviteCodeSchema = z
  .string()
  .max(100, 'Code not found')
  .overwrite((typed) =>
    typed
      .normalize('NFKC')
      .replace(/[\s\p{Pd}\p{C}]/gu, '')
      .toUpperCase(),
  )
  .min(1, 'Enter the invitation code');

const STATION_RANGE = `Enter a number from 1 to ${LIMITS.stationsPerSport}`;

function isStationCount(count = 0): boolean {
  return count >= 1 && count <= LIMITS.stationsPerSport;
}

export const newClubSchema = z
  .object({
    name: clubNameSchema,
    sports: sportsSchema,
    tableCount: z.int(STATION_RANGE).optional(),
    boardCount: z.int(STATION_RANGE).optional(),
  })
  .refine((club) => !club.sports.includes('tt') || isStationCount(club.tableCount), {
    path: ['tableCount'],
    error: STATION_RANGE,
  })
  .refine((club) => !club.sports.includes('carrom') || isStationCount(club.boardCount), {
    path: ['boardCount'],
    error: STATION_RANGE,
  });

export const stationSchema = z.object({ id: idSchema, sport: sportSchema, label: z.string() });
export type Station = z.infer<typeof stationSchema>;

function usualGameSchema(sport: Sport): z.ZodOptional<typeof setupSchema> {
  return setupSchema
    .refine((setup) => setup.sport === sport, 'That game belongs to the other sport')
    .optional();
}

const usualGamesSchema = z.object({ tt: usualGameSchema('tt'), carrom: usualGameSchema('carrom') });

/** The settings that decide how a night runs. */
export const nightRulesSchema = z.object({
  winnerStays: z.boolean(),
  winnerStaysCap: z
    .literal([2, 3])
    .nullable()
    .describe('Winners come off after this many wins in a row; null for no cap.'),
  rejoinQueue: z.boolean().describe('Those who come off rejoin Up Next.'),
  usualGames: usualGamesSchema.describe('What the stations of each sport start from.'),
});
export type NightRules = z.infer<typeof nightRulesSchema>;

export function usualGame({ usualGames }: Pick<NightRules, 'usualGames'>, sport: Sport): Setup {
  return usualGames[sport] ?? defaultSetup(sport);
}

export const clubSchema = z.object({
  id: idSchema,
  name: z.string(),
  sports: z.array(sportSchema),
  stations: z.array(stationSchema),
  autoApprove: z.boolean(),
  ...nightRulesSchema.shape,
  rulesText: z.string(),
  createdAt: timeSchema,
  myRole: roleSchema,
  inviteCode: z.string().nullable().describe('Shown to staff only.'),
  pendingRequests: z.int().describe('0 for anyone but staff.'),
});
export type Club = z.infer<typeof clubSchema>;

export const clubChangesSchema = z
  .object({
    name: clubNameSchema,
    autoApprove: z.boolean(),
    ...nightRulesSchema.shape,
    rulesText: rulesTextSchema,
    stations: z
      .array(stationSchema.extend({ label: stationLabelSchema }))
      .min(1, 'Choose at least one sport')
      .refine(
        (stations) =>
          SPORTS.every(
            (sport) =>
              stations.filter((station) => station.sport === sport).length <=
              LIMITS.stationsPerSport,
          ),
        `A sport can have ${LIMITS.stationsPerSport} stations at most`,
      )
      .describe("The whole list, in order; a new id adds one. The club's sports follow from it."),
  })
  .partial();

export const myClubSchema = z.object({
  id: idSchema,
  name: z.string(),
  sports: z.array(sportSchema),
  role: roleSchema,
  status: z.enum(['pending', 'active']),
  checkedIn: z.boolean(),
  peopleHere: z.int().nullable().describe('Null with no night open, or while pending.'),
});
export type MyClub = z.infer<typeof myClubSchema>;

export const memberSchema = z.object({
  userId: idSchema,
  name: z.string(),
  avatarUrl: z.string().nullable(),
  role: roleSchema,
  status: z.enum(['pending', 'active']),
  joinedAt: timeSchema,
});
export type Member = z.infer<typeof memberSchema>;

const memberParams = clubParams.extend({ userId: idSchema });

export const clubApi = {
  listMyClubs: endpoint({
    method: 'GET',
    path: '/api/clubs',
    summary: 'My clubs and my pending requests',
    access: 'account',
    response: z.array(myClubSchema),
  }),
  createClub: endpoint({
    method: 'POST',
    path: '/api/clubs',
    summary: 'Create a club, as its owner',
    access: 'account',
    body: newClubSchema,
    response: clubSchema,
  }),
  joinClub: endpoint({
    method: 'POST',
    path: '/api/clubs/join',
    summary: 'Join a club, or ask to, by its invitation code',
    access: 'account',
    body: z.object({ code: inviteCodeSchema }),
    response: myClubSchema,
  }),
  getClub: endpoint({
    method: 'GET',
    path: '/api/clubs/:clubId',
    summary: 'A club and its settings',
    access: 'member',
    params: clubParams,
    response: clubSchema,
  }),
  changeClub: endpoint({
    method: 'PATCH',
    path: '/api/clubs/:clubId',
    summary: 'Change settings, stations or the rules text',
    access: 'staff',
    params: clubParams,
    body: clubChangesSchema,
    response: clubSchema,
  }),
  renewInviteCode: endpoint({
    method: 'POST',
    path: '/api/clubs/:clubId/invite-code',
    summary: 'Replace the invitation code',
    access: 'staff',
    params: clubParams,
    response: clubSchema,
  }),
  leaveClub: endpoint({
    method: 'POST',
    path: '/api/clubs/:clubId/leave',
    summary: 'Leave a club',
    access: 'member',
    params: clubParams,
    response: okSchema,
  }),
  listMembers: endpoint({
    method: 'GET',
    path: '/api/clubs/:clubId/members',
    summary: 'Members and, for staff, pending requests',
    access: 'member',
    params: clubParams,
    response: z.array(memberSchema),
  }),
  approveMember: endpoint({
    method: 'POST',
    path: '/api/clubs/:clubId/members/:userId/approve',
    summary: 'Approve a request to join',
    access: 'staff',
    params: memberParams,
    response: okSchema,
  }),
  changeRole: endpoint({
    method: 'PATCH',
    path: '/api/clubs/:clubId/members/:userId',
    summary: 'Change a role; only an owner makes or demotes an owner',
    access: 'staff',
    params: memberParams,
    body: z.object({ role: roleSchema }),
    response: okSchema,
  }),
  removeMember: endpoint({
    method: 'DELETE',
    path: '/api/clubs/:clubId/members/:userId',
    summary: 'Remove a member, or reject a request',
    access: 'staff',
    params: memberParams,
    response: okSchema,
  }),
};
