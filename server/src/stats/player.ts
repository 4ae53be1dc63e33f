import {
  LAST_RESULTS,
  type Meetings,
  type PlayerRecord,
  type Sport,
  type SportRecord,
} from '@club-scoreboard/core';

import type { Database } from '../database/open';
import { requireKept } from '../players/find';
import { readPlayer } from '../players/list';
import { type OwnResult, readResults, tallyBy, totalOf } from './ownResults';

async function readLastResults(
  db: Database,
  player: number,
  sport: Sport,
): Promise<SportRecord['lastResults']> {
  const own = db.selectFrom('results').where((eb) => eb.and({ player, 'results.sport': sport }));
  // Only the matches of their last nights are looked up, for their order within a night.
  const lastNights = own.select('date').orderBy('date', 'desc').limit(LAST_RESULTS);
  const rows = await own
    .select(['matchId', 'date', 'won'])
    .where('date', 'in', lastNights)
    .orderBy('date', 'desc')
    .orderBy(
      (eb) => eb.selectFrom('matches').select('startedAt').whereRef('id', '=', 'results.matchId'),
      'desc',
    )
    .orderBy('matchId', 'desc')
    .limit(LAST_RESULTS)
    .$narrowType<{ date: string }>()
    .execute();
  return rows.map((row) => ({ ...row, won: row.won === 1 }));
}

export async function readPlayerRecord(
  db: Database,
  clubId: string,
  playerId: string,
): Promise<PlayerRecord> {
  const { id, resultKey } = await requireKept(db, clubId, playerId);
  const everyone = await db
    .selectFrom('players')
    .select(['resultKey', 'id as playerId', 'userId', 'shownName as name', 'kind'])
    .where('clubId', '=', clubId)
    .execute();
  const byKey = new Map(everyone.map((player) => [player.resultKey as number | null, player]));

  const inSport = async (sport: Sport): Promise<SportRecord> => {
    const results = await readResults(db, [resultKey], sport);
    const meetings = (...roles: (keyof OwnResult)[]): Meetings[] =>
      [...tallyBy(results, (result) => roles.map((role) => byKey.get(result[role])))]
        .map(([{ playerId, userId, name, kind }, tally]) => {
          return { playerId, userId, name, guest: kind === 'guest', ...tally };
        })
        .sort((a, b) => b.wins + b.losses - (a.wins + a.losses) || (a.name < b.name ? -1 : 1));
    return {
      ...totalOf(results),
      lastResults: await readLastResults(db, resultKey, sport),
      partners: meetings('partner'),
      opponents: meetings('opponent', 'secondOpponent'),
    };
  };
  const sports = { tt: await inSport('tt'), carrom: await inSport('carrom') };
  return { ...(await readPlayer(db, clubId, id)), sports };
}
