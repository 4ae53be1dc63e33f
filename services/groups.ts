import { api, type NewGroup } from '@club-scoreboard/core';

import { call } from './client/api';
import { refetchApi } from './client/queries';

export interface GroupIds {
  clubId: string;
  groupId: string;
}

/** The caller keeps the id across retries, so that a lost reply cannot start two. */
export async function startGroup(params: GroupIds, body: NewGroup): Promise<void> {
  await call(api.startGroup, { params, body });
  await refetchApi(api.listGroups);
}

export async function deleteGroup(params: GroupIds): Promise<void> {
  await call(api.deleteGroup, { params });
  await refetchApi(api.listGroups);
}

export async function addEntrant(params: GroupIds, checkInIds: string[]): Promise<void> {
  await call(api.addEntrant, { params, body: { checkInIds } });
  await refetchApi(api.listGroups);
}

export async function setWithdrawn(
  ids: GroupIds,
  checkInId: string,
  withdrawn: boolean,
): Promise<void> {
  await call(api.setWithdrawn, { params: { ...ids, checkInId }, body: { withdrawn } });
  await refetchApi(api.listGroups);
}
