import { otherSide, type Side } from '@club-scoreboard/core';
import { strToU8, zipSync } from 'fflate';

import type { Row } from '../sheet/cells';
import type { Result } from '../sheet/reading';
import { flipped } from '../sheet/scores';

/** A line for each row, with "|" between its cells. */
export function rowsOf(text: string): Row[] {
  return text
    .split('\n')
    .map((line, index) => ({ row: index + 1, cells: line.trim().replace(/\|+$/, '').split('|') }))
    .filter(({ cells }) => cells.some(Boolean));
}

/** Such as "2025-03-14 Ira+Jo beat Kim+Lu 11-7 11-9". */
export function told({ date, sides, games, winner }: Result): string {
  const names = (side: Side) => sides[side].map(({ written }) => written).join('+');
  const scores = (winner === 'A' ? games : flipped(games)).map((game) => game.join('-'));
  return [date.iso, names(winner), 'beat', names(otherSide(winner)), ...scores].join(' ').trim();
}

type Cell = string | number | Date | undefined;

function cellXml(cell: Cell, column: number, row: number): string {
  const place = `r="${String.fromCharCode(65 + column)}${row}"`;
  if (typeof cell === 'number') return `<c ${place}><v>${cell}</v></c>`;
  if (cell instanceof Date) return `<c ${place} s="1"><v>${+cell / 86_400_000 + 25_569}</v></c>`;
  return `<c ${place} t="inlineStr"><is><t>${(cell ?? '').replaceAll('&', '&amp;')}</t></is></c>`;
}

/** An .xlsx file. A sheet is its rows, or their XML. */
export function workbook(sheets: Record<string, Cell[][] | string>): Uint8Array {
  const kind = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const each = (write: (name: string, id: number) => string) =>
    Object.keys(sheets).map(write).join('');
  const parts: Record<string, string> = {
    'xl/workbook.xml': `<workbook xmlns:r="${kind}"><sheets>${each((name, id) => `<sheet name="${name}" sheetId="${id + 1}" r:id="s${id}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, id) => `<Relationship Id="s${id}" Type="${kind}/worksheet" Target="worksheets/${id}.xml"/>`)}<Relationship Id="styles" Type="${kind}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
  };
  const rowXml = (cells: Cell[], index: number) =>
    `<row r="${index + 1}">${cells.map((cell, column) => cellXml(cell, column, index + 1)).join('')}</row>`;
  Object.values(sheets).forEach((rows, id) => {
    const xml = typeof rows === 'string' ? rows : rows.map(rowXml).join('');
    parts[`xl/worksheets/${id}.xml`] = `<worksheet><sheetData>${xml}</sheetData></worksheet>`;
  });
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])),
  );
}
