import { otherSide, type Side } from '@club-scoreboard/core';

import { best, share } from './cells';
import { SIDE_READINGS, sideIn, suggests } from './headings';
import { keyOf, namesIn } from './names';
import type { Column } from './table';

/** Pairs of columns are compared, so a very wide sheet is cut short. */
const MOST_CANDIDATES = 24;

interface Candidate extends Column {
  /** The names in each row of the sample. */
  keys: string[][];
  pool: Set<string>;
}

export interface NameColumns {
  sides: Record<Side, Column[]>;
  /** Side A is the winner's. */
  byOutcome: boolean;
  /** Columns that name one of the row's players again: the winner, or who served. */
  echoes: Column[];
}

function toCandidate(column: Column): Candidate {
  const keys = column.cells.map((cell) => namesIn(cell).map(keyOf));
  return { ...column, keys, pool: new Set(keys.flat()) };
}

/** How often the column repeats a name from the same row, perhaps with a note in brackets. */
function echoRate(column: Candidate, all: Candidate[]): number {
  const rows = [...column.keys.entries()].filter(([, keys]) => keys.length > 0);
  return share(rows, ([row, [key = '']]) =>
    all.some(
      (other) =>
        other !== column &&
        other.keys[row]?.some((name) => key === name || key.startsWith(`${name} (`)),
    ),
  );
}

/** People play on either side, so two columns of players hold many of the same names. */
function overlap(column: Candidate, others: Candidate[]): number {
  return share([...column.pool], (key) => others.some(({ pool }) => pool.has(key)));
}

const isDetail = ({ heading }: Column): boolean =>
  suggests(heading, 'detail', 'figure', 'date', 'time') || heading.stem === 'queen';

const fillOf = ({ filled, cells }: Column): number => filled.length / cells.length;

function meritAlone(column: Candidate): number {
  const { heading, pool } = column;
  const worded = suggests(heading, 'person')
    ? 1.5
    : suggests(heading, 'team') || sideIn(heading.words)
      ? 1
      : 0;
  return (isDetail(column) ? -2 : worded) + fillOf(column) + (1 - 1 / pool.size);
}

function bestPair(columns: Candidate[]): Candidate[] {
  const pairs = columns.flatMap((first, index) =>
    columns.slice(index + 1).map((second) => [first, second] as const),
  );
  const pair = best(pairs, ([first, second]) => {
    const twins = first.heading.stem === second.heading.stem ? 0.5 : 0;
    const shared =
      overlap(first, [second]) + overlap(second, [first]) - 4 * echoRate(first, [second]);
    return (
      meritAlone(first) + meritAlone(second) + twins + shared - (second.index - first.index) / 100
    );
  });
  return [...(pair ?? [])];
}

/** The two columns of singles, or the four of doubles. */
function playersAmong(all: Candidate[]): Candidate[] {
  // Beside columns of players, a team is who they played for.
  const people = all.filter((column) => suggests(column.heading, 'person') && !isDetail(column));
  const columns = all.filter(
    (column) => people.length < 2 || people.includes(column) || !suggests(column.heading, 'team'),
  );
  const pair = bestPair(columns);
  const isHeadedAlike = ({ heading }: Candidate): boolean =>
    heading.text !== '' &&
    (suggests(heading, 'person') || pair.some((main) => main.heading.stem === heading.stem));
  const rest = columns.filter((column) => !pair.includes(column) && !isDetail(column));
  const partners = rest.filter((column) => {
    const twins = rest.filter(({ heading }) => heading.stem === column.heading.stem);
    if (isHeadedAlike(column) || twins.some((twin) => overlap(twin, pair) >= 0.2)) return true;
    // Fixed pairs share no names with the first two columns, only with each other.
    const isBeside = pair.some(({ index }) => Math.abs(index - column.index) === 1);
    const recurs =
      overlap(
        column,
        twins.filter((twin) => twin !== column),
      ) > 0;
    return column.heading.text === '' && isBeside && (recurs || column.cells.length < 4);
  });
  // Three players make no match, and that is better said of each row than passed over.
  const more = partners.length === 1 ? partners.filter(isHeadedAlike) : bestPair(partners);
  return [...pair, ...more].sort((first, second) => first.index - second.index);
}

