import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers have no `randomUUID` on plain HTTP, but do give random bytes. */
export function newId(): string {
  const bytes = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (mark, place: number) => {
    const digit = (bytes[place] ?? 0) % 16;
    return (mark === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
