import type { z } from 'zod';

/** Raise it when an answer can hold something that an older app would misread. */
export const API_VERSION = 2;
export const API_VERSION_HEADER = 'x-api-version';

/**
 * Who may call a route.
 * - `public`: anyone. `account`: anyone signed in.
 * - `match`: the owner of a casual match, or a member of a club match's club.
 * - `member`, `staff`: that role or higher in the path's club.
 * - `player`: a member who is checked in tonight, or staff.
 */
export type Access = 'public' | 'account' | 'match' | 'member' | 'player' | 'staff';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: `/api/${string}`;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
  /** Set on a route that answers with a file in place of JSON. */
  download?: 'text/csv';
  /** Set on a route whose body has a `file`, in base64. Bare bytes are read as `{ file }`. */
  upload?: true;
  /** Set on a route that may take long to answer, so that its caller waits longer. */
  slow?: true;
}

export const UPLOAD_TYPE = 'application/octet-stream';
export const UPLOAD_BYTES = 10 * 1024 * 1024;
export const UPLOAD_TOO_LARGE = `A file can be ${UPLOAD_BYTES / 1024 / 1024} MB at most`;

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RequestOf<E extends Endpoint> = {
  [Part in Extract<keyof E, 'params' | 'body'>]: z.input<E[Part]>;
} & { [Part in Extract<keyof E, 'query'>]?: z.input<E[Part]> };

/** What a handler gets, after validation. */
export type ParsedRequestOf<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.output<E[Part]>;
};

export type ResponseOf<E extends Endpoint> = z.output<E['response']>;

export function pathOf(route: Endpoint, params: Record<string, string> = {}): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
