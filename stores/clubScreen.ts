import type { User } from '@club-scoreboard/core';

import { accountStore, useAccount } from './account';

export type ScreenPlace = NonNullable<User['screen']>;

/** Where this device stands if it is a club screen. A wall has no station. */
export function useClubScreen(): ScreenPlace | undefined {
  return useAccount((account) => account.user?.screen);
}

export function isClubScreen(): boolean {
  return accountStore.getState().user?.screen !== undefined;
}
