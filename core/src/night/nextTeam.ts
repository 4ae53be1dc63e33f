import type { QueueEntry } from '../api/tonight';

/** After this, nobody behind an entry is called before it. */
const MOST_TIMES_PASSED_OVER = 2;

interface Waiting {
  /** Those of the entry who can play now. */
  free: string[];
  /** Whether that is all of them. */
  whole: boolean;
  overdue: boolean;
}

/** The first whole entries that make exactly `size` people: a team, or two who wait alone. */
function firstThatFit(line: Waiting[], size: number): Waiting[] {
  const ready = line.filter(({ whole }) => whole);
  const solos = ready.filter(({ free }) => free.length === 1).slice(0, size);
  const first = ready.find(
    (entry) => entry.free.length === size || (entry === solos[0] && solos.length === size),
  );
  if (!first) return [];
  return first.free.length === size ? [first] : solos;
}

/**
 * Who may partner an overdue player, best first: whoever waits alone or is overdue too, then the
 * spare people, and only then half of a pair.
 */
function partnersFrom(others: Waiting[], spare: readonly string[]): string[] {
  const willing = others.filter(({ free, overdue }) => overdue || free.length === 1);
  return [...willing.flatMap(({ free }) => free), ...spare, ...others.flatMap(({ free }) => free)];
}

/**
 * The `size` people whom one sport's queue calls next, or nobody. Teams that fit go first, as they
 * are. An overdue entry is not passed again: it is split or given a partner to make it fit.
 * `available` is everyone who could sit down, in the order in which they are given as partners.
 */
export function nextTeam(
  queue: readonly QueueEntry[],
  available: readonly string[],
  size: number,
): string[] {
  const spare = new Set(available);
  const line = queue.flatMap(({ checkInIds, passedOver }): Waiting[] => {
    const free = checkInIds.filter((id) => spare.delete(id));
    const overdue = passedOver >= MOST_TIMES_PASSED_OVER;
    return free.length > 0 ? [{ free, whole: free.length === checkInIds.length, overdue }] : [];
  });
  const fitting = firstThatFit(line, size);
  const last = fitting.at(-1);
  const due = line
    .slice(0, last ? line.indexOf(last) : line.length)
    .find((entry) => entry.overdue && !fitting.includes(entry));
  if (!due) return fitting.flatMap(({ free }) => free);

  const first = line.find(({ overdue }) => overdue) ?? due;
  const others = line.filter((entry) => entry !== first);
  const team = [...first.free, ...partnersFrom(others, [...spare])].slice(0, size);
  return team.length === size ? team : [];
}
