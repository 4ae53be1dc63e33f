import { api, type SavedImport, shownName } from '@club-scoreboard/core';

import type { Database } from '../database/open';
import { type Feature, OK, serve } from '../http/serve';
import { nameInClub } from '../players/names';
import { inTurn } from './inTurn';
import { planImport, previewOf } from './plan';
import { saveImport } from './save';
import { takeBack, takeBackUnfinished } from './takeBack';

async function listImports(db: Database, clubId: string): Promise<SavedImport[]> {
  const rows = await db
    .selectFrom('imports')
    .select(['id', 'added', 'firstDate', 'lastDate', 'changedAt as at'])
    .select(nameInClub('imports.clubId', 'imports.userId').as('by'))
    .where((eb) => eb.and({ clubId, state: 'saved' }))
    .orderBy('changedAt', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, by: shownName(row.by) }));
}

export const imports: Feature = {
  routes: [
    serve(api.previewImport, async ({ context, params, query, body }) => {
      const plan = await inTurn(
        () => planImport(context, params.clubId, { query, body }),
        body.file.length,
      );
      return previewOf(plan, context.now());
    }),
    serve(api.saveImport, async ({ context, membership, params, query, body }) => ({
      added: await inTurn(
        () => saveImport(context, membership, params.importId, { query, body }),
        body.file.length,
      ),
    })),
    serve(api.listImports, ({ context, params }) => listImports(context.db, params.clubId)),
    serve(api.takeBackImport, async ({ context, params }) => {
      await inTurn(() => takeBack(context, params.clubId, params.importId));
      return OK;
    }),
  ],
  jobs: [{ everyMs: 15_000, run: (context) => inTurn(() => takeBackUnfinished(context)) }],
};
