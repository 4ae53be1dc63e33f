import type { ColumnRole, ImportAnswers, ImportChanges } from '@club-scoreboard/core';

import { Refusal } from '../../Refusal';
import { cellAt, numberOf, type Row } from './cells';
import { monthNamed, MONTHS } from './dates';
import { dateCells } from './dating';
import { inFormat } from './formats';
import { guessRoles } from './guessRoles';
import { suggests } from './headings';
import { named } from './names';
import { isOwnExport, readOwnExport } from './ownExport';
import { readEach, type Reading, requireDate, type Result } from './reading';
import { RowReader } from './RowReader';
import { type Column, dateHeading, findTable } from './table';

function dateCell(reader: RowReader, row: Row): string {
  const [day, month, year = ''] = (['day', 'month', 'year'] as const).map(
    (part) => reader.cells(row, part)[0],
  );
  if (!day || !month) return reader.cells(row, 'date').find(Boolean) ?? '';
  const name = MONTHS[(monthNamed(month) ?? numberOf(month)) - 1] ?? `month ${month}`;
  return `${numberOf(day) || day} ${name} ${numberOf(year) || year}`.trim();
}

function notesOn(columns: Column[], roles: ColumnRole[], results: Result[]): string[] {
  const winners = columns.filter(({ index }) => roles[index] === 'winner');
  const isAssumed =
    !roles.includes('sideA') &&
    roles.includes('loser') &&
    !columns.some(({ heading }) => suggests(heading, 'winner', 'loser'));
  const lacksQueen = ({ setup, entries }: Result): boolean =>
    setup.sport === 'carrom' &&
    !entries.some((entry) => entry.type === 'queen' && entry.by !== 'none');
  const notes: [boolean, string][] = [
    [isAssumed, 'No heading says who won. Check that the column taken for the winner is right.'],
    [roles.includes('winnerGames'), "Each score is read with the winner's points first."],
    [
      winners.some(({ filled }) => filled.some((cell) => numberOf(cell) === 0)),
      "In the winner's column, 1 is read as a win for side A.",
    ],
    [
      results.length > 0 && results.every(({ games }) => games.length === 0),
      'No scores were found, so each result is a win and a loss with no points.',
    ],
    [results.some(lacksQueen), 'Carrom results with no queen are saved as "Not covered".'],
  ];
  return notes.filter(([applies]) => applies).map(([, note]) => note);
}

/** The results in a sheet's rows. The columns are guessed from the sheet as it came. */
export async function readSheet(
  all: Row[],
  answers: ImportAnswers,
  changes: Pick<ImportChanges, 'columns' | 'rows'> = {},
): Promise<Reading> {
  const table = findTable(all);
  const { columns } = table;
  if (isOwnExport(table)) return readOwnExport(table, answers);
  if (!answers.sport) throw new Refusal('invalid_request', 'Give the "sport": tt or carrom');

  const chosen = changes.columns ?? guessRoles(columns, answers.sport);
  const roles = columns.map(({ index }) => chosen[index] ?? 'ignore');
  const edited = new Map(changes.rows?.map(({ row, cells }) => [row, cells]));
  const rows = table.rows.map(({ row, cells }) => ({
    row,
    cells: edited.get(row)?.map((cell, column) => cell?.trim() ?? cells[column] ?? '') ?? cells,
  }));
  const inUse = rows.map((row) => ({
    row: row.row,
    cells: roles.map((role, column) => (role === 'ignore' ? '' : cellAt(row, column))),
  }));

  const usesColumns = roles.some((role) => role !== 'ignore');
  const reader = new RowReader(columns, roles, answers.sport);
  const written = rows.map((row) => dateHeading(row) ?? dateCell(reader, row));
  const dates = dateCells(written, answers);
  const { results, skipped } = await readEach(rows, (row, index) => {
    const isBlank = usesColumns && !inUse[index]?.cells.some(Boolean);
    if (isBlank || dateHeading(row)) return null;
    const found = reader.read(row);
    return {
      row: row.row,
      date: requireDate(dates[index], written[index]),
      sides: { A: found.sides.A.map(named), B: found.sides.B.map(named) },
      games: found.games,
      winner: found.winner,
      ...inFormat(found),
    };
  });
  return {
    results,
    skipped,
    notes: notesOn(columns, roles, results),
    columns: columns.map(({ heading, filled, index }) => ({
      heading: heading.text,
      example: filled[0] ?? '',
      role: roles[index] ?? 'ignore',
    })),
    rows: inUse,
  };
}
