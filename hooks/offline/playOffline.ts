import {
  fillsEverySeat,
  playersIn,
  seatedPersonSchema,
  setupSchema,
  withoutCheckIn,
  type Person,
} from '@club-scoreboard/core';
import { router } from 'expo-router';
import { z } from 'zod';

import { newId } from '@/services/platform/ids';
import { startOfflineMatch } from '@/stores/matches';

const offlineLineUpSchema = z.object({ setup: setupSchema, players: z.array(seatedPersonSchema) });
export type OfflineLineUp = z.infer<typeof offlineLineUpSchema>;

/** The line-up in the offline seating screen's address, if it holds one. */
export function parseLineUp(text = ''): OfflineLineUp | undefined {
  try {
    return offlineLineUpSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Starts the match if its seats are full, and otherwise opens offline seating with them. */
export function playOffline(
  clubId: string,
  people: readonly Person[],
  lineUp: OfflineLineUp | undefined,
  how: 'navigate' | 'replace' = 'replace',
): void {
  const players = playersIn(people, lineUp?.players ?? []);
  if (lineUp && fillsEverySeat(players, lineUp.setup.teamSize)) {
    return router[how](`/match/${startOfflineMatch(clubId, lineUp.setup, players)}`);
  }
  router[how]({
    pathname: '/clubs/[clubId]/offline',
    params: {
      clubId,
      ...(lineUp && { lineUp: JSON.stringify(offlineLineUpSchema.parse(lineUp)) }),
    },
  });
}

export function newGuest(name: string): Person {
  return withoutCheckIn({ playerId: newId(), name, userId: null, guest: true }, Date.now());
}
