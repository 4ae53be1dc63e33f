import { api } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import { TestUser } from './server';

/** A station's screen, or with a null `stationId` a wall. */
export async function addScreen(
  staff: TestUser,
  clubId: string,
  stationId: string | null,
  screenId: string = randomUUID(),
): Promise<TestUser> {
  const request = { params: { clubId, screenId }, body: { stationId } };
  return new TestUser(staff.url, await staff.call(api.addScreen, request));
}
