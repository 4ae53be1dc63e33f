// Turns a file into cells. It is JavaScript, since its worker starts without a TypeScript loader.
import chardet from 'chardet';
import { unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';

/** @typedef {import('./readCells').Sheet} Sheet */
/** @typedef {(rows: Sheet['rows'], row: number, values: unknown[]) => void} AddRow */

const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_BYTES = 4096;
const DAY_ZERO = Date.UTC(1899, 11, 30);

/**
 * The one that stands between names. Papa Parse's own guess is misled by a title, and by commas
 * between games.
 * @param {string} text
 * @returns {string}
 */
function delimiterOf(text) {
  const partsNames = (cells) => cells.filter((cell) => /\p{L}/u.test(cell)).length > 1;
  const merits = DELIMITERS.map((delimiter) =>
    Papa.parse(text.slice(0, SAMPLE_BYTES), { delimiter }).data.reduce(
      (sum, cells) => sum + (partsNames(cells) ? 4 : 0) + Math.min(cells.length, 4),
      0,
    ),
  );
  return DELIMITERS[merits.indexOf(Math.max(...merits))];
}

/** @param {import('./readCells').WorkerInput['limits']} limits @returns {AddRow} */
function rowAdder(limits) {
  let cellCount = 0;
  return (rows, row, values) => {
    const cells = values.map((value) => toText(value).slice(0, limits.cellLength));
    cells.length = cells.findLastIndex(Boolean) + 1;
    if (cells.length > 0) rows.push({ row, cells });
    cellCount += cells.length;
    if (rows.length > limits.rows) throw { problem: 'rows' };
    if (cells.length > limits.columns || cellCount > limits.cells) throw { problem: 'cells' };
  };
}

/** @param {Uint8Array} bytes @param {AddRow} addRow @returns {Sheet} */
function readText(bytes, addRow) {
  // chardet is slow on a whole file, and its plain ASCII start says nothing.
  const start = Math.max(0, bytes.findIndex((byte) => byte > 127) - SAMPLE_BYTES / 2);
  const text = new TextDecoder(
    chardet.detect(bytes.subarray(start, start + SAMPLE_BYTES)) ?? undefined,
  )
    .decode(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(/([,;]) "/g, '$1"');
  const rows = [];
  let row = 0;
  Papa.parse(text, {
    delimiter: delimiterOf(text),
    step: ({ data, errors }) => {
      row += 1;
      if (errors.length > 0) throw { problem: 'quotes', row };
      addRow(rows, row, data);
    },
  });
  return { name: '', rows };
}

/**
 * The workbook without its pictures and its compression. Unpacked bytes lie outside the capped
 * memory, so they are counted here; no part grows past the size that it declares.
 * @param {import('./readCells').WorkerInput} file
 * @returns {Blob}
 */
function unpack({ bytes, limits }) {
  let size = 0;
  const filter = (part) => {
    if (!/\.(xml|rels)$/.test(part.name)) return false;
    size += Math.max(part.size, part.originalSize);
    if (size > limits.unpackedBytes) throw { problem: 'unpacked' };
    return true;
  };
  return new Blob([zipSync(unzipSync(bytes, { filter }), { level: 0 })]);
}

/**
 * @param {unknown} cell
 * @returns {string}
 */
function toText(cell) {
  if (!(cell instanceof Date)) {
    return String(cell ?? '').trim();
  }
  // A score typed as 25:9 is stored as that many hours and minutes.
  const minutes = Math.round((cell - DAY_ZERO) / 60_000);
  if (minutes < 100 * 60) {
    return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
  }
  return cell.toJSON()?.slice(0, 10) ?? '';
}

/** @param {Uint8Array} bytes @returns {string} */
const signatureOf = (bytes) => Buffer.from(bytes.subarray(0, 4)).toString('hex');

/** @param {Uint8Array} bytes @returns {boolean} */
export const isWorkbook = (bytes) => signatureOf(bytes) === '504b0304';

/** @param {import('./readCells').WorkerInput} file @returns {Promise<Sheet[]>} */
async function readSheets(file) {
  const addRow = rowAdder(file.limits);
  if (signatureOf(file.bytes) === 'd0cf11e0') throw { problem: 'oldWorkbook' };
  if (!isWorkbook(file.bytes)) return [readText(file.bytes, addRow)];
  return (await readWorkbook(unpack(file))).map(({ sheet, data }) => {
    const rows = [];
    data.forEach((values, index) => addRow(rows, index + 1, values));
    return { name: sheet, rows };
  });
}

/** @param {import('./readCells').WorkerInput} file @returns {Promise<import('./readCells').Outcome>} */
export function openFile(file) {
  return readSheets(file).then(
    (sheets) => ({ sheets }),
    ({ problem = 'unreadable', row }) => ({ problem, row }),
  );
}
