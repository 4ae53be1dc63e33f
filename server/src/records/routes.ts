import { api, type MatchRecord } from '@club-scoreboard/core';

import type { Caller } from '../accounts/signIns';
import { write } from '../context';
import type { Database } from '../database/open';
import type { MatchRow } from '../database/tables';
import { type Feature, serve } from '../http/serve';
import { presentMatch } from '../matches/present';
import { readMatch } from '../matches/rows';
import { readHeadToHead } from '../stats/tallies';
import { readChanges } from './changes';
import { addResult, correctResult, setVoided } from './corrections';
import { exportResults } from './export';
import { listMyMatches } from './myMatches';
import { listNights, readNight } from './nights';

async function presentRecord(db: Database, row: MatchRow, caller: Caller): Promise<MatchRecord> {
  const match = await presentMatch(db, row, caller);
  return {
    match,
    changes: await readChanges(db, row.id),
    headToHead: await readHeadToHead(db, row, match.players),
  };
}

export const records: Feature = {
  routes: [
    serve(api.listNights, ({ context, params, query }) =>
      listNights(context.db, params.clubId, query),
    ),
    serve(api.getNight, ({ context, params }) =>
      readNight(context.db, params.clubId, params.sessionId),
    ),
    serve(api.listMyMatches, ({ context, caller, query }) =>
      listMyMatches(context.db, caller.userId, query),
    ),
    serve(api.getMatchRecord, async ({ context: { db }, params, caller }) =>
      presentRecord(db, await readMatch(db, params.id), caller),
    ),
    serve(api.addResult, async ({ context, params, body, caller, membership }) => {
      const match = await write(context, (tx) => addResult(tx, membership, params, body));
      return presentRecord(context.db, match, caller);
    }),
    serve(api.correctResult, async ({ context, params, body, caller, membership }) => {
      const match = await write(context, (tx) =>
        correctResult(tx, membership, params.matchId, body.entries),
      );
      return presentRecord(context.db, match, caller);
    }),
    serve(api.setVoided, async ({ context, params, body, caller, membership }) => {
      const match = await write(context, (tx) =>
        setVoided(tx, membership, params.matchId, body.voided),
      );
      return presentRecord(context.db, match, caller);
    }),
    serve(api.exportResults, ({ context, params, query }) =>
      exportResults(context.db, params.clubId, query.sessionId),
    ),
  ],
};
