import { api } from '@club-scoreboard/core';

import { write } from '../../context';
import { deviceOf, type Route, serve } from '../../http/serve';
import { presentMatch } from '../../matches/present';
import { cancelSeating } from './cancel';
import { freeStation } from './release';
import { seatPlayers } from './seat';

export const seatingRoutes: Route[] = [
  serve(api.seatPlayers, async ({ context, caller, membership, params, body }) => {
    const seater = { ...membership, deviceId: deviceOf(caller) };
    const match = await write(context, (tx) => seatPlayers(tx, seater, params.matchId, body));
    return presentMatch(context.db, match, caller);
  }),
  serve(api.cancelSeating, async ({ context, caller, membership, params }) => ({
    previousMatchId: await write(context, (tx) =>
      cancelSeating(tx, { ...membership, deviceId: caller.deviceId }, params.matchId),
    ),
  })),
  serve(api.freeStation, ({ context, membership, params }) =>
    write(context, (tx) => freeStation(tx, membership, params.matchId)),
  ),
];
