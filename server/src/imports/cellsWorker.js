// Turns a file into cells, in a process whose memory is capped: a small workbook can ask for
// billions of cells. It is JavaScript, since it starts without a TypeScript loader.
import chardet from 'chardet';
import { unzipSync, zipSync } from 'fflate';
import { once } from 'node:events';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';

/** @typedef {import('./readCells').Sheet} Sheet */
/** @type {import('./readCells').WorkerInput[]} */
const [{ bytes, limits }] = await once(process, 'message');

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

let cellCount = 0;

/**
 * @param {Sheet['rows']} rows
 * @param {number} row
 * @param {unknown[]} values
 */
function addRow(rows, row, values) {
  const cells = values.map(toText);
  cells.length = cells.findLastIndex(Boolean) + 1;
  if (cells.length > 0) rows.push({ row, cells });
  cellCount += cells.length;
  if (rows.length > limits.rows) throw { problem: 'rows' };
  if (cells.length > limits.columns || cellCount > limits.cells) throw { problem: 'cells' };
}

/** @returns {Sheet} */
function readText() {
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
 * @returns {Blob}
 */
function unpack() {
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
    return String(cell ?? '')
      .trim()
      .slice(0, limits.cellLength);
  }
  // A score typed as 25:9 is stored as that many hours and minutes.
  const minutes = Math.round((cell - DAY_ZERO) / 60_000);
  if (minutes < 100 * 60) {
    return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
  }
  return cell.toJSON()?.slice(0, 10) ?? '';
}

/** @returns {Promise<Sheet[]>} */
async function readSheets() {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === 'd0cf11e0') throw { problem: 'oldWorkbook' };
  if (signature !== '504b0304') return [readText()];
  return (await readWorkbook(unpack())).map(({ sheet, data }) => {
    const rows = [];
    data.forEach((values, index) => addRow(rows, index + 1, values));
    return { name: sheet, rows };
  });
}

// Stays until the server has read the answer and ends it, or is gone itself.
process.once('disconnect', () => process.exit());
process.send(
  await readSheets().then(
    (sheets) => ({ sheets }),
    ({ problem = 'unreadable', row }) => ({ problem, row }),
  ),
);
