import { api, type SignedIn } from '@club-scoreboard/core';

import { call } from './client/api';
import { refetchApi } from './client/queries';

/** The caller keeps `screenId` across retries, so that a lost reply cannot add a second screen. */
export interface ScreenIds {
  clubId: string;
  screenId: string;
}

export function addScreen(params: ScreenIds, stationId: string | null): Promise<SignedIn> {
  return call(api.addScreen, { params, body: { stationId } });
}

export async function pairScreen(
  params: ScreenIds,
  body: { code: string; stationId: string | null },
): Promise<void> {
  await call(api.pairScreen, { params, body });
  await refetchApi(api.listScreens);
}

export async function removeScreen(params: ScreenIds): Promise<void> {
  await call(api.removeScreen, { params });
  await refetchApi(api.listScreens);
}
