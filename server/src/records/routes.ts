import { api, type MatchRecord } from '@club-scoreboard/core';

import type { Caller } from '../http/authenticate';
import { write } from '../context';
import type { Database } from '../database/open';
import type { MatchRow } from '../database/tables';
import { deviceOf, type Feature, OK, serve } from '../http/serve';
import { correctCasualMatch, markMySeat } from '../matches/casual';
import { readChanges } from '../matches/changes';
import { presentMatch } from '../matches/present';
import { readMatch } from '../matches/rows';
import { readHeadToHead } from '../stats/headToHead';
import { addResult, correctResult, setVoided } from './corrections';
import { exportResults } from './export';
import { listMyMatches, listPlayerMatches } from './matchLists';
import { listNights, readNight } from './nights';
import { receiveOfflineMatch } from './offline/receive';
import { decideWaitingMatch, listWaitingMatches } from './offline/waiting';
import { addPastNight, changeNightDate, deleteEmptyNight } from './pastNights';

async function readNightOf(db: Database, { sessionId }: MatchRow): Promise<MatchRecord['night']> {
  const night = await db
    .selectFrom('sessions')
    .innerJoin('clubs', 'clubs.id', 'sessions.clubId')
    .select(['date', 'name as clubName'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  return night ?? null;
}

async function presentRecord(db: Database, row: MatchRow, caller: Caller): Promise<MatchRecord> {
  const match = await presentMatch(db, row, caller);
  return {
    match,
    night: await readNightOf(db, row),
    changes: await readChanges(db, row),
    headToHead: await readHeadToHead(db, row),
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
    serve(api.addPastNight, async ({ context, params, body, membership }) => {
      const id = await write(context, (tx) => addPastNight(tx, membership, body.date));
      return readNight(context.db, params.clubId, id);
    }),
    serve(api.changeNightDate, async ({ context, params: { clubId, sessionId }, body }) => {
      await write(context, (tx) => changeNightDate(tx, clubId, sessionId, body.date));
      return readNight(context.db, clubId, sessionId);
    }),
    serve(api.deleteEmptyNight, async ({ context, params }) => {
      await write(context, (tx) => deleteEmptyNight(tx, params.clubId, params.sessionId));
      return OK;
    }),
    serve(api.sendOfflineMatch, async ({ context, params, body, caller, membership }) => {
      const sender = { ...membership, deviceId: deviceOf(caller) };
      const match = await write(context, (tx) =>
        receiveOfflineMatch(tx, sender, params.matchId, body),
      );
      return { match: match && (await presentMatch(context.db, match, caller)) };
    }),
    serve(api.listWaitingMatches, ({ context, params }) =>
      listWaitingMatches(context.db, params.clubId),
    ),
    serve(api.decideWaitingMatch, async ({ context, params, body, membership }) => {
      await write(context, (tx) =>
        decideWaitingMatch(tx, membership, params.matchId, body.accepted),
      );
      return OK;
    }),
    serve(api.listMyMatches, ({ context, caller, query }) =>
      listMyMatches(context.db, caller.userId, query),
    ),
    serve(api.listPlayerMatches, ({ context, params, query }) =>
      listPlayerMatches(context.db, params, query),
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
        correctResult(tx, membership, params.matchId, body),
      );
      return presentRecord(context.db, match, caller);
    }),
    serve(api.setVoided, async ({ context, params, body, caller, membership }) => {
      const match = await write(context, (tx) =>
        setVoided(tx, membership, params.matchId, body.voided),
      );
      return presentRecord(context.db, match, caller);
    }),
    serve(api.correctCasualMatch, async ({ context, params, body, caller }) => {
      const match = await write(context, (tx) =>
        correctCasualMatch(tx, caller.userId, params.id, body),
      );
      return presentRecord(context.db, match, caller);
    }),
    serve(api.markMySeat, async ({ context, params, body, caller }) => {
      const match = await write(context, (tx) =>
        markMySeat(tx, caller.userId, params.id, body.seat),
      );
      return presentRecord(context.db, match, caller);
    }),
    serve(api.exportResults, ({ context, params, query }) =>
      exportResults(context.db, params.clubId, query),
    ),
  ],
};
