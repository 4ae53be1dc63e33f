import { otherSide } from '@club-scoreboard/core';

import { batches } from '../database/batches';
import type { Database } from '../database/open';
import { digestOf, type Fingerprint } from './earlier';
import type { Result } from './sheet/reading';
import { flipped } from './sheet/scores';

/** Made of what the sheet says, so no answer, rename or correction changes it. */
export function fingerprintOf({ matchId, date, sides, games, winner, setup }: Result): Fingerprint {
  if (matchId) return [digestOf(matchId), null];
  const names = [winner, otherSide(winner)].map((side) => sides[side].map(({ key }) => key).sort());
  const result = JSON.stringify([setup.sport, names, winner === 'A' ? games : flipped(games)]);
  return [
    digestOf(date.written + result),
    date.written && date.iso ? digestOf(date.iso + result) : null,
  ];
}

/** Each earlier result stands for one row, so a third identical row is new if two were imported. */
export function findRepeats(fingerprints: Fingerprint[], earlier: Fingerprint[]): Set<Fingerprint> {
  const matched = new Set<Fingerprint>();
  for (const part of [0, 1]) {
    const unmatched = new Map<unknown, Fingerprint[]>();
    for (const old of earlier) {
      if (!old[part] || matched.has(old)) continue;
      if (!unmatched.get(old[part])?.push(old)) unmatched.set(old[part], [old]);
    }
    for (const fingerprint of fingerprints) {
      const old = !matched.has(fingerprint) && unmatched.get(fingerprint[part])?.pop();
      if (old) matched.add(old).add(fingerprint);
    }
  }
  return new Set(fingerprints.filter((fingerprint) => matched.has(fingerprint)));
}

/** Those matches of an export that came from this very club. */
export async function findOwnMatches(
  db: Database,
  clubId: string,
  results: Result[],
): Promise<Set<string | undefined>> {
  const own = new Set<string>();
  for (const ids of batches(results.flatMap(({ matchId }) => matchId ?? []))) {
    const rows = await db
      .selectFrom('matches')
      .select(['id', 'clubId'])
      .where('id', 'in', ids)
      .execute();
    for (const row of rows) if (row.clubId === clubId) own.add(row.id);
  }
  return own;
}
