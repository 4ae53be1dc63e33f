import type { importApi } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import type { Cast } from '../roles';
import { club, inClub, type Permissions, STAFF } from './shared';

const sheet = { query: { sport: 'tt' as const }, body: { file: btoa('2026-11-03,Ira,Jo,11-4') } };
const newImport = (cast: Cast) => inClub(cast, { importId: randomUUID() });

export const importPermissions: Permissions<typeof importApi> = {
  previewImport: [[STAFF, (cast) => ({ ...club(cast), ...sheet })]],
  saveImport: [[STAFF, (cast) => ({ ...newImport(cast), ...sheet })]],
  listImports: [[STAFF, club]],
  takeBackImport: [[STAFF, newImport]],
};
