import type { Feature } from '../http/serve';

export const imports: Feature = { routes: [] };
