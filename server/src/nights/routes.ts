import { api } from '@club-scoreboard/core';

import { write } from '../context';
import { type Feature, serve } from '../http/serve';
import { checkIn, checkInGuest, checkOut } from './checkIns';
import { closeNight, closeOverdueNights, currentTonight } from './sessions';

export const nights: Feature = {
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
  ],
  jobs: [{ everyMs: 30_000, run: closeOverdueNights }],
};
