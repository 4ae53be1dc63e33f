import { api } from '@club-scoreboard/core';

import { write } from '../context';
import { type Feature, OK, serve } from '../http/serve';
import { addEntrant, deleteGroup, setWithdrawn, startGroup } from './changes';
import { listGroups } from './read';

export const groups: Feature = {
  routes: [
    serve(api.listGroups, ({ context, membership, query }) =>
      // A club screen sees only tonight.
      listGroups(context.db, membership.clubId, membership.screen ? undefined : query.sessionId),
    ),
    serve(api.startGroup, ({ context, params, body }) =>
      write(context, (tx) => startGroup(tx, params, body)),
    ),
    serve(api.deleteGroup, async ({ context, params }) => {
      await write(context, (tx) => deleteGroup(tx, params));
      return OK;
    }),
    serve(api.addEntrant, ({ context, params, body }) =>
      write(context, (tx) => addEntrant(tx, params, body.checkInIds)),
    ),
    serve(api.setWithdrawn, ({ context, params, body }) =>
      write(context, (tx) => setWithdrawn(tx, params, body.withdrawn)),
    ),
  ],
};
