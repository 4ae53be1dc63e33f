import { api } from '@club-scoreboard/core';

import type { Context } from '../context';
import { checkWritable } from '../database/writable';
import { type Feature, OK, serve } from '../http/serve';
import { redeem, sendCode } from './codes';
import { deviceFrom, rememberDevice } from './knownDevices';
import { countryCodeOf } from './phoneNumbers';
import { renewSignIn, revokeSignIn } from './signIns';
import { readUser } from './users';

async function forgetExpired({ db, now }: Context): Promise<void> {
  for (const table of ['signIns', 'signInCodes', 'allowances'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now()).execute();
  }
}

export const accounts: Feature = {
  routes: [
    serve(api.health, async ({ context }) => {
      await checkWritable(context.db);
      return { ...OK, demo: context.settings.mode === 'demo' };
    }),
    serve(api.getCountryCode, async ({ context, query }) => ({
      countryCode: countryCodeOf(context, query.region),
    })),
    serve(api.requestSignIn, ({ context, body, ip, deviceId }) =>
      sendCode(context, body, { ip, deviceId: deviceFrom(deviceId) }),
    ),
    serve(api.verifySignIn, ({ context, body, deviceId }) =>
      redeem(context, body, deviceFrom(deviceId)),
    ),
    // These two also make known a device that signed in under format 1.
    serve(api.renewToken, async ({ context, caller }) => {
      await rememberDevice(context, caller.userId, deviceFrom(caller.deviceId));
      return renewSignIn(context, caller);
    }),
    serve(api.signOut, async ({ context, caller }) => {
      await revokeSignIn(context, caller);
      await rememberDevice(context, caller.userId, deviceFrom(caller.deviceId));
      return OK;
    }),
    serve(api.getMe, ({ context, caller }) => readUser(context, caller.userId)),
  ],
  jobs: [{ everyMs: 60 * 60_000, run: forgetExpired }],
};
