import { LIMITS, type NameChange } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import type { Database } from '../database/open';
import { listPlayers } from '../players/list';
import { Refusal } from '../Refusal';
import { digestOf, type ImportedName } from './earlier';
import { best } from './sheet/cells';
import { keyOf } from './sheet/names';
import type { Named } from './sheet/reading';

/** Who a name in the sheet is in the club. */
export interface Identity {
  /** The sheet's usual spelling. */
  written: string;
  playerId: string;
  name: string;
  /** Set for someone whom the club lacks. */
  addAs?: 'regular' | 'guest';
}

/** Of "ann", "ANN", "Ann." and "Ann", the last, unless one of the others is all that there is. */
function usualSpellings(mentions: Named[]): Named[] {
  const byKey = new Map<string, { named: Named; counts: Map<string, number> }>();
  for (const named of mentions) {
    const counts = byKey.get(named.key)?.counts ?? new Map<string, number>();
    if (counts.size === 0) byKey.set(named.key, { named, counts });
    counts.set(named.written, (counts.get(named.written) ?? 0) + 1);
  }
  return [...byKey.values()].map(({ named, counts }) => {
    const usual = best([...counts], ([written, count]) => {
      const isTidy = /^\p{Lu}.*\p{Ll}/u.test(written) && !written.endsWith('.');
      return count + (isTidy && !named.playerId ? mentions.length : 0);
    });
    return { ...named, written: usual?.[0] ?? named.written };
  });
}

/**
 * By key. A name is who staff say, else who it was in an earlier import, else the member or regular
 * of that name. A like name, or a guest's, is never assumed.
 */
export async function identify(
  db: Database,
  clubId: string,
  mentions: Named[],
  earlier: ImportedName[],
  changes: NameChange[] = [],
): Promise<Map<string, Identity>> {
  const players = await listPlayers(db, clubId);
  const byId = new Map(
    players.flatMap((kept) => [kept, ...kept.merged].map(({ playerId }) => [playerId, kept])),
  );
  const lasting = players
    .filter(({ kind }) => kind !== 'guest')
    .sort((a, b) => Number(b.archived) - Number(a.archived));
  const byName = new Map([
    ...lasting.flatMap((kept) => kept.merged.map(({ name }) => [keyOf(name), kept] as const)),
    ...lasting.map((kept) => [keyOf(kept.name), kept] as const),
  ]);
  const remembered = new Map(earlier.map(({ name, playerId }) => [name, byId.get(playerId)]));
  const changed = new Map(changes.map((change) => [change.key, change]));
  const added = new Map<string, string>();

  function identityOf({ key, written, playerId = '', guest }: Named): Identity {
    const change = changed.get(key);
    const known = change
      ? byId.get(change.playerId ?? '')
      : (byId.get(playerId) ??
        remembered.get(digestOf(key)) ??
        (guest ? undefined : byName.get(keyOf(written))));
    if (change?.playerId && !known)
      throw new Refusal('not_found', `The player chosen for ${written} is gone`);
    // An export tells namesakes apart, so only one of them can be the club's player of that name.
    if (playerId && !guest) byName.delete(keyOf(written));
    if (known) return { written, playerId: known.playerId, name: known.name };

    const name = change?.name ?? [...written].slice(0, LIMITS.personName).join('').trim();
    const person = change?.name ? keyOf(change.name) : key;
    const newId = added.get(person) ?? randomUUID();
    added.set(person, newId);
    return { written, playerId: newId, name, addAs: guest && !change ? 'guest' : 'regular' };
  }

  return new Map(usualSpellings(mentions).map((named) => [named.key, identityOf(named)]));
}
