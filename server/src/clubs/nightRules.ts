import type { NightRules } from '@club-scoreboard/core';

import type { Database } from '../database/open';
import type { ClubRow } from '../database/tables';

export const NIGHT_RULE_COLUMNS = [
  'winnerStays',
  'winnerStaysCap',
  'rejoinQueue',
  'usualGames',
] as const;

export function nightRulesOf(club: Pick<ClubRow, keyof NightRules>): NightRules {
  return {
    winnerStays: club.winnerStays === 1,
    winnerStaysCap: club.winnerStaysCap,
    rejoinQueue: club.rejoinQueue === 1,
    usualGames: JSON.parse(club.usualGames) as NightRules['usualGames'],
  };
}

export async function readNightRules(db: Database, clubId: string): Promise<NightRules> {
  const club = db.selectFrom('clubs').select(NIGHT_RULE_COLUMNS).where('id', '=', clubId);
  return nightRulesOf(await club.executeTakeFirstOrThrow());
}
