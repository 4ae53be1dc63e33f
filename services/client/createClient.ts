import {
  errorBodySchema,
  pathOf,
  type Endpoint,
  type ErrorCode,
  type RequestOf,
  type ResponseOf,
} from '@club-scoreboard/core';
import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';

import { ApiError, OFFLINE_MESSAGE } from './ApiError';
import { createSignal, type Signal } from '../platform/signal';

const TIMEOUT_MS = 10_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;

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
  /** A token that the server no longer takes. */
  tokenRefused: Signal<string>;
}

interface AnyRequest {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

/** Only an answer in the contract's shape counts: a Wi-Fi login page or a proxy is not the API. */
function readAnswer(endpoint: Endpoint, { status, data, headers }: AxiosResponse): unknown {
  if (status === 200) {
    const answer = endpoint.response.safeParse(data);
    const rightType = String(headers['content-type']).includes(endpoint.download ?? '');
    if (answer.success && rightType) return answer.data;
  } else {
    const refusal = errorBodySchema.safeParse(endpoint.download ? parseOrNull(data) : data).data;
    if (refusal) {
      throw new ApiError(refusal.code as ErrorCode, refusal.message, status, refusal.ackedSeq);
    }
  }
  throw new ApiError('offline', OFFLINE_MESSAGE);
}

function parseOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function createClient(adapter?: AxiosAdapter): Client {
  const http = axios.create({ validateStatus: null, ...(adapter && { adapter }) });
  const answered = createSignal<boolean>();
  const tokenRefused = createSignal<string>();
  let current: Identity = { serverUrl: null, token: null, deviceId: '' };

  async function send(who: Identity, endpoint: Endpoint, request: AnyRequest): Promise<unknown> {
    if (!who.serverUrl) throw new ApiError('offline', "Enter the address of your club's server.");
    const token = endpoint.access === 'public' ? null : who.token;
    const response = await http
      .request({
        method: endpoint.method,
        url: who.serverUrl + pathOf(endpoint, request.params),
        params: request.query,
        data: request.body ?? (endpoint.method === 'POST' ? {} : undefined),
        headers: { 'X-Device-Id': who.deviceId, Authorization: token && `Bearer ${token}` },
        responseType: endpoint.download ? 'text' : undefined,
        timeout: endpoint.download ? DOWNLOAD_TIMEOUT_MS : TIMEOUT_MS,
      })
      .catch(() => {
        throw new ApiError('offline', OFFLINE_MESSAGE);
      });
    return readAnswer(endpoint, response);
  }

  async function call(endpoint: Endpoint, request: AnyRequest = {}): Promise<unknown> {
    const who = current;
    try {
      const answer = await send(who, endpoint, request);
      answered.emit(true);
      return answer;
    } catch (error) {
      const { offline, code } = error as ApiError;
      if (code === 'unauthorized' && who.token) tokenRefused.emit(who.token);
      answered.emit(!offline);
      throw error;
    }
  }

  return {
    call: call as Call,
    callAs: (who) =>
      ((endpoint: Endpoint, request: AnyRequest = {}) => send(who, endpoint, request)) as Call,
    identify: (identity) => void (current = identity),
    answered,
    tokenRefused,
  };
}
