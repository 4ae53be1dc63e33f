import { api } from '@club-scoreboard/core';

import { write } from '../context';
import { type Feature, serve } from '../http/serve';
import { checkIn, checkInGuest, checkOut } from './checkIns';
import { queueRoutes } from './queue/routes';
import { reopenNight } from './reopen';
import { seatingRoutes } from './seating/routes';
import { closeNight, closeOverdueNights, currentTonight } from './sessions';

export const night: Feature = {
  routes: [
    serve(api.getTonight, ({ context, params }) => currentTonight(context, params.clubId)),
    serve(api.checkIn, ({ context, membership, body }) =>
      write(context, (tx) => checkIn(tx, membership, body)),
    ),
    serve(api.checkInGuest, ({ context, membership, body }) =>
      write(context, (tx) => checkInGuest(tx, membership, body)),
    ),
    serve(api.checkOut, ({ context, membership, params }) =>
      write(context, (tx) => checkOut(tx, membership, params.checkInId)),
    ),
    serve(api.closeNight, ({ context, params }) =>
      write(context, (tx) => closeNight(tx, params.clubId, params.sessionId)),
    ),
    serve(api.reopenNight, ({ context, params }) =>
      write(context, (tx) => reopenNight(tx, params.clubId, params.sessionId)),
    ),
    ...queueRoutes,
    ...seatingRoutes,
  ],
  jobs: [{ everyMs: 30_000, run: closeOverdueNights }],
};
