import type { Feature } from '../http/serve';

export const groups: Feature = { routes: [] };
