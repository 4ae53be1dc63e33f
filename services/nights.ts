import { api, type Tonight } from '@club-scoreboard/core';

import { apiKey, queryClient, setApiData } from './client/queries';

export interface SavedTonight {
  tonight: Tonight;
  /** By the device's clock, where the panel's `serverTime` is the same instant by the server's. */
  savedAt: number;
}

function requestFor(clubId: string): { params: { clubId: string } } {
  return { params: { clubId } };
}

/** Puts the panel among the account's reads, which the device keeps to show offline. */
export function saveTonight(tonight: Tonight): void {
  setApiData(api.getTonight, requestFor(tonight.clubId), tonight);
}

export function readSavedTonight(clubId: string): SavedTonight | undefined {
  const saved = queryClient.getQueryState<Tonight>(apiKey(api.getTonight, requestFor(clubId)));
  return saved?.data && { tonight: saved.data, savedAt: saved.dataUpdatedAt };
}

export function dropSavedTonight(clubId: string): void {
  queryClient.removeQueries({ queryKey: apiKey(api.getTonight, requestFor(clubId)) });
}
