import type { accountApi } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import { ACCOUNTS, ANYONE, bare, type Permissions } from './shared';

export const accountPermissions: Permissions<typeof accountApi> = {
  health: [[ANYONE, bare]],
  getCountryCode: [[ANYONE, () => ({ query: { region: 'GB' } })]],
  requestSignIn: [[ANYONE, () => ({ body: { email: `${randomUUID()}@example.org` } })]],
  verifySignIn: [[ANYONE, () => ({ body: { phone: '+447700900123', code: '000000' } })]],
  renewToken: [[ACCOUNTS, bare]],
  signOut: [[ACCOUNTS, bare]],
  getMe: [[ACCOUNTS, bare]],
  renameMe: [[ACCOUNTS, () => ({ body: { displayName: 'Renamed' } })]],
  deleteMe: [[ACCOUNTS, bare]],
};
