import type { Transaction } from './context';
import { memberLeft, retireStations, userRenamed } from './night/clubChanges';
import { followMatch } from './night/followMatch';
import { publishTonight } from './night/tonight';
import type { Reactions } from './reactions';
import { storeResult } from './records/results';

export const reactions: Reactions<Transaction> = {
  async matchChanged(tx, before, after) {
    await storeResult(tx, before, after);
    await followMatch(tx, before, after);
  },
  clubChanged: publishTonight,
  memberLeft,
  stationsRemoved: retireStations,
  userRenamed,
};
