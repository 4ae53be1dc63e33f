import { api } from '@club-scoreboard/core';

import { type Feature, serve } from '../http/serve';
import { readMyStats } from './account';
import { readClubStats } from './club';
import { readPlayerRecord } from './player';

export const stats: Feature = {
  routes: [
    serve(api.getMyStats, ({ context, caller }) => readMyStats(context, caller.userId)),
    serve(api.getClubStats, ({ context, params, query }) =>
      readClubStats(context.db, params.clubId, query),
    ),
    serve(api.getPlayer, ({ context, params }) =>
      readPlayerRecord(context.db, params.clubId, params.playerId),
    ),
  ],
};
