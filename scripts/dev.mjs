// The server, restarted at each change, and Expo. Arguments go to `expo start`.
import { spawn } from 'node:child_process';

import { install } from './lib/install.mjs';
import { EXPO, inRoot, runNode } from './lib/run.mjs';

await install();

const HOST = process.env.HOST || '0.0.0.0';
const PORT = process.env.PORT || '3000';
const { tsImport } = await import('tsx/esm/api');
const { addressesOf } = await tsImport('../server/src/addresses.ts', import.meta.url);
const { local, network } = addressesOf({ address: HOST, port: Number(PORT) });

// Expo keeps the keyboard, for its menu.
const server = spawn(
  process.execPath,
  [
    inRoot('node_modules/tsx/dist/cli.mjs'),
    'watch',
    '--clear-screen=false',
    'server/src/cli.ts',
    'serve',
  ],
  { cwd: inRoot(''), stdio: ['ignore', 'inherit', 'inherit'], env: { ...process.env, HOST, PORT } },
);
process.on('exit', () => server.kill());

const address = process.env.EXPO_PUBLIC_API_URL ?? network[0] ?? local;
console.log(`The app will talk to ${address}`);
await runNode([EXPO, 'start', ...process.argv.slice(2)], { EXPO_PUBLIC_API_URL: address });
process.exit();
