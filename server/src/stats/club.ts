import {
  byWinRate,
  byWins,
  CHEMISTRY_PAIRS,
  type NamedPlayer,
  type Period,
  type Sport,
  type SportStats,
  type Stats,
} from '@club-scoreboard/core';

import type { Database } from '../database/open';
import { isActive } from '../players/find';
import { readPlayerFigures } from './playerFigures';

/** Of the club's present members and regulars. */
export async function readClubStats(db: Database, clubId: string, period: Period): Promise<Stats> {
  const listed = await db
    .selectFrom('players')
    .select(['id', 'userId', 'shownName', 'resultKey', 'resultsVersion'])
    .where('clubId', '=', clubId)
    .where('kind', '!=', 'guest')
    .where(isActive('players'))
    .orderBy('name')
    .orderBy('id')
    .execute();
  const figures = await readPlayerFigures(db, clubId, listed, period);
  const rows = listed.flatMap(({ id, userId, shownName, resultKey }) => {
    const own = figures.get(resultKey);
    return own ? { own, named: { playerId: id, userId, name: shownName } } : [];
  });
  const names = new Map<number, NamedPlayer>(rows.map(({ own, named }) => [own.resultKey, named]));

  const inSport = (sport: Sport): SportStats => ({
    players: rows
      .map(({ own, named }) => ({
        wins: own[`${sport}Wins`],
        losses: own[`${sport}Losses`],
        queens: sport === 'carrom' ? (own.queens ?? 0) : 0,
        ...named,
      }))
      .filter(({ wins, losses }) => wins + losses > 0)
      .sort(byWins),
    pairs: rows
      .flatMap(({ own }) => own.pairs)
      .filter((pair) => pair.sport === sport && names.has(pair.partner))
      .sort((a, b) => byWinRate(a, b) || a.player - b.player || a.partner - b.partner)
      .slice(0, CHEMISTRY_PAIRS)
      .map(({ wins, losses, player, partner }) => ({
        wins,
        losses,
        players: [player, partner].flatMap((key) => names.get(key) ?? []),
      })),
  });
  return { tt: inSport('tt'), carrom: inSport('carrom') };
}
