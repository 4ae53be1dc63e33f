import type { SignedIn } from '@club-scoreboard/core';
import { useStore } from 'zustand';

import { device } from './device';
import type { AccountState } from './sync/account';

export { CAN_CHOOSE_SERVER } from '@/services/platform/environment';

export function useAccount<Part>(select: (account: AccountState) => Part): Part {
  return useStore(device.account.store, select);
}

/** For code outside components. */
export const accountStore = device.account.store;

export const { setUser, setServerAddress } = device.account;
export const { signOut } = device;

export async function signIn(signedIn: SignedIn): Promise<void> {
  await device.account.signIn(signedIn);
  await device.loadMatches();
}
