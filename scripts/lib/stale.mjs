import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';

import { inRoot } from './run.mjs';

const TEST_CODE = /\.test\.tsx?$|^testing$/;

/** @param {string} source @returns {string[]} */
function filesIn(source) {
  if (!statSync(inRoot(source)).isDirectory()) return [source];
  return readdirSync(inRoot(source))
    .filter((name) => !TEST_CODE.test(name))
    .sort()
    .flatMap((name) => filesIn(`${source}/${name}`));
}

/**
 * Builds `dist/<name>` unless it was built from these very sources. Contents are compared and not
 * times, which a checkout or a deleted file would fool.
 * @param {string} name
 * @param {string[]} sources
 * @param {(folder: string) => Promise<void>} build
 * @returns {Promise<void>}
 */
export async function buildIfStale(name, sources, build) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesIn)) hash.update(file).update(readFileSync(inRoot(file)));
  const fingerprint = hash.digest('hex');

  const folder = inRoot(`dist/${name}`);
  const stamp = `${folder}.stamp`;
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint)
    return;

  console.log(`Building dist/${name}`);
  for (const old of [stamp, folder]) rmSync(old, { recursive: true, force: true });
  await build(folder);
  writeFileSync(stamp, fingerprint);
}
