import type { Feature } from '../http/serve';

export const screens: Feature = { routes: [] };
