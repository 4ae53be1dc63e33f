await import('./build.mjs');

// The server runs in this process, with its arguments, so that signals reach it directly.
await import(new URL('../dist/server/cli.js', import.meta.url).href);
