import { api } from '@club-scoreboard/core';

import type { Caller } from '../http/authenticate';
import { write } from '../context';
import { deviceOf, type Feature, OK, serve } from '../http/serve';
import { createCasualMatch, listLiveCasualMatches } from './casual';
import { checkRoute } from './check';
import { deleteCasualMatch, deleteMatchesOfDeletedAccounts } from './deleteCasual';
import { postEvents } from './postEvents';
import { presentMatch, presentSummaries } from './present';
import { readMatch } from './rows';
import { type Scorer, takeOver } from './scorer';

export function scorerOf(caller: Caller): Required<Scorer> {
  return { userId: caller.userId, deviceId: deviceOf(caller) };
}

export const eventsRoute = serve(
  api.postEvents,
  async ({ context, params, body, caller, membership }) => ({
    ackedSeq: await postEvents(context, params.id, scorerOf(caller), body, membership),
  }),
);

export const matches: Feature = {
  routes: [
    serve(api.createCasualMatch, async ({ context, params, body, caller }) => {
      const scorer = scorerOf(caller);
      const match = await write(context, (tx) => createCasualMatch(tx, params.id, scorer, body));
      return presentMatch(context.db, match, caller);
    }),
    serve(api.deleteCasualMatch, async ({ context, params, caller }) => {
      await write(context, (tx) => deleteCasualMatch(tx, caller.userId, params.id));
      return OK;
    }),
    serve(api.getMatch, async ({ context: { db }, params, caller }) =>
      presentMatch(db, await readMatch(db, params.id), caller),
    ),
    eventsRoute,
    checkRoute,
    serve(api.takeOverMatch, async ({ context, params, body, caller, membership }) => {
      const match = await write(context, (tx) =>
        takeOver(tx, params.id, scorerOf(caller), membership, body.scorerTurn),
      );
      return presentMatch(context.db, match, caller);
    }),
    serve(api.listLiveCasualMatches, async ({ context: { db }, caller }) =>
      presentSummaries(db, await listLiveCasualMatches(db, caller.userId)),
    ),
  ],
  jobs: [{ everyMs: 10 * 60_000, run: deleteMatchesOfDeletedAccounts }],
};
