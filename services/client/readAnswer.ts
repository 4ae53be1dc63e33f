import {
  API_VERSION_HEADER,
  errorBodySchema,
  type Endpoint,
  type ErrorCode,
} from '@club-scoreboard/core';
import type { AxiosResponse } from 'axios';

import { ApiError, OFFLINE_MESSAGE, UPDATE_MESSAGE } from './ApiError';

function parseOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Only an answer in the contract's shape counts. Any other comes from a newer server if it has the
 * API's header, and otherwise from something in between, such as a Wi-Fi login page.
 */
export function readAnswer(endpoint: Endpoint, { status, data, headers }: AxiosResponse): unknown {
  if (status === 200) {
    const answer = endpoint.response.safeParse(data);
    const rightType = String(headers['content-type']).includes(endpoint.download ?? '');
    if (answer.success && rightType) return answer.data;
    if (headers[API_VERSION_HEADER]) throw new ApiError('update_needed', UPDATE_MESSAGE, status);
  } else {
    const refusal = errorBodySchema.safeParse(endpoint.download ? parseOrNull(data) : data).data;
    if (refusal) {
      const { code, message, ...details } = refusal;
      throw new ApiError(code as ErrorCode, message, status, details);
    }
  }
  throw new ApiError('offline', OFFLINE_MESSAGE);
}
