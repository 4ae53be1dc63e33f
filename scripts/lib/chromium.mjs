import { findProgram } from './findProgram.mjs';

/** Playwright's launch options. The flags keep Chromium from calling out on its own. */
export const CHROMIUM = {
  // With neither, Playwright uses its own download.
  executablePath: process.env.CHROMIUM_PATH ?? findProgram('chromium'),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};
