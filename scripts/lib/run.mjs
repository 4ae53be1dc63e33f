import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

/** @param {string} relative @returns {string} That path in the checkout. */
export const inRoot = (relative) => fileURLToPath(new URL(`../../${relative}`, import.meta.url));

export const EXPO = inRoot('node_modules/expo/bin/cli');

const SIGNALS = ['SIGINT', 'SIGTERM'];

/**
 * Runs a script with this Node, which needs no shell on any system. A signal is passed on to it,
 * and its failure ends this process too.
 * @param {string[]} args
 * @param {Record<string, string>} [env]
 * @returns {Promise<void>}
 */
export async function runNode(args, env = {}) {
  const child = spawn(process.execPath, args, {
    cwd: inRoot(''),
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  const stop = (signal = 'SIGTERM') => child.kill(signal);
  const stopOnExit = () => stop();
  SIGNALS.forEach((signal) => process.on(signal, stop));
  process.on('exit', stopOnExit);
  const [code] = await once(child, 'exit');
  SIGNALS.forEach((signal) => process.off(signal, stop));
  process.off('exit', stopOnExit);
  if (code !== 0 || child.killed) process.exit(code ?? 1);
}
