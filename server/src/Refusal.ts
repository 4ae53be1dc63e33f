import { ERROR_STATUS, type ErrorBody, type ErrorCode } from '@club-scoreboard/core';

/** Thrown anywhere under a route, it rolls back the write and becomes the answer. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    private readonly details: Omit<ErrorBody, 'code' | 'message'> = {},
  ) {
    super(message);
  }

  get status(): number {
    return ERROR_STATUS[this.code];
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}
