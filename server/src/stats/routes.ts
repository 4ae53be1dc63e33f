import { api } from '@club-scoreboard/core';

import { type Feature, serve } from '../http/serve';
import { readStats } from './read';

export const stats: Feature = {
  routes: [
    serve(api.getMyStats, ({ context, caller }) =>
      readStats(context.db, { userId: caller.userId }),
    ),
    serve(api.getClubStats, ({ context, params }) => readStats(context.db, params)),
  ],
};
