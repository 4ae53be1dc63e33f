import { router } from 'expo-router';

import { deleteMe, renameMe, verifySignIn, type SignInProof } from '@/services/accounts';
import { setUser, signIn, signOut } from '@/stores/account';

export { requestSignIn, type Delivery, type SignInAddress } from '@/services/accounts';

export async function signInWith(proof: SignInProof): Promise<void> {
  await signIn(await verifySignIn(proof));
}

export async function saveDisplayName(name: string): Promise<void> {
  setUser(await renameMe(name));
}

/** Goes to Home first, so that the next sign-in starts there. */
export async function leaveAccount({ deleted = false } = {}): Promise<void> {
  router.navigate('/');
  await signOut({ deleted });
}

export async function deleteAccount(): Promise<void> {
  await deleteMe();
  await leaveAccount({ deleted: true });
}
