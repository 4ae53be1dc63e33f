import { API_VERSION_HEADER } from '@club-scoreboard/core';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import type { Timeline } from './Timeline';

export interface Request {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: string;
}

export interface Reply {
  status: number;
  type: string;
  body: string;
  apiVersion?: string;
}

export function requestOf(config: InternalAxiosRequestConfig): Request {
  return {
    method: String(config.method).toUpperCase(),
    path: new URL(String(config.url)).pathname,
    headers: config.headers.toJSON(true) as Record<string, string>,
    body: config.data,
  };
}

export function responseOf(config: InternalAxiosRequestConfig, reply: Reply) {
  const headers = { 'content-type': reply.type, [API_VERSION_HEADER]: reply.apiVersion };
  return { status: reply.status, statusText: '', data: reply.body, headers, config };
}

const refusal = (status: number, code: string): Reply => ({
  status,
  type: 'application/json',
  body: JSON.stringify({ code, message: code }),
});

/** What answers in the server's place. */
const STAND_INS = {
  loginPage: { status: 200, type: 'text/html', body: '<h1>Welcome to the guest Wi-Fi</h1>' },
  loginJson: { status: 200, type: 'application/json', body: '{"login":"required"}' },
  badGateway: { status: 502, type: 'text/html', body: '<h1>Bad Gateway</h1>' },
  proxyNotFound: { status: 404, type: 'text/html', body: '<h1>Not Found</h1>' },
  serverError: refusal(500, 'server_error'),
  rateLimited: refusal(429, 'rate_limited'),
};

export const FAULTS = [
  'dropped',
  'replyLost',
  /** Reaches the server after the phone has given up on it. */
  'delayed',
  /** Neither arrives nor fails. */
  'hung',
  'slowReply',
  'repeated',
  ...(Object.keys(STAND_INS) as (keyof typeof STAND_INS)[]),
] as const;

export type Fate = 'delivered' | (typeof FAULTS)[number];

export const HOP_MS = 10;
export const LATE_MS = 3000;

/** Carries a phone's requests to the real server, each to the fate that `fateOf` gives it. */
export function unreliableNetwork(
  world: { time: Timeline; server: object; deliver: (request: Request) => Promise<Reply> },
  fateOf: (request: Request) => Fate,
  isAlive: () => boolean,
): AxiosAdapter {
  return (config) =>
    new Promise((resolve, reject) => {
      const { time } = world;
      const request = requestOf(config);
      const answer = (ms: number, reply?: Reply, from = world.server) =>
        time.after(ms, () => {
          if (!isAlive()) return;
          // A restart breaks the connections that replies are still on.
          if (reply && from === world.server) resolve(responseOf(config, reply));
          else reject(new Error('Network Error'));
        });

      const fate = fateOf(request);
      if (fate === 'hung') {
        config.signal?.addEventListener?.('abort', () => answer(0));
        return answer(config.timeout!);
      }
      if (fate === 'delayed' || fate === 'repeated')
        time.after(LATE_MS, () => world.deliver(request));
      if (fate === 'dropped' || fate === 'delayed') return answer(HOP_MS);
      if (fate in STAND_INS) return answer(HOP_MS, STAND_INS[fate]);
      time.after(HOP_MS, async () => {
        const reply = await world.deliver(request);
        answer(fate === 'slowReply' ? LATE_MS : HOP_MS, fate === 'replyLost' ? undefined : reply);
      });
    });
}
