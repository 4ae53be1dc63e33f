import { existsSync } from 'node:fs';
import path from 'node:path';

/** @param {string} name @returns {string | undefined} Where it is on PATH. */
export function findProgram(name) {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return folders.map((folder) => path.join(folder, name)).find(existsSync);
}
