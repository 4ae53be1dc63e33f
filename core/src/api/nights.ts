import { z } from 'zod';

import { LIMITS } from '../limits';
import { fillsEverySeat } from '../match/seats';
import { seatSchema, setupSchema, sportSchema } from '../match/setup';
import { endpoint } from './endpoint';
import { clubParams, idSchema, personNameSchema } from './fields';
import { EVERY_SEAT_ONCE, matchSchema } from './matches';
import { tonightSchema } from './tonight';

const localDateSchema = z.iso.date().describe("The device's date; it dates a night that it opens.");

function allDifferent(ids: string[]): boolean {
  return new Set(ids).size === ids.length;
}

export const lineUpSchema = z
  .object({
    setup: setupSchema,
    players: z.array(z.object({ seat: seatSchema, checkInId: idSchema })).max(4),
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
    .describe('Entries that must still be waiting, or the seating is refused.'),
  openScoring: z.boolean().optional().describe('Staff only: leave the scoring open to claim.'),
});
export type Seating = z.infer<typeof seatingSchema>;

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
    summary: 'Check in, opening the night if need be; staff may name any members',
    access: 'member',
    params: clubParams,
    body: z.object({
      localDate: localDateSchema,
      userIds: z.array(idSchema).min(1).max(LIMITS.checkInsPerNight).optional(),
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
  joinQueue: endpoint({
    method: 'POST',
    path: '/api/clubs/:clubId/queue',
    summary: 'Add a team to Up Next; a repeat of its id adds nothing',
    access: 'player',
    params: clubParams,
    body: z.object({
      id: idSchema,
      sport: sportSchema,
      checkInIds: z.array(idSchema).min(1).max(2).refine(allDifferent, 'Choose two people'),
    }),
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
