import {
  api,
  API_VERSION,
  API_VERSION_HEADER,
  pathOf,
  type Endpoint,
  type RequestOf,
  type ResponseOf,
} from '@club-scoreboard/core';
import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { systemClock, type Clock } from '../platform/clock';
import { createSignal, type Signal } from '../platform/signal';
import { ApiError, OFFLINE_MESSAGE } from './ApiError';
import { createHangWatch, PROBE_TIMEOUT_MS } from './hangWatch';
import { readAnswer } from './readAnswer';

const TIMEOUT_MS = 10_000;
const SLOW_TIMEOUT_MS = 120_000;

/** A token travels only together with the address of the server that made it. */
export interface Identity {
  serverUrl: string | null;
  token: string | null;
  deviceId: string;
}

export type CallArguments<E extends Endpoint> = keyof RequestOf<E> extends never
  ? [request?: Record<string, never>]
  : [request: RequestOf<E>];

export type Call = <E extends Endpoint>(
  endpoint: E,
  ...request: CallArguments<E>
) => Promise<ResponseOf<E>>;

export interface Client {
  call: Call;
  /** Calls under another identity. Nobody hears of the outcome but the caller. */
  callAs: (identity: Identity) => Call;
  identify: (identity: Identity) => void;
  /** After each call: whether the API answered. */
  answered: Signal<boolean>;
  /** An answer came from a server that is newer than this app. */
  outdated: Signal;
  /** A token that the server no longer takes. */
  tokenRefused: Signal<{ token: string; accountDeleted: boolean }>;
}

interface AnyRequest {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

function timeoutOf(endpoint: Endpoint): number {
  return endpoint.slow || endpoint.upload || endpoint.download ? SLOW_TIMEOUT_MS : TIMEOUT_MS;
}

function configOf(who: Identity, endpoint: Endpoint, request: AnyRequest): AxiosRequestConfig {
  if (!who.serverUrl) throw new ApiError('offline', "Enter the address of your club's server.");
  const token = endpoint.access === 'public' ? null : who.token;
  const { params, query, body = endpoint.method === 'POST' ? {} : undefined } = request;
  return {
    method: endpoint.method,
    url: who.serverUrl + pathOf(endpoint, params),
    params: query,
    data: body,
    headers: {
      'X-Device-Id': who.deviceId,
      Authorization: token && `Bearer ${token}`,
    },
    responseType: endpoint.download ? 'text' : undefined,
    timeout: timeoutOf(endpoint),
  };
}

export function createClient(adapter?: AxiosAdapter, clock: Clock = systemClock): Client {
  const answered = createSignal<boolean>();
  const outdated = createSignal();
  const tokenRefused: Client['tokenRefused'] = createSignal();
  let current: Identity = { serverUrl: null, token: null, deviceId: '' };
  let responses = 0;

  async function send(config: AxiosRequestConfig): Promise<AxiosResponse> {
    const response = await axios.request({ validateStatus: null, adapter, ...config }).catch(() => {
      throw new ApiError('offline', OFFLINE_MESSAGE);
    });
    responses += 1;
    return response;
  }

  // Any response will do: on a slow network the probe may be queued behind other calls.
  const watchForHang = createHangWatch(clock, async () => {
    const before = responses;
    await send({ ...configOf(current, api.health, {}), timeout: PROBE_TIMEOUT_MS }).catch(() => {});
    return responses > before;
  });

  async function call(endpoint: Endpoint, request: AnyRequest = {}): Promise<unknown> {
    const { token } = current;
    try {
      const abort = new AbortController();
      const response = await send({
        ...configOf(current, endpoint, request),
        signal: abort.signal,
      }).finally(watchForHang(() => abort.abort()));
      if (Number(response.headers[API_VERSION_HEADER]) > API_VERSION) outdated.emit();
      const answer = readAnswer(endpoint, response);
      answered.emit(true);
      return answer;
    } catch (error) {
      const { offline, code, details } = error as ApiError;
      if (code === 'update_needed') outdated.emit();
      if (code === 'unauthorized' && token) {
        tokenRefused.emit({ token, accountDeleted: details.removed ?? false });
      }
      answered.emit(!offline);
      throw error;
    }
  }

  return {
    call: call as Call,
    callAs: (who) =>
      (async (endpoint: Endpoint, request: AnyRequest = {}) =>
        readAnswer(endpoint, await send(configOf(who, endpoint, request)))) as Call,
    identify: (identity) => void (current = identity),
    answered,
    outdated,
    tokenRefused,
  };
}
