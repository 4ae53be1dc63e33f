import {
  api,
  type RequestOf,
  type ResponseOf,
  type SignedIn,
  type User,
} from '@club-scoreboard/core';

import { call } from './client/api';

export type SignInAddress = RequestOf<typeof api.requestSignIn>['body'];
export type SignInProof = RequestOf<typeof api.verifySignIn>['body'];
export type Delivery = ResponseOf<typeof api.requestSignIn>['delivery'];

export async function requestSignIn(address: SignInAddress): Promise<Delivery> {
  return (await call(api.requestSignIn, { body: address })).delivery;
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
