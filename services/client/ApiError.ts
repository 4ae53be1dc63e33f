import type { ErrorBody, ErrorCode } from '@club-scoreboard/core';

export const OFFLINE_MESSAGE = 'No connection to the server. Check the Wi-Fi and try again.';
export const UPDATE_MESSAGE = 'Update the app: it is older than its server.';

/** Every failed call. Its message is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | 'offline' | 'update_needed',
    message: string,
    /** 0 when the API did not answer. */
    readonly status = 0,
    readonly details: Omit<ErrorBody, 'code' | 'message'> = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }

  get offline(): boolean {
    return this.code === 'offline';
  }

  /** The same request may well succeed later. */
  get temporary(): boolean {
    return this.offline || this.status >= 500 || [401, 408, 429].includes(this.status);
  }

  /** What was asked for is gone, or no longer this account's to see. */
  get outOfReach(): boolean {
    return this.code === 'not_found' || this.code === 'forbidden';
  }
}
