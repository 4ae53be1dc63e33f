import { install } from './lib/install.mjs';
import { inRoot, runNode } from './lib/run.mjs';

await install();

const filters = process.argv.slice(2);
const args = filters.length > 0 ? ['--passWithNoTests', ...filters] : [];
await runNode([inRoot('node_modules/vitest/vitest.mjs'), 'run', ...args]);
await runNode([inRoot('node_modules/jest/bin/jest.js'), ...args]);
