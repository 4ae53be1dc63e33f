import { createClient } from './createClient';

export { ApiError } from './ApiError';

export const client = createClient();

/** Calls a route of the contract as the signed-in account. Throws an `ApiError`. */
export const { call } = client;
