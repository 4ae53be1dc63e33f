import { type ChildProcess, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';

interface Account {
  id: string;
  token: string;
  deviceId: string;
}

/** A built release, driven over plain HTTP, so that none of today's code shapes what it writes. */
export class Release {
  readonly accounts: Record<string, Account> = {};
  private process?: ChildProcess;
  private url = '';
  private output = '';
  private clockOffset = 0;

  constructor(
    private readonly cli: string,
    private readonly dataDir: string,
  ) {}

  now(): number {
    return Date.now() + this.clockOffset;
  }

  /** Starts the server afresh, with its clock set to `time`. */
  async startAt(time: string): Promise<void> {
    await this.stop();
    this.clockOffset = Date.parse(time) - Date.now();
    const clock = `data:text/javascript,const{now}=Date;Date.now=()=>now()+(${this.clockOffset})`;
    this.process = spawn(process.execPath, ['--import', clock, this.cli], {
      env: { DATA_DIR: this.dataDir, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.process.stdout?.on('data', (text) => (this.output += text));
    this.url = await this.printed(/running at (\S+)/);
  }

  async stop(): Promise<void> {
    if (this.process?.kill()) await once(this.process, 'close');
  }

  async call<Answer>(who: string, method: string, path: string, body?: object): Promise<Answer> {
    const { token = '', deviceId = randomUUID() } = this.accounts[who] ?? {};
    const response = await fetch(this.url + path, {
      method,
      headers: { authorization: `Bearer ${token}`, 'x-device-id': deviceId },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${who}: ${method} ${path}: ${text}`);
    return response.headers.get('content-type')?.includes('json')
      ? JSON.parse(text)
      : (text as Answer);
  }

  async signUp(who: string, displayName: string, address: object): Promise<void> {
    await this.call(who, 'POST', '/api/auth/request', address);
    const code = await this.printed(/\s(\d{6})\b/);
    const { token, user } = await this.call<{ token: string; user: { id: string } }>(
      who,
      'POST',
      '/api/auth/verify',
      { ...address, code },
    );
    this.accounts[who] = { id: user.id, token, deviceId: randomUUID() };
    await this.call(who, 'PATCH', '/api/me', { displayName });
  }

  private async printed(pattern: RegExp): Promise<string> {
    while (this.process?.exitCode === null) {
      await pause(20);
      const found = pattern.exec(this.output)?.[1];
      if (!found) continue;
      this.output = '';
      return found;
    }
    throw new Error(`The server ended: ${this.output}`);
  }
}
