import { LIMITS } from '@club-scoreboard/core';
import type { FastifyBaseLogger, FastifyError } from 'fastify';
import type { z } from 'zod';

import { Refusal } from '../Refusal';

type Issue = z.core.$ZodIssue;

// The contract words its own messages for people; only zod's need the field's name beside them.
const UNWORDED = /^(Invalid|Too (big|small)|Unrecognized)/;

function describe(issue: Issue, parent: PropertyKey[] = []): string {
  const path = [...parent, ...issue.path];
  if (issue.code === 'invalid_union') {
    const missing = (issues: Issue[]): number =>
      issues.filter(({ code }) => code === 'invalid_type').length;
    const nearest = [...issue.errors].sort((a, b) => missing(a) - missing(b))[0]?.[0];
    if (nearest) return describe(nearest, path);
  }
  if (!UNWORDED.test(issue.message)) return issue.message;
  return `${path.join('.') || 'The request'}: ${issue.message}`;
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal('invalid_request', issue ? describe(issue) : 'The request is not valid');
}

/** What the caller is told of any failure. The details of an unexpected one go only to the log. */
export function toRefusal(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, name, message, code, stack } = error as Partial<FastifyError>;
  if (statusCode === 413) {
    return new Refusal('too_large', `A request can be ${LIMITS.bodyBytes / 1024} KB at most`);
  }
  if (statusCode >= 400 && statusCode < 500) {
    return new Refusal('invalid_request', 'The request could not be read. Send JSON.');
  }
  // Not the whole error: a database error carries the row that failed.
  log.error({ error: { name, message, code, stack } }, 'Unexpected failure');
  return new Refusal('server_error', 'The server could not do that. Try again.');
}
