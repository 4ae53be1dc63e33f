import { api, type Tonight } from '@club-scoreboard/core';

import { apiKey, queryClient, setApiData } from './client/queries';

function keyOf(clubId: string): readonly unknown[] {
  return apiKey(api.getTonight, { params: { clubId } });
}

/** Panels are kept among the account's reads, which the device saves to show offline. */
export const savedPanels = {
  save(tonight: Tonight): void {
    setApiData(api.getTonight, { params: { clubId: tonight.clubId } }, tonight);
  },
  read(clubId: string): { tonight: Tonight; savedAt: number } | undefined {
    const saved = queryClient.getQueryState<Tonight>(keyOf(clubId));
    return saved?.data && { tonight: saved.data, savedAt: saved.dataUpdatedAt };
  },
  drop(clubId: string): void {
    queryClient.removeQueries({ queryKey: keyOf(clubId) });
  },
};