function sidesOf(players: Column[]): Side[] {
  const distinct = (part: 'text' | 'stem'): string[] => [
    ...new Set(players.map(({ heading }) => heading[part])),
  ];
  // In "Red 1, Red 2, Blue 1, Blue 2" the numbers are places, and in "Player 1, Partner 1" sides.
  const marksAreSides =
    players.length === 2 ||
    distinct('stem').some((stem) => /partner|mate/.test(stem)) ||
    (distinct('stem').length === 1 && distinct('text').length > 2);
  for (const read of marksAreSides ? SIDE_READINGS : SIDE_READINGS.slice(0, -1)) {
    const marked = players.map(({ heading }) => read(heading.words));
    const named = new Set(marked.filter((side) => side !== undefined));
    const [only] = named.size === 1 ? named : [];
    const sides = marked.map((side) => side ?? (only && otherSide(only)));
    const isEven = Math.abs(2 * sides.filter((side) => side === 'A').length - players.length) <= 1;
    if (isEven && sides.every((side) => side !== undefined)) return sides;
  }
  const byPlace = (place: number, count: number): Side => (place < count / 2 ? 'A' : 'B');
  // Where singles leave two columns empty, those are the partners' and belong to different sides.
  const full = players.filter((column) => fillOf(column) > 0.9);
  const groups =
    full.length === 2 ? [full, players.filter((column) => !full.includes(column))] : [players];
  return players.map((column) => {
    const group = groups.find((columns) => columns.includes(column)) ?? players;
    return byPlace(group.indexOf(column), group.length);
  });
}

/** Finds who played among the columns of text. */
export function findNameColumns(textColumns: Column[]): NameColumns | null {
  let columns = textColumns.slice(0, MOST_CANDIDATES).map(toCandidate);
  const headed = (hint: 'winner' | 'loser'): Candidate[] =>
    columns.filter((column) => suggests(column.heading, hint) && !isDetail(column));

  const echoes: Column[] = [];
  while (columns.length > 2) {
    const repeating = columns.filter((column) => echoRate(column, columns) >= 0.5);
    const echo = best(repeating.toReversed(), (column) => {
      const isHeadedSo = suggests(column.heading, 'winner', 'loser') || isDetail(column);
      return (
        echoRate(column, columns) + (isHeadedSo ? 1 : 0) - (sideIn(column.heading.words) ? 0.5 : 0)
      );
    });
    if (!echo) break;
    echoes.unshift(echo);
    columns = columns.filter((column) => column !== echo);
  }

  const [winners, losers] = [headed('winner'), headed('loser')];
  if (winners.length > 0 && losers.length > 0) {
    // A heading over two merged cells leaves the partner's column without one.
    const withPartners = (side: Candidate[]): Candidate[] =>
      columns.filter((column) => {
        const isPartners = column.heading.text === '' || column.heading.stem === 'partner';
        return side.includes(column) || (isPartners && side[0]?.index === column.index - 1);
      });
    const [A, B] = [withPartners(winners), withPartners(losers)];
    const sides = A.length === B.length ? { A, B } : { A: winners, B: losers };
    return { sides, byOutcome: true, echoes };
  }
  const outcome = [...winners, ...losers];
  const others = columns.filter((column) => !outcome.includes(column));
  const hasOwnSides = others.filter((column) => !isDetail(column)).length >= 2;
  if (hasOwnSides) echoes.push(...outcome);
  const players = playersAmong(hasOwnSides ? others : columns);
  if (players.length === 0) return null;

  const byOutcome = players.some((column) => outcome.includes(column));
  const sides = byOutcome
    ? players.map((column) => (outcome.includes(column) === winners.length > 0 ? 'A' : 'B'))
    : sidesOf(players);
  const on = (side: Side): Column[] => players.filter((_, place) => sides[place] === side);
  return { sides: { A: on('A'), B: on('B') }, byOutcome, echoes };
}
