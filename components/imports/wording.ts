import {
  COLUMN_ROLES,
  countOf,
  isolated,
  nightLabel,
  type ImportPreview,
} from '@club-scoreboard/core';

import type { PillTone } from '@/components/shared';

export type PreviewName = ImportPreview['names'][number];

export interface Line {
  title: string;
  subtitle: string;
  pill?: { label: string; tone: PillTone };
  opens: { row?: number; column?: number; name?: PreviewName };
}

/** A sheet may have 25,000 lines, so each is worded only when it is drawn. */
interface List {
  count: number;
  lineAt: (place: number) => Line;
  ifEmpty: string;
}

export type ListName = 'Results' | 'Left out' | 'Names' | 'Columns';

function columnLetters(column: number): string {
  const last = String.fromCharCode(65 + (column % 26));
  return column < 26 ? last : columnLetters(Math.floor(column / 26) - 1) + last;
}

export function columnTitle({ columns }: ImportPreview, column: number): string {
  const heading = columns[column]?.heading;
  return `Column ${columnLetters(column)}${heading ? `: ${heading}` : ''}`;
}

function resultLine(result: ImportPreview['results'][number], marks: ImportPreview['marks']): Line {
  const { row, date, sideA, sideB, games, winner } = result;
  const [a, b] = [sideA, sideB].map((names) => names.map(isolated).join(' & '));
  const score = games.map(([first, second]) =>
    winner === 'A' ? `${first}–${second}` : `${second}–${first}`,
  );
  const notes = marks.filter((mark) => mark.row === row).map(({ text }) => text);
  const facts = [score.join(', ') || 'No score', date && nightLabel(date), `Row ${row}`];
  return {
    title: winner === 'A' ? `${a} beat ${b}` : `${b} beat ${a}`,
    subtitle: [facts.filter(Boolean).join(' · '), ...notes].join('\n'),
    pill: notes.length > 0 ? { label: 'Check', tone: 'warning' } : undefined,
    opens: { row },
  };
}

function nameLine(name: PreviewName): Line {
  const spelling = name.written === name.name ? '' : ` · "${isolated(name.written)}" in the sheet`;
  return {
    title: name.name,
    subtitle: countOf(name.results, 'result') + spelling,
    pill: name.playerId
      ? { label: 'Known', tone: 'live' }
      : { label: name.guest ? 'Guest' : 'New regular', tone: 'neutral' },
    opens: { name },
  };
}

function listOf<Item>(
  items: Item[],
  line: (item: Item, place: number) => Line,
  ifEmpty: string,
): List {
  return { count: items.length, lineAt: (place) => line(items[place] as Item, place), ifEmpty };
}

export function cellsOf({ rows }: ImportPreview, row: number): string[] {
  return rows.find((one) => one.row === row)?.cells ?? [];
}

export function listsOf(preview: ImportPreview): Record<ListName, List> {
  return {
    Results: listOf(
      preview.results,
      (result) => resultLine(result, preview.marks),
      'No new results. See why under Left out, or change the Columns.',
    ),
    'Left out': listOf(
      preview.skipped,
      ({ row, reason }) => ({
        title: `Row ${row}: ${reason}`,
        subtitle: cellsOf(preview, row).filter(Boolean).map(isolated).join(' · '),
        opens: { row },
      }),
      'No row is left out.',
    ),
    // In order, so that two spellings of one name stand together.
    Names: listOf(
      [...preview.names].sort((a, b) => a.written.localeCompare(b.written)),
      nameLine,
      'No names. Say which columns hold them under Columns.',
    ),
    Columns: listOf(
      preview.columns,
      ({ role, example }, column) => ({
        title: columnTitle(preview, column),
        subtitle: COLUMN_ROLES[role] + (example && ` · ${isolated(example)}`),
        opens: { column },
      }),
      'An export needs no help with its columns.',
    ),
  };
}
