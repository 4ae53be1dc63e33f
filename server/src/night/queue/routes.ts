import { api } from '@club-scoreboard/core';

import { write } from '../../context';
import { type Route, serve } from '../../http/serve';
import { joinQueue, leaveQueue, moveQueueEntry } from './changes';
import { markGone } from './gone';

export const queueRoutes: Route[] = [
  serve(api.joinQueue, ({ context, membership, body }) =>
    write(context, (tx) => joinQueue(tx, membership, body)),
  ),
  serve(api.leaveQueue, ({ context, membership, params }) =>
    write(context, (tx) => leaveQueue(tx, membership, params.entryId)),
  ),
  serve(api.markGone, ({ context, membership, params, body }) =>
    write(context, (tx) => markGone(tx, membership, params.matchId, body.checkInIds)),
  ),
  serve(api.moveQueueEntry, ({ context, params, body }) =>
    write(context, (tx) => moveQueueEntry(tx, params.clubId, params.entryId, body.position)),
  ),
];
