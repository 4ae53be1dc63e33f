import { hash } from 'node:crypto';

import type { Database } from '../database/open';

/** Short enough to keep for every row, and long enough never to collide in one club. */
export function digestOf(text: string): string {
  return hash('sha256', text, 'base64url').slice(0, 12);
}

/** A result's names and scores: with its date as the sheet spells it, and with that date as read. */
export type Fingerprint = [asWritten: string, asRead: string | null];

export interface ImportedName {
  /** The digest of its key. */
  name: string;
  playerId: string;
  /** An import added the player, and so taking the last such import back removes them. */
  added: boolean;
}

export interface EarlierImports {
  fingerprints: Fingerprint[];
  /** Oldest first. */
  names: ImportedName[];
}

export async function readEarlierImports(db: Database, clubId: string): Promise<EarlierImports> {
  const rows = await db
    .selectFrom('imports')
    .select(['fingerprints', 'players'])
    .where((eb) => eb.and({ clubId, state: 'saved' }))
    .orderBy('changedAt')
    .execute();
  return {
    fingerprints: rows.flatMap((row) => JSON.parse(row.fingerprints) as Fingerprint[]),
    names: rows.flatMap((row) => JSON.parse(row.players) as ImportedName[]),
  };
}
