import {
  deviceIdSchema,
  type Endpoint,
  type ParsedRequestOf,
  type ResponseOf,
} from '@club-scoreboard/core';
import type { Readable } from 'node:stream';

import type { Caller } from '../accounts/signIns';
import type { Context } from '../context';
import { admit, type Membership } from './access';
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
  Admitted[E['access']] & { context: Context; ip: string };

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

/** Access comes before the body, so that an outsider learns nothing from validation. */
export async function callRoute(
  context: Context,
  { endpoint, handle }: Route,
  caller: Caller | null,
  request: { params?: unknown; query?: unknown; body?: unknown; ip: string },
): Promise<unknown> {
  const params = endpoint.params ? parseInput(endpoint.params, request.params) : {};
  const membership =
    caller && (await admit(context, endpoint, caller.userId, params as Record<string, string>));
  const query = endpoint.query && parseInput(endpoint.query, request.query);
  const body = endpoint.body && parseInput(endpoint.body, request.body);
  return handle({ context, caller, membership, params, query, body, ip: request.ip } as never);
}

/** The caller's device, for the routes that need one. */
export function deviceOf(caller: Caller): string {
  return parseInput(deviceIdSchema, caller.deviceId ?? '');
}
