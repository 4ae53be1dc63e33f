import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { NOWHERE, type Engine } from './Engine';

const DISPLAY = '-screen 0 1920x1200x24 -noreset';
const ANSWER_MS = 25_000;

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** WebKitGTK's own browser, on a virtual display, through its WebDriver. */
async function launch(): Promise<Engine> {
  const port = await freePort();
  const driver = spawn(
    'xvfb-run',
    ['-a', '-s', DISPLAY, 'WebKitWebDriver', `--port=${port}`, '--host=127.0.0.1'],
    {
      detached: true,
      stdio: 'ignore',
      env: { ...process.env, WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
    },
  );
  const stopDriver = () => process.kill(-driver.pid!);

  async function command(path: string, body?: object, method = 'POST') {
    const answer = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(ANSWER_MS),
    });
    const { value } = await answer.json();
    if (!answer.ok) throw new Error(`${path}: ${value.error}: ${value.message}`);
    return value;
  }

  async function openSession() {
    await expect(() => command('/status', undefined, 'GET')).toPass({ timeout: 30_000 });
    const nowhere = `${NOWHERE.host}:${NOWHERE.port}`;
    const proxy = {
      proxyType: 'manual',
      httpProxy: nowhere,
      sslProxy: nowhere,
      noProxy: ['127.0.0.1'],
    };
    const { sessionId } = await command('/session', { capabilities: { alwaysMatch: { proxy } } });
    return `/session/${sessionId}`;
  }

  const session = await openSession().catch((error) => {
    stopDriver();
    throw error;
  });
  return {
    goto: (url) => command(`${session}/url`, { url }),
    evaluate: (script) =>
      command(`${session}/execute/sync`, { script: `return ${script}`, args: [] }),
    click(x, y) {
      const actions = [
        { type: 'pointerMove', x: Math.round(x), y: Math.round(y) },
        { type: 'pointerDown', button: 0 },
        { type: 'pointerUp', button: 0 },
      ];
      return command(`${session}/actions`, {
        actions: [{ type: 'pointer', id: 'mouse', actions }],
      });
    },
    resize: (width, height) => command(`${session}/window/rect`, { width, height }),
    close: () => command(session, undefined, 'DELETE').finally(stopDriver),
  };
}

/** The browser now and then crashes as it starts, before any page, and its driver never answers. */
export function openWebKit(): Promise<Engine> {
  return launch().catch(launch).catch(launch);
}
