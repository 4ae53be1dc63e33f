// Turns a file into cells, in a thread whose memory is capped: a small workbook can ask for
// billions of cells. It is JavaScript, since Node starts a worker without a TypeScript loader.
import chardet from 'chardet';
import { unzipSync } from 'fflate';
import { parentPort, workerData } from 'node:worker_threads';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';

/** @typedef {import('./readCells').Sheet} Sheet */
/** @type {import('./readCells').WorkerInput} */
const { bytes, limits } = workerData;

const DELIMITERS = ['\t', ';', '|', ','];
const DAY_ZERO = Date.UTC(1899, 11, 30);

/**
 * Papa Parse's own guess is misled by a title, and by commas between games.
 * @param {string} text
 * @returns {string}
 */
function delimiterOf(text) {
  const merits = DELIMITERS.map((delimiter) =>
    Papa.parse(text.slice(0, 20_000), { delimiter })
      .data.filter((cells) => cells.length > 1)
      .reduce((sum, cells) => sum + 1 + Math.min(cells.length, 4) / 1e5, 0),
  );
  return DELIMITERS[merits.indexOf(Math.max(...merits))];
}

/** @returns {{ sheet: string, data: string[][] }[]} */
function readText() {
  const text = new TextDecoder(chardet.detect(bytes) ?? undefined)
    .decode(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(/([,;]) "/g, '$1"');
  const { data, errors } = Papa.parse(text, { delimiter: delimiterOf(text) });
  if (errors[0]) throw { problem: 'quotes', row: errors[0].row + 1 };
  return [{ sheet: '', data }];
}

function checkUnpackedSize() {
  let size = 0;
  const filter = (entry) => {
    size += Math.max(entry.size, entry.originalSize);
    return false;
  };
  unzipSync(bytes, { filter });
  if (size > limits.unpackedBytes) throw { problem: 'unpacked' };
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
  const isWorkbook = signature === '504b0304';
  if (isWorkbook) checkUnpackedSize();
  let cellCount = 0;
  return (isWorkbook ? await readWorkbook(new Blob([bytes])) : readText()).map(
    ({ sheet, data }) => {
      const rows = [];
      for (const [index, values] of data.entries()) {
        const cells = values.map(toText);
        cells.length = cells.findLastIndex(Boolean) + 1;
        if (cells.length > 0) rows.push({ row: index + 1, cells });
        cellCount += cells.length;
        if (rows.length > limits.rows + limits.rowsAboveResults) throw { problem: 'rows' };
        if (cells.length > limits.columns || cellCount > limits.cells) throw { problem: 'cells' };
      }
      return { name: sheet, rows };
    },
  );
}

parentPort.postMessage(
  await readSheets().then(
    (sheets) => ({ sheets }),
    ({ problem = 'unreadable', row }) => ({ problem, row }),
  ),
);
