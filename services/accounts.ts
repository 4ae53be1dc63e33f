import {
  api,
  type RequestOf,
  type ResponseOf,
  type SignedIn,
  type User,
} from '@club-scoreboard/core';

import { call } from './client/api';

export type SignInProof = RequestOf<typeof api.verifySignIn>['body'];

export function requestSignIn(
  body: RequestOf<typeof api.requestSignIn>['body'],
): Promise<ResponseOf<typeof api.requestSignIn>> {
  return call(api.requestSignIn, { body });
}

export function verifySignIn(proof: SignInProof): Promise<SignedIn> {
  return call(api.verifySignIn, { body: proof });
}

export function renameMe(displayName: string): Promise<User> {
  return call(api.renameMe, { body: { displayName } });
}

export async function deleteMe(): Promise<void> {
  await call(api.deleteMe);
}
