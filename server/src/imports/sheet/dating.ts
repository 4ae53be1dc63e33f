import type { ImportAnswers, ImportQuestion } from '@club-scoreboard/core';

import { isoDate, readDate, type WrittenDate } from './dates';

export interface RowDate {
  /** As the sheet has it; empty for a row that has none. */
  written: string;
  /** Null while one of its questions is open. */
  iso: string | null;
  /** The questions that it hangs on, answered or not. */
  needs: ImportQuestion['id'][];
  hasDateAbove?: boolean;
}

/** For dates with no year, how many New Years lie between the earliest and each. */
function newYearsPassed(dates: (WrittenDate | null)[]): number[] {
  const count = (inOrder: (WrittenDate | null)[]): number[] => {
    let [passed, lastMonth] = [0, 0];
    return inOrder.map((date) => {
      if (date?.year !== null) return passed;
      // A row that is only a month out of order was typed late.
      if (date.month < lastMonth - 1) passed += 1;
      lastMonth = date.month;
      return passed;
    });
  };
  const [down, up] = [count(dates), count(dates.toReversed())];
  const months = dates.flatMap((date) => (date?.year === null ? [date.month] : []));
  const ahead = (months.at(-1) ?? 0) - (months[0] ?? 0);
  const isNewestFirst = 12 * (up.at(-1) ?? 0) - ahead < 12 * (down.at(-1) ?? 0) + ahead;
  return isNewestFirst ? up.reverse() : down;
}

/**
 * Dates a column of cells; null where one is no date. One date that can only be day first, or
 * month first, settles the others, unless the sheet has both kinds.
 */
export function dateCells(cells: string[], answers: ImportAnswers): (RowDate | null)[] {
  const known = new Map([...new Set(cells)].map((cell) => [cell, readDate(cell)]));
  const dates = cells.map((cell) => known.get(cell) ?? null);
  const orders = new Set([...known.values()].map((date) => date?.order));
  const isSettled = orders.has('dmy') !== orders.has('mdy');
  const order = isSettled ? (orders.has('dmy') ? 'dmy' : 'mdy') : answers.dates;
  const newYears = newYearsPassed(dates);
  const { undated } = answers;
  let above: RowDate | null = null;

  return dates.map((date, index) => {
    const written = cells[index] ?? '';
    if (!written) {
      const hasDateAbove = Boolean(above);
      if (undated !== 'above')
        return { written, iso: undated ?? null, needs: ['undated'], hasDateAbove };
      return above && { ...above, needs: [...above.needs, 'undated'], hasDateAbove };
    }
    if (!date) return (above = null);

    const needs: RowDate['needs'] = [];
    if (date.order === 'either' && !isSettled) needs.push('dates');
    if (date.year === null) needs.push('year');
    if (needs.some((id) => !answers[id])) return (above = { written, iso: null, needs });
    const year = date.year ?? (answers.year ?? 0) + (newYears[index] ?? 0);
    const isTurned = date.order === 'either' && order === 'mdy';
    const iso = isTurned
      ? isoDate(year, date.day, date.month)
      : isoDate(year, date.month, date.day);
    return (above = iso ? { written, iso, needs } : null);
  });
}

export function questionsOf(rows: { row: number; date: RowDate }[]): ImportQuestion[] {
  return (['dates', 'year', 'undated'] as const).flatMap((id) => {
    const asking = rows.filter(({ date }) => date.needs.includes(id));
    if (!asking[0]) return [];
    const { row, date } = asking[0];
    const texts = {
      dates: `Does the day or the month come first in the date "${date.written}"?`,
      year: `Dates such as "${date.written}" have no year. In which year is the earliest?`,
      undated:
        asking.length === 1
          ? `Row ${row} has no date. When was it played?`
          : `${asking.length} rows have no date, from row ${row} on. When were they played?`,
    };
    const hasDatesAbove = id === 'undated' && asking.some((one) => one.date.hasDateAbove);
    return { id, text: texts[id], ...(hasDatesAbove && { hasDatesAbove }) };
  });
}
