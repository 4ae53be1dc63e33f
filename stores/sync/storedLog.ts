import { z } from 'zod';

import { storedAs, type Upgrades } from '@/services/platform/storage';

import type { MatchLog } from './log';

// These schemas share nothing with the API's, so that a change there leaves stored logs readable.

const setup = z.object({ sport: z.string(), format: z.string(), teamSize: z.int() });
const player = z.looseObject({
  seat: z.string(),
  name: z.string(),
  userId: z.string().nullable(),
  checkInId: z.string().nullable(),
});

const format1Log = z.looseObject({
  setup: setup.loose(),
  players: z.array(player),
  club: z.looseObject({ id: z.string(), sessionId: z.string() }).nullable(),
  startedAt: z.number(),
  mySeat: z.string().nullable(),
  scorerTurn: z.int(),
  created: z.boolean(),
  events: z.array(z.looseObject({ seq: z.int(), at: z.number(), type: z.string() })),
  ackedSeq: z.int(),
  lostAt: z.number().nullable(),
  marks: z.looseObject({}),
});

const format2Log = format1Log.extend({
  correction: z.object({ setup, entries: z.array(z.object({ type: z.string() })) }).nullable(),
  version: z.int(),
  unsentEdits: z.array(z.string()),
  refusal: z.object({ code: z.string(), message: z.string() }).nullable(),
  declinedBy: z.string().nullable(),
});

export const storedLogSchema = z.object({
  /** Each write has its own, so that a tab can tell that another has written. */
  stamp: z.string(),
  log: storedAs<MatchLog>(format2Log),
  /** Set by an upgrade that would not come out the same another time. */
  rewrite: z.boolean().optional(),
});

/** Format 1 did not record who had declined a game, so that is taken to be `userId`. */
export function logUpgrades(userId: string | null): Upgrades {
  return {
    1: z.object({ stamp: z.string(), log: format1Log }).transform(({ stamp, log }) => {
      const { offered, players, ...kept } = log;
      return {
        stamp,
        rewrite: Boolean(offered),
        log: {
          ...kept,
          players: players.map((seated) => ({
            ...seated,
            playerId: log.club ? (seated.userId ?? seated.checkInId) : null,
            guest: log.club !== null && seated.userId === null,
          })),
          correction: null,
          version: 0,
          unsentEdits: [],
          refusal: null,
          declinedBy: offered ? userId : null,
        },
      };
    }),
  };
}
