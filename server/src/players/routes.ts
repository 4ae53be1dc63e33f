import { api } from '@club-scoreboard/core';

import { lockClub, tellClub } from '../live/changes';
import { type Context, type Transaction, write } from '../context';
import { type Feature, serve } from '../http/serve';
import { addPlayers } from './add';
import { listPlayers, readPlayer } from './list';
import { mergePlayers, undoMerge } from './merge';
import { saveRegular, setArchived } from './regulars';

/** Names and results may both change, in the records and on tonight's panel. */
function changePlayers<Answer>(
  context: Context,
  clubId: string,
  change: (tx: Transaction) => Promise<Answer>,
): Promise<Answer> {
  return write(context, async (tx) => {
    await lockClub(tx, clubId);
    const answer = await change(tx);
    await tx.reactions.clubChanged(tx, clubId);
    tellClub(tx, clubId, 'members');
    return answer;
  });
}

export const players: Feature = {
  routes: [
    serve(api.listPlayers, ({ context, params }) => listPlayers(context.db, params.clubId)),
    serve(api.addRegulars, ({ context, params: { clubId }, body }) =>
      changePlayers(context, clubId, async ({ db }) => {
        await addPlayers(db, clubId, 'regular', body.players);
        return listPlayers(db, clubId);
      }),
    ),
    serve(api.savePlayer, ({ context, params: { clubId, playerId }, body }) =>
      changePlayers(context, clubId, async ({ db }) => {
        await saveRegular(db, clubId, { playerId, ...body });
        return readPlayer(db, clubId, playerId);
      }),
    ),
    serve(api.setPlayerArchived, ({ context, params: { clubId, playerId }, body }) =>
      changePlayers(context, clubId, async (tx) => {
        await setArchived(tx, clubId, playerId, body.archived);
        return readPlayer(tx.db, clubId, playerId);
      }),
    ),
    serve(api.mergePlayer, ({ context, params: { clubId, playerId }, body }) =>
      changePlayers(context, clubId, async ({ db }) =>
        readPlayer(db, clubId, await mergePlayers(db, clubId, playerId, body.into)),
      ),
    ),
    serve(api.undoMerge, ({ context, params: { clubId, playerId } }) =>
      changePlayers(context, clubId, async ({ db }) => {
        await undoMerge(db, clubId, playerId);
        return readPlayer(db, clubId, playerId);
      }),
    ),
  ],
};
