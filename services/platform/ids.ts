import { idAt } from '@club-scoreboard/core';
import { getRandomValues } from 'expo-crypto';

/** Browsers have no `randomUUID` on plain HTTP, but do give random bytes. */
export function newId(): string {
  return idAt(Date.now(), getRandomValues(new Uint8Array(36)));
}
