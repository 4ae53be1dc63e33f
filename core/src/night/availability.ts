import type { Person, QueueEntry, TonightStation } from '../api/tonight';
import type { Sport } from '../match/setup';

export type StationState = 'free' | 'playing' | 'held';

export function isHere(person: Pick<Person, 'checkedOutAt'>): boolean {
  return person.checkedOutAt === null;
}

/** Here, and not in a live match. Waiting in the queue leaves a person free. */
function isFree(person: Person): boolean {
  return isHere(person) && person.matchId === null;
}

export function freePeople({ people }: { people: readonly Person[] }): Person[] {
  return people.filter(isFree);
}

/** A hold runs out with no message from the server, so the state depends on the time. */
export function stationState(
  { matchId, heldUntil }: Pick<TonightStation, 'matchId' | 'heldUntil'>,
  now: number,
): StationState {
  if (matchId === null) return 'free';
  if (heldUntil === null) return 'playing';
  return now < heldUntil ? 'held' : 'free';
}

export function queueFor({ queue }: { queue: readonly QueueEntry[] }, sport: Sport): QueueEntry[] {
  return queue.filter((entry) => entry.sport === sport);
}

/** Everyone who waits for a sport, in order. */
export function queuedIds(night: { queue: readonly QueueEntry[] }, sport: Sport): string[] {
  return queueFor(night, sport).flatMap((entry) => entry.checkInIds);
}

export function checkInIdsOf(people: readonly { checkInId: string | null }[]): string[] {
  return people.flatMap(({ checkInId }) => checkInId ?? []);
}
