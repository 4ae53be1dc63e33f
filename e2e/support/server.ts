import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const DIST = path.join(__dirname, '../../dist');

/** The built server, on a free port and with data of its own. */
export class AppServer {
  url = '';
  /** All that it has printed. */
  output = '';
  readonly dataDir = mkdtempSync(path.join(tmpdir(), 'club-scoreboard-e2e-'));
  private process: ChildProcess | null = null;

  constructor(
    readonly mode: 'serve' | 'demo',
    private readonly env: Record<string, string> = {},
  ) {}

  get pid() {
    return this.process?.pid;
  }

  /** Starts it unless it is running, on the same port as before. */
  async start() {
    if (this.process) return;
    // The developer's own settings, such as a database or a mail server, stay out.
    const env = {
      PORT: this.url ? new URL(this.url).port : '0',
      DATA_DIR: this.dataDir,
      ...this.env,
    };
    const child = spawn(process.execPath, [path.join(DIST, 'server/cli.js'), this.mode], { env });
    this.process = child;
    const from = this.output.length;
    this.url = await new Promise<string>((resolve, reject) => {
      const read = (chunk: string) => {
        this.output += chunk;
        const address = /is running at (\S+)\s/.exec(this.output.slice(from))?.[1];
        if (address) resolve(address);
      };
      child.stdout.setEncoding('utf8').on('data', read);
      child.stderr.setEncoding('utf8').on('data', read);
      child.on('exit', () => {
        this.process = null;
        reject(new Error(`The server stopped:\n${this.output}`));
      });
    });
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM') {
    if (!this.process) return;
    this.process.kill(signal);
    await once(this.process, 'exit');
  }

  async restart() {
    await this.stop();
    await this.start();
  }

  async dispose() {
    await this.stop();
    rmSync(this.dataDir, { recursive: true, force: true });
  }
}
