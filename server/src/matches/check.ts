import { api } from '@club-scoreboard/core';

import { deviceOf, serve } from '../http/serve';

export const checkRoute = serve(api.checkMatches, ({ context: { db }, body, caller }) =>
  db
    .selectFrom('matches')
    .select(['id', 'version', 'status', 'lastSeq', 'scorerTurn'])
    .where('id', 'in', body.ids)
    .where('scorerId', '=', caller.userId)
    .where('scorerDevice', '=', deviceOf(caller))
    .execute(),
);
