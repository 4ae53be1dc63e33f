import { api } from '@club-scoreboard/core';

import { type Context, write } from '../context';
import { type Feature, OK, serve } from '../http/serve';
import { redeem, sendCode } from './codes';
import { deleteAccount, rename } from './profile';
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
      await context.db.selectFrom('meta').select('format').execute();
      return { ...OK, demo: context.settings.mode === 'demo' };
    }),
    serve(api.requestSignIn, ({ context, body, ip }) => sendCode(context, body, ip)),
    serve(api.verifySignIn, ({ context, body }) => redeem(context, body)),
    serve(api.renewToken, ({ context, caller }) => renewSignIn(context, caller)),
    serve(api.signOut, async ({ context, caller }) => {
      await revokeSignIn(context, caller);
      return OK;
    }),
    serve(api.getMe, ({ context, caller }) => readUser(context, caller.userId)),
    serve(api.renameMe, ({ context, caller, body }) =>
      write(context, (tx) => rename(tx, caller.userId, body.displayName)),
    ),
    serve(api.deleteMe, async ({ context, caller }) => {
      await write(context, (tx) => deleteAccount(tx, caller.userId));
      return OK;
    }),
  ],
  jobs: [{ everyMs: 60 * 60_000, run: forgetExpired }],
};
