import { teamsToRejoin } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import { readNightRules } from '../../clubs/nightRules';
import type { Transaction } from '../../context';
import type { MatchRow, SessionRow } from '../../database/tables';
import { readTonight } from '../tonight';
import { appendEntry } from './changes';

/** Queues those who come off a finished match, if the club wants that. An Undo takes them out. */
export async function followWithQueue(
  tx: Transaction,
  session: SessionRow,
  { id: afterMatchId, status, sport, winner }: MatchRow,
): Promise<void> {
  if (status === 'live') {
    await tx.db
      .deleteFrom('queueEntries')
      .where((eb) => eb.and({ sessionId: session.id, afterMatchId }))
      .execute();
  }
  if (status !== 'finished' || !winner) return;
  const { winnerStays, rejoinQueue } = await readNightRules(tx.db, session.clubId);
  if (!winnerStays || !rejoinQueue) return;

  const tonight = await readTonight(tx, session.clubId);
  // A finish that arrives after its station was given up is not on the panel.
  const match = tonight.matches.find(({ id }) => id === afterMatchId);
  for (const checkInIds of match ? teamsToRejoin(tonight, match, winner) : []) {
    await appendEntry(tx, session, { id: randomUUID(), sport, checkInIds, afterMatchId });
  }
}
