import { act } from '@testing-library/react-native';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

const inFlight = new Set();

/** The real server, with the demo's club night. */
export async function startDemoServer() {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'club-scoreboard-app-'));
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli.ts', 'demo'], {
    env: { PORT: '0', DATA_DIR },
  });
  const closed = once(child, 'close');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const found = /running at (\S+)\s/.exec(output);
        if (found) resolve(found[1]);
      });
    }
    closed.then(() => reject(new Error(`The server stopped:\n${output}`)));
  });
  const stop = async () => {
    child.kill();
    await closed;
    rmSync(DATA_DIR, { recursive: true, force: true });
  };
  return { url, stop };
}

async function send({ url, params = {}, method, headers, data }) {
  const query = new URLSearchParams(JSON.parse(JSON.stringify(params)));
  const options = { method, headers: headers.toJSON(), agent: false };
  if (data) options.headers['Content-Length'] = Buffer.byteLength(data);
  const [response] = await once(request(`${url}?${query}`, options).end(data), 'response');
  return { status: response.statusCode, headers: response.headers, data: await text(response) };
}

/** An axios adapter, since the phone presets have no network. */
export function overHttp(config) {
  const answer = send(config).finally(() => inFlight.delete(answer));
  inFlight.add(answer);
  return answer;
}

/** Lets every call be answered and drawn, with the calls that follow from it. */
export async function settle() {
  for (let quiet = 0; quiet < 3; quiet = inFlight.size > 0 ? 0 : quiet + 1) {
    await act(async () => {
      while (inFlight.size > 0) await Promise.allSettled(inFlight);
      await jest.advanceTimersByTimeAsync(20);
    });
  }
}
