import type { SignedIn } from '@club-scoreboard/core';
import { router } from 'expo-router';

import { addScreen, type ScreenIds } from '@/services/screens';
import { signIn } from '@/stores/account';
import { sendPending } from '@/stores/matches';

export { pairScreen, removeScreen, type ScreenIds } from '@/services/screens';

/** Ends the sign-in of whoever is on the device, and leaves none of their pages to go back to. */
export async function becomeScreen(signedIn: SignedIn): Promise<void> {
  await signIn(signedIn);
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}

export async function turnIntoScreen(ids: ScreenIds, stationId: string | null): Promise<void> {
  // The account's own scores can leave only while it is signed in.
  await sendPending();
  await becomeScreen(await addScreen(ids, stationId));
}
