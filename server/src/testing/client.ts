import {
  type Endpoint,
  type ErrorBody,
  errorBodySchema,
  pathOf,
  type RequestOf,
  type ResponseOf,
  UPLOAD_TYPE,
} from '@club-scoreboard/core';
import { deepStrictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';

export interface RawRequest {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  file?: Uint8Array;
}

export interface RawAnswer {
  status: number;
  headers: Headers;
  body: unknown;
}

type Arguments<E extends Endpoint> = keyof RequestOf<E> extends never ? [] : [RequestOf<E>];

/** What a refused call rejects with: `rejects.toMatchObject({ code: 'forbidden' })`. */
export class Refused extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
  }
}

/** One device, talking to the server over HTTP. */
export class TestClient {
  constructor(
    readonly url: string,
    readonly token = '',
    readonly deviceId: string = randomUUID(),
  ) {}

  /** Sends anything, and returns whatever comes back. */
  async send(
    endpoint: Endpoint,
    { params, query, body, file }: RawRequest = {},
  ): Promise<RawAnswer> {
    const search = Object.entries(query ?? {})
      .filter(([, value]) => value !== undefined)
      .map(([name, value]): [string, string] => [name, String(value)]);
    const path = pathOf(endpoint, params as Record<string, string> | undefined);
    const response = await fetch(`${this.url}${path}?${new URLSearchParams(search)}`, {
      method: endpoint.method,
      headers: {
        'content-type': file ? UPLOAD_TYPE : 'application/json',
        'x-device-id': this.deviceId,
        ...(this.token && { authorization: `Bearer ${this.token}` }),
      },
      body: file ? new Uint8Array(file) : JSON.stringify(body),
    });
    const { status, headers } = response;
    // Unlike `response.text()`, this keeps a byte order mark.
    const text = Buffer.from(await response.arrayBuffer()).toString();
    const isJson = headers.get('content-type')?.includes('json');
    return { status, headers, body: isJson ? JSON.parse(text) : text };
  }

  /** Also fails on an answer that has more, or less, than the contract says. */
  async call<E extends Endpoint>(endpoint: E, ...[request]: Arguments<E>): Promise<ResponseOf<E>> {
    const { status, body } = await this.send(endpoint, request as RawRequest | undefined);
    if (status !== 200) throw new Refused(status, errorBodySchema.parse(body));
    deepStrictEqual(body, endpoint.response.parse(body));
    return body as ResponseOf<E>;
  }
}
