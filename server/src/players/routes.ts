import type { Feature } from '../http/serve';

export const players: Feature = { routes: [] };
