import { existsSync } from 'node:fs';
import path from 'node:path';

/**
 * `CHROMIUM_PATH`, or the `chromium` on PATH. With neither, Playwright uses its own download.
 * @returns {string | undefined}
 */
export function chromiumPath() {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((dir) => path.join(dir, 'chromium'));
  return process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
}
