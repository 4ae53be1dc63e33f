import { existsSync } from 'node:fs';
import path from 'node:path';

/**
 * `CHROMIUM_PATH`, or the `chromium` on PATH. With neither, Playwright uses its own download.
 * @returns {string | undefined}
 */
function chromiumPath() {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((dir) => path.join(dir, 'chromium'));
  return process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
}

/** Playwright's launch options. The flags keep Chromium from calling out on its own. */
export const CHROMIUM = {
  executablePath: chromiumPath(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};
