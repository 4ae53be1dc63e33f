import { api } from '@club-scoreboard/core';

import { write } from '../context';
import { type Feature, OK, serve } from '../http/serve';
import { collect, enterCode, forgetExpiredPairings, startPairing } from './pairing';
import { listScreens, placeScreen, removeScreen, signInScreen } from './screens';

export const screens: Feature = {
  routes: [
    serve(api.listScreens, ({ context, params }) => listScreens(context.db, params.clubId)),
    serve(api.addScreen, ({ context, params, body }) =>
      write(context, async (tx) => signInScreen(tx, await placeScreen(tx, { ...params, ...body }))),
    ),
    serve(api.pairScreen, async ({ context, caller, ip, params, body: { code, stationId } }) => {
      await enterCode(context, { userId: caller.userId, ip }, code, { ...params, stationId });
      return OK;
    }),
    serve(api.removeScreen, async ({ context, params }) => {
      await write(context, (tx) => removeScreen(tx, params.clubId, params.screenId));
      return OK;
    }),
    serve(api.startPairing, ({ context, ip }) => startPairing(context, ip)),
    serve(api.collectPairing, async ({ context, body }) => ({
      signedIn: await write(context, (tx) => collect(tx, body.secret)),
    })),
  ],
  jobs: [{ everyMs: 60 * 60_000, run: forgetExpiredPairings }],
};
