import { z } from 'zod';

import { LIMITS } from '../limits';
import { fillsEverySeat } from '../match/seats';
import { setupSchema, sportSchema } from '../match/setup';
import { endpoint } from './endpoint';
import { clubParams, idSchema, personNameSchema } from './fields';
import { EVERY_SEAT_ONCE, matchSchema } from './matches';
import { seatedPersonSchema, tonightSchema } from './tonight';

const localDateSchema = z.iso
  .date()
  .describe("The device's date. It dates a night that it opens, if within a day of the server's.");

const peopleIdsSchema = z.array(idSchema).max(LIMITS.checkInsPerNight);

function allDifferent(ids: string[]): boolean {
  return new Set(ids).size === ids.length;
}

const teamSchema = z.array(idSchema).min(1).max(2).refine(allDifferent, 'Choose two people');

export const lineUpSchema = z
  .object({
    setup: setupSchema,
    players: z.array(seatedPersonSchema).max(4),
  })
  .refine(({ setup, players }) => fillsEverySeat(players, setup.teamSize), EVERY_SEAT_ONCE)
  .refine(
    ({ players }) => allDifferent(players.map((player) => player.checkInId)),
    'A person can take only one seat',
  );

export const seatingSchema = lineUpSchema.safeExtend({
  stationId: idSchema,
  afterMatchId: idSchema.optional().describe('The match that a Rematch or Winner Stays follows.'),
  queueEntryIds: z
    .array(idSchema)
    .max(4)
    .optional()
    .describe(
      'The entries that are called, which must still be waiting. None when seating by hand.',
    ),
  passing: peopleIdsSchema.optional().describe('Check-ins that were called, and let this turn go.'),
  openScoring: z.boolean().optional().describe('Staff only: leave the scoring open to claim.'),
});
export type Seating = z.infer<typeof seatingSchema>;

const newEntrySchema = z.object({
  id: idSchema,
  sport: sportSchema,
  checkInIds: teamSchema,
  afterMatchId: idSchema
    .optional()
    .describe('The match that they come off: its scorer may queue them.'),
});
export type NewEntry = z.infer<typeof newEntrySchema>;

const clubMatchParams = clubParams.extend({ matchId: idSchema });
const queueEntryParams = clubParams.extend({ entryId: idSchema });

export const nightApi = {
  getTonight: endpoint({
    method: 'GET',
    path: '/api/clubs/:clubId/tonight',
    summary: 'Who is here, what is being played, and who waits',
    access: 'member',
    params: clubParams,
    response: tonightSchema,
  }),
  checkIn: endpoint({
    method: 'POST',
    path: '/api/clubs/:clubId/check-ins',
    summary: 'Check in, opening the night if need be; staff may name any members or regulars',
    access: 'member',
    params: clubParams,
    body: z.object({
      localDate: localDateSchema,
      userIds: peopleIdsSchema.min(1).optional(),
      playerIds: peopleIdsSchema.min(1).optional(),
    }),
    response: tonightSchema,
  }),
  checkInGuest: endpoint({
    method: 'POST',
    path: '/api/clubs/:clubId/guests',
    summary: "Check in a guest; the id of one of tonight's guests brings them back",
    access: 'staff',
    params: clubParams,
    body: z.object({ localDate: localDateSchema, checkInId: idSchema, name: personNameSchema }),
    response: tonightSchema,
  }),
  checkOut: endpoint({
    method: 'POST',
    path: '/api/clubs/:clubId/check-ins/:checkInId/out',
    summary: 'Check out; staff may check out anyone',
    access: 'member',
    params: clubParams.extend({ checkInId: idSchema }),
    response: tonightSchema,
  }),
  closeNight: endpoint({
    method: 'POST',
    path: '/api/clubs/:clubId/nights/:sessionId/close',
    summary: 'Close the night; live matches become abandoned',
    access: 'staff',
    params: clubParams.extend({ sessionId: idSchema }),
    response: tonightSchema,
  }),
  reopenNight: endpoint({
    method: 'POST',
    path: '/api/clubs/:clubId/nights/:sessionId/reopen',
    summary: 'Reopen a night within its 12 hours, while no other is open',
    access: 'staff',
    params: clubParams.extend({ sessionId: idSchema }),
    response: tonightSchema,
  }),
  seatPlayers: endpoint({
    method: 'PUT',
    path: '/api/clubs/:clubId/matches/:matchId',
    summary: 'Seat a match; a repeat returns it unchanged',
    access: 'player',
    params: clubMatchParams,
    body: seatingSchema,
    response: matchSchema,
  }),
  cancelSeating: endpoint({
    method: 'DELETE',
    path: '/api/clubs/:clubId/matches/:matchId',
    summary: 'Remove a match before its first point, and give back the queue places',
    access: 'player',
    params: clubMatchParams,
    response: z.object({ previousMatchId: idSchema.nullable() }),
  }),
  freeStation: endpoint({
    method: 'POST',
    path: '/api/clubs/:clubId/matches/:matchId/free',
    summary: "Free a match's station; if it is still live, it becomes abandoned",
    access: 'member',
    params: clubMatchParams,
    response: tonightSchema,
  }),
  markGone: endpoint({
    method: 'POST',
    path: '/api/clubs/:clubId/matches/:matchId/gone',
    summary:
      'Check out a team that was called after this match and has left; for its scorer or staff',
    access: 'player',
    params: clubMatchParams,
    body: z.object({ checkInIds: teamSchema }),
    response: tonightSchema,
  }),
  joinQueue: endpoint({
    method: 'POST',
    path: '/api/clubs/:clubId/queue',
    summary: 'Add a team to Up Next; a repeat of its id adds nothing',
    access: 'player',
    params: clubParams,
    body: newEntrySchema,
    response: tonightSchema,
  }),
  leaveQueue: endpoint({
    method: 'DELETE',
    path: '/api/clubs/:clubId/queue/:entryId',
    summary: 'Take a team out of Up Next',
    access: 'player',
    params: queueEntryParams,
    response: tonightSchema,
  }),
  moveQueueEntry: endpoint({
    method: 'PATCH',
    path: '/api/clubs/:clubId/queue/:entryId',
    summary: "Move a team to a place in its sport's queue, counted from 0",
    access: 'staff',
    params: queueEntryParams,
    body: z.object({ position: z.int().min(0) }),
    response: tonightSchema,
  }),
};
