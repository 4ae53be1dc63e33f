import { z } from 'zod';

import { repeatedLabels } from '../clubs/stations';
import { LIMITS } from '../limits';
import { setupSchema, SPORTS, sportSchema, type Setup, type Sport } from '../match/setup';
import { defaultSetup } from '../match/setupChoices';
import { plainDigits } from '../text';
import { endpoint } from './endpoint';
import {
  boundedText,
  clubParams,
  idSchema,
  lineSchema,
  okSchema,
  paragraphsSchema,
  timeSchema,
} from './fields';

export const roleSchema = z.enum(['owner', 'staff', 'member']);
export type Role = z.infer<typeof roleSchema>;

export function isStaff(role: Role): boolean {
  return role !== 'member';
}

const clubNameSchema = lineSchema('club name', LIMITS.clubNameMin, LIMITS.clubName);
const stationLabelSchema = lineSchema('label', 1, LIMITS.stationLabel);
export const rulesTextSchema = paragraphsSchema('rules text', 0, LIMITS.rulesText);
const sportsSchema = z.array(sportSchema).min(1, 'Choose at least one sport').max(2);

export const inviteCodeSchema = boundedText(100, 'Code not found')
  .overwrite((typed) =>
    plainDigits(typed.normalize('NFKC'))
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
    id: idSchema.optional().describe('A repeat of it creates no second club.'),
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

export function allUsualGames(club: Pick<NightRules, 'usualGames'>): Record<Sport, Setup> {
  return { tt: usualGame(club, 'tt'), carrom: usualGame(club, 'carrom') };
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
  inviteLink: z.string().optional().describe('Shown to staff only.'),
  pendingRequests: z.int().describe('0 for anyone but staff.'),
});
export type Club = z.infer<typeof clubSchema>;

const TOO_MANY_STATIONS = `A sport can have ${LIMITS.stationsPerSport} stations at most`;

const MOST_STATIONS = SPORTS.length * LIMITS.stationsPerSport;

export const stationListSchema = z
  .array(stationSchema.extend({ label: stationLabelSchema }))
  .max(MOST_STATIONS, TOO_MANY_STATIONS)
  .min(1, 'Choose at least one sport')
  .superRefine((stations, context) => {
    const countOf = (sport: Sport): number => stations.filter((one) => one.sport === sport).length;
    if (SPORTS.some((sport) => countOf(sport) > LIMITS.stationsPerSport)) {
      context.addIssue(TOO_MANY_STATIONS);
    }
    for (const index of repeatedLabels(stations)) {
      const message = `Two stations are called ${stations[index]?.label}`;
      context.addIssue({ code: 'custom', path: [index, 'label'], message });
    }
  });

export const clubSettingsSchema = z.object({
  name: clubNameSchema,
  autoApprove: z.boolean(),
  ...nightRulesSchema.shape,
  stations: stationListSchema.describe(
    "The whole list, in order; a new id adds one. The club's sports follow from it.",
  ),
});
export type ClubSettings = z.infer<typeof clubSettingsSchema>;

const changeableSchema = clubSettingsSchema.extend({ rulesText: rulesTextSchema }).partial();

// Compared as it is stored: an earlier release took names that are refused today.
const storedText = boundedText(2 * LIMITS.rulesText);

const clubChangesSchema = changeableSchema.extend({
  was: changeableSchema
    .extend({
      name: storedText,
      rulesText: storedText,
      stations: z.array(stationSchema.extend({ label: storedText })).max(MOST_STATIONS),
    })
    .partial()
    .optional()
    .describe("The values that the changes started from. With it, nobody else's change is undone."),
});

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

const clubNoticeSchema = z.object({
  id: idSchema,
  clubName: z.string(),
  kind: z.enum(['rejected', 'removed', 'deleted']),
});
export type ClubNotice = z.infer<typeof clubNoticeSchema>;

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
  listClubNotices: endpoint({
    method: 'GET',
    path: '/api/me/notices',
    summary: 'Clubs that rejected or removed me, or were deleted',
    access: 'account',
    response: z.array(clubNoticeSchema),
  }),
  dismissClubNotice: endpoint({
    method: 'DELETE',
    path: '/api/me/notices/:noticeId',
    summary: 'Dismiss such a notice',
    access: 'account',
    params: z.object({ noticeId: idSchema }),
    response: okSchema,
  }),
  getInvitation: endpoint({
    method: 'GET',
    path: '/api/invitation',
    summary: 'The name of the club that an invitation code leads to',
    access: 'public',
    query: z.object({ code: inviteCodeSchema }),
    response: z.object({ clubName: z.string() }),
  }),
  joinClub: endpoint({
    method: 'POST',
    path: '/api/clubs/join',
    summary: 'Join a club, or ask to, by its invitation code',
    access: 'account',
    body: z.object({ code: inviteCodeSchema }),
    response: myClubSchema,
  }),
  withdrawRequest: endpoint({
    method: 'DELETE',
    path: '/api/me/requests/:clubId',
    summary: 'Withdraw my request to join a club',
    access: 'account',
    params: clubParams,
    response: okSchema,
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
  deleteClub: endpoint({
    method: 'DELETE',
    path: '/api/clubs/:clubId',
    summary: 'Delete a club that has no counted match; only an owner can',
    access: 'staff',
    params: clubParams,
    response: okSchema,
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
    body: z
      .object({ playerId: idSchema.optional().describe('A regular whose results become theirs.') })
      .optional(),
    response: okSchema,
  }),
  rejectMember: endpoint({
    method: 'POST',
    path: '/api/clubs/:clubId/members/:userId/reject',
    summary: 'Reject a request to join, unless it has been approved',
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
