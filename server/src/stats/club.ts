import {
  byWinRate,
  byWins,
  CHEMISTRY_MIN_MATCHES,
  CHEMISTRY_PAIRS,
  type NamedPlayer,
  type Period,
  type Sport,
  type SportStats,
  type Stats,
  type Tally,
} from '@club-scoreboard/core';

import type { Database } from '../database/open';
import { isActive } from '../players/find';
import { countIn, type Outcomes, readResultDays } from './resultDays';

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
  const daysByKey = await readResultDays(db, listed);
  const rows = listed.flatMap(({ id, userId, shownName, resultKey }) => {
    const own = daysByKey.get(resultKey);
    return own ? { own, named: { playerId: id, userId, name: shownName } } : [];
  });
  const names = new Map<number, NamedPlayer>(rows.map(({ own, named }) => [own.resultKey, named]));
  const count = countIn(period);
  const tallyOf = ({ won, lost }: Outcomes): Tally => ({ wins: count(won), losses: count(lost) });

  const inSport = (sport: Sport): SportStats => ({
    players: rows
      .map(({ own, named }) => ({
        queens: (sport === 'carrom' ? own.queens : []).reduce(
          (sum, { queens, days }) => sum + queens * count(days),
          0,
        ),
        ...tallyOf(own.sports[sport]),
        ...named,
      }))
      .filter(({ wins, losses }) => wins + losses > 0)
      .sort(byWins),
    pairs: rows
      .flatMap(({ own }) =>
        own.pairs
          .filter((pair) => pair.sport === sport && names.has(pair.partner))
          .map((pair) => ({ player: own.resultKey, partner: pair.partner, ...tallyOf(pair) })),
      )
      .filter(({ wins, losses }) => wins + losses >= CHEMISTRY_MIN_MATCHES)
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
