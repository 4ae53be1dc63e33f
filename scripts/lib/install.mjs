import { existsSync, readFileSync } from 'node:fs';

import { inRoot, runNode } from './run.mjs';

// npm writes this file last, so an interrupted install leaves none.
const INSTALLED = 'node_modules/.package-lock.json';

/** @param {string} lockFile @returns {Record<string, { version?: string, optional?: boolean }>} */
const packagesIn = (lockFile) => JSON.parse(readFileSync(inRoot(lockFile), 'utf8')).packages;

/** @returns {boolean} */
function isInstalled() {
  if (!existsSync(inRoot(INSTALLED))) return false;
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([name, { version, optional }]) =>
      name === '' || optional || installed[name]?.version === version,
  );
}

/** Installs the locked dependencies unless they are there. This file may import none of them. */
export async function install() {
  if (isInstalled()) return;
  const npm = process.env.npm_execpath;
  if (!npm)
    throw new Error('Dependencies are missing. Run this script through npm, or run `npm ci`.');
  console.log('Installing dependencies. The first time takes a few minutes.');
  await runNode([npm, 'ci', '--include=dev', '--no-audit', '--no-fund']);
}
