import { router } from 'expo-router';

import {
  deleteMe,
  renameMe,
  requestSignIn,
  verifySignIn,
  type SignInProof,
} from '@/services/accounts';
import { setUser, signIn, signOut } from '@/stores/account';
import { setSentCode, type SentCode } from '@/stores/sentCode';

export async function askForCode({
  address,
  invitation,
}: Pick<SentCode, 'address' | 'invitation'>): Promise<void> {
  const answer = await requestSignIn({ ...address, invitation });
  setSentCode({ ...answer, address, invitation, at: Date.now() });
}

export async function signInWith(proof: SignInProof): Promise<void> {
  const signedIn = await verifySignIn(proof);
  // First, since it is stored under whoever was signed in when it was asked for.
  setSentCode(null);
  await signIn(signedIn);
}

export function openInvitation(code: string): void {
  router.dismissTo({ pathname: '/join', params: { code } });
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
