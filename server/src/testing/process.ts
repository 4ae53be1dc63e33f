import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';

const CLI = fileURLToPath(new URL('../cli.ts', import.meta.url));

export interface Command {
  child: ChildProcess;
  /** Both streams, so far. */
  output: () => string;
  exitCode: Promise<number | null>;
}

/** Runs `club-scoreboard` with only these settings. It is killed when the running test ends. */
export function runCommand(args: string[], env: Record<string, string> = {}): Command {
  const child = spawn(process.execPath, ['--import', 'tsx', CLI, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });
  return { child, output: () => output, exitCode };
}

/** For polling on a machine that may be busy. */
export const PATIENT = { timeout: 45_000, interval: 100 };

export function eventually<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  return vi.waitFor(check, PATIENT);
}

export async function serveInProcess(
  env: Record<string, string>,
  command = 'serve',
): Promise<Command & { url: string }> {
  const server = runCommand([command], env);
  const url = await eventually(() => {
    const found = /running at (\S+)/.exec(server.output())?.[1];
    if (!found) throw new Error(`The server has not started: ${server.output()}`);
    return found;
  });
  return { ...server, url };
}
