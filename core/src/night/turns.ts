import type { SeatedPerson, Tonight } from '../api/tonight';
import { checkInIdsOf, freePeople } from './availability';
import { randomDoubles } from './randomDoubles';

type Evening = Pick<Tonight, 'people' | 'played'>;

export interface Turns {
  games: number;
  /** The end of their last match, or else their arrival. */
  waitingSince: number;
}

/** By check-in. */
export function turnsTonight({ people, played }: Evening): Map<string, Turns> {
  const turns = new Map(
    people.map(({ checkInId, checkedInAt }) => [
      checkInId,
      { games: 0, waitingSince: checkedInAt },
    ]),
  );
  for (const { players, endedAt } of played) {
    for (const { checkInId } of players) {
      turns.set(checkInId, {
        games: (turns.get(checkInId)?.games ?? 0) + 1,
        waitingSince: endedAt,
      });
    }
  }
  return turns;
}

/** Random doubles among tonight's free people. Those already picked stay in. */
export function drawDoubles(
  tonight: Evening,
  random: () => number,
  picked: readonly string[] = [],
): SeatedPerson[] | null {
  const { people, played } = tonight;
  const missed = new Map(
    people.map(({ checkInId, checkedInAt }) => [
      checkInId,
      played.findIndex(({ endedAt }) => endedAt >= checkedInAt),
    ]),
  );
  return randomDoubles(checkInIdsOf(freePeople(tonight)), random, played, { picked, missed });
}
