import type { MatchSummary } from '../api/matches';
import type { Tonight } from '../api/tonight';

interface ListChange<Item> {
  /** Those that are new or differ. */
  changed: Item[];
  /** Every id in order, unless they are as before. */
  ids?: string[];
}

type Lists = 'people' | 'stations' | 'matches' | 'played' | 'queue';

/** What turns the panel of one version into that of the next. */
export type TonightChange = Omit<Tonight, Lists> & {
  [List in Lists]: ListChange<Tonight[List][number]>;
} & {
  /** Whether anyone came or left, or the night opened or closed. */
  attendanceChanged: boolean;
};

type Listed = { id: string } | { checkInId: string };

const idOf = (item: Listed): string => ('id' in item ? item.id : item.checkInId);
const byId = <Item extends Listed>(items: Item[]): Map<string, Item> =>
  new Map(items.map((item) => [idOf(item), item]));
const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

function diffList<Item extends Listed>(
  before: Item[],
  after: Item[],
  compared: (item: Item) => unknown = (item) => item,
): ListChange<Item> {
  const known = byId(before);
  const changed = after.filter((item) => {
    const old = known.get(idOf(item));
    return !old || !isSame(compared(old), compared(item));
  });
  const ids = after.map(idOf);
  return isSame(ids, [...known.keys()]) ? { changed } : { changed, ids };
}

/** A live match's points have messages of their own. */
function withoutLiveScore(match: MatchSummary): unknown {
  return match.status === 'live' ? { ...match, version: 0, score: null, games: null } : match;
}

function attendanceOf({ session, people }: Tonight): unknown {
  return [session?.id, people.map((person) => [person.checkInId, person.checkedOutAt])];
}

export function diffTonight(before: Tonight, after: Tonight): TonightChange {
  return {
    ...after,
    people: diffList(before.people, after.people),
    stations: diffList(before.stations, after.stations),
    matches: diffList(before.matches, after.matches, withoutLiveScore),
    played: diffList(before.played, after.played),
    queue: diffList(before.queue, after.queue),
    attendanceChanged: !isSame(attendanceOf(before), attendanceOf(after)),
  };
}

function patchList<Item extends Listed>(
  held: Item[],
  { changed, ids = held.map(idOf) }: ListChange<Item>,
): Item[] | null {
  const known = byId([...held, ...changed]);
  const items = ids.flatMap((id) => known.get(id) ?? []);
  return items.length === ids.length ? items : null;
}

/** The next panel, or null if `held` is not the one that the change follows. */
export function patchTonight(held: Tonight, change: TonightChange): Tonight | null {
  if (change.version !== held.version + 1) return null;
  const { attendanceChanged, ...rest } = change;
  const people = patchList(held.people, change.people);
  const stations = patchList(held.stations, change.stations);
  const matches = patchList(held.matches, change.matches);
  const played = patchList(held.played, change.played);
  const queue = patchList(held.queue, change.queue);
  if (!people || !stations || !matches || !played || !queue) return null;
  return { ...rest, people, stations, matches, played, queue };
}
