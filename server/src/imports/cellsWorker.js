// Runs in a process whose memory is capped: a small workbook can ask for billions of cells.
import { once } from 'node:events';

import { openFile } from './fileCells.js';

const [file] = await once(process, 'message');
// Stays until the server has read the answer and ends it, or is gone itself.
process.once('disconnect', () => process.exit());
process.send(await openFile(file));
