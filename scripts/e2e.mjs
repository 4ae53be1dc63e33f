import { inRoot, runNode } from './lib/run.mjs';

await import('./build.mjs');
await runNode([inRoot('node_modules/@playwright/test/cli.js'), 'test', ...process.argv.slice(2)]);
