import { z } from 'zod';

/** Every refusal's stable code, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  code_not_found: 400,
  link_expired: 400,
  unauthorized: 401,
  forbidden: 403,
  not_checked_in: 403,
  result_final: 403,
  not_found: 404,
  scored_elsewhere: 409,
  seq_gap: 409,
  event_altered: 409,
  match_started: 409,
  match_not_live: 409,
  session_closed: 409,
  station_busy: 409,
  player_busy: 409,
  player_absent: 409,
  already_queued: 409,
  queue_changed: 409,
  last_owner: 409,
  changed_elsewhere: 409,
  merge_refused: 409,
  too_large: 413,
  rule_broken: 422,
  limit_reached: 422,
  rate_limited: 429,
  server_error: 500,
  delivery_failed: 502,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  ackedSeq: z.int().optional().describe('On a refused batch of events: what the server has.'),
  removed: z
    .literal(true)
    .optional()
    .describe('On a match not found: it was cancelled or deleted.'),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
