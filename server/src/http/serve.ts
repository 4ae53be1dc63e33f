import {
  deviceIdSchema,
  type Endpoint,
  type ParsedRequestOf,
  type ResponseOf,
} from '@club-scoreboard/core';
import type { Readable } from 'node:stream';

import type { Context } from '../context';
import { Refusal } from '../Refusal';
import { admit, type Membership } from './access';
import type { Caller } from './authenticate';
import { parseInput } from './errors';

interface Admitted {
  public: { caller: null; membership: null };
  account: { caller: Caller; membership: null };
  /** The membership is null on a casual match. */
  match: { caller: Caller; membership: Membership | null };
  member: { caller: Caller; membership: Membership };
  player: Admitted['member'];
  staff: Admitted['member'];
}

/** A request that is valid and that its caller may make. */
export type Call<E extends Endpoint> = ParsedRequestOf<E> &
  Admitted[E['access']] & {
    context: Context;
    ip: string;
    /** As sent, on a public route too. */
    deviceId?: string;
  };

export interface Download {
  filename: string;
  content: Readable;
}

type Answer<E extends Endpoint> = E extends { download: string } ? Download : ResponseOf<E>;

export interface Route {
  endpoint: Endpoint;
  handle: (call: never) => Promise<unknown>;
}

/** Runs at start and then at its interval, in every process. */
export interface Job {
  everyMs: number;
  run: (context: Context) => Promise<void>;
}

export interface Feature {
  routes: Route[];
  jobs?: Job[];
}

/** The answer of a route that has nothing to tell. */
export const OK = { ok: true } as const;

export function serve<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<Answer<E>>,
): Route {
  return { endpoint, handle };
}

export interface RawRequest {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  ip: string;
  deviceId?: string;
}

/** Checks the path, and that the caller may use the route. */
export async function admitRequest(
  context: Context,
  endpoint: Endpoint,
  caller: Caller | null,
  rawParams: unknown,
): Promise<{ params: Record<string, string>; membership: Membership | null }> {
  const parsed = endpoint.params ? parseInput(endpoint.params, rawParams) : {};
  const params = parsed as Record<string, string>;
  return { params, membership: caller && (await admit(context, endpoint, caller, params)) };
}

/** A parameter that was ignored would give an answer to another question. */
function parseQuery({ query: schema }: Endpoint, query: unknown): unknown {
  const unknown = Object.keys(query ?? {}).filter(
    (name) => !Object.hasOwn(schema?.shape ?? {}, name),
  );
  if (unknown.length > 0) {
    const names = unknown.map((name) => `"${name}"`).join(', ');
    throw new Refusal('invalid_request', `Unknown query parameter: ${names}`);
  }
  return schema && parseInput(schema, query);
}

/** Access comes before the body, so that an outsider learns nothing from validation. */
export async function callRoute(
  context: Context,
  { endpoint, handle }: Route,
  caller: Caller | null,
  request: RawRequest,
): Promise<unknown> {
  const { params, membership } = await admitRequest(context, endpoint, caller, request.params);
  const query = parseQuery(endpoint, request.query);
  const body = endpoint.body && parseInput(endpoint.body, request.body);
  const { ip, deviceId } = request;
  return handle({ context, caller, membership, params, query, body, ip, deviceId } as never);
}

/** The caller's device, for the routes that need one. */
export function deviceOf(caller: Caller): string {
  return parseInput(deviceIdSchema, caller.deviceId ?? '');
}
