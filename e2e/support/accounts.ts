import { api, type User } from '@club-scoreboard/core';
import { expect } from '@playwright/test';
import { randomInt } from 'node:crypto';

import { TestClient } from '../../server/src/testing/client';
import type { AppServer } from './server';

/** A signed-in user on the API, for setting a test up: `asha.call(api.joinClub, { body })`. */
export class Account extends TestClient {
  constructor(
    readonly server: AppServer,
    token: string,
    readonly phone: string,
    public user: User,
  ) {
    super(server.url, token);
  }

  get id() {
    return this.user.id;
  }
}

export function newPhone() {
  return `+447${randomInt(1e8, 1e9)}`;
}

/** Runs `request`, and reads the code and the link that the server then prints. */
export async function printedSignIn(
  server: AppServer,
  address: string,
  request: () => Promise<unknown>,
) {
  const from = server.output.length;
  await request();
  const line = () =>
    server.output
      .slice(from)
      .split('\n')
      .slice(0, -1)
      .find((text) => text.includes(`for ${address}:`));
  await expect.poll(line).toBeDefined();
  return { code: /: (\d{6})/.exec(line()!)![1]!, link: /http\S+/.exec(line()!)?.[0] ?? '' };
}

export async function signInByApi(server: AppServer, phone: string) {
  const anonymous = new TestClient(server.url);
  const request = () => anonymous.call(api.requestSignIn, { body: { phone } });
  const code =
    server.mode === 'demo' ? '000000' : (await printedSignIn(server, phone, request)).code;
  const { token, user } = await anonymous.call(api.verifySignIn, { body: { phone, code } });
  return new Account(server, token, phone, user);
}

export async function createAccount(server: AppServer, displayName: string) {
  const account = await signInByApi(server, newPhone());
  account.user = await account.call(api.renameMe, { body: { displayName } });
  return account;
}
