import {
  api,
  type ImportAnswers,
  type ImportChanges,
  type ImportPreview,
} from '@club-scoreboard/core';

import { call } from './client/api';
import { refetchApi, refetchWhere } from './client/queries';
import type { PickedFile } from './platform/pickFile';

export interface ImportDraft {
  answers: ImportAnswers;
  changes: ImportChanges;
}

export function pastedFile(text: string): PickedFile {
  // The byte order mark spares the server a guess at the encoding.
  const bytes = new TextEncoder().encode(`\uFEFF${text}`);
  return {
    name: 'Pasted cells',
    base64: btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')),
  };
}

export function previewImport(
  clubId: string,
  file: PickedFile,
  { answers, changes }: ImportDraft,
): Promise<ImportPreview> {
  const body = { ...changes, file: file.base64 };
  return call(api.previewImport, { params: { clubId }, query: answers, body });
}

/** Shows the change at once, also while the live feed is down. */
function showChange(clubId: string): Promise<void> {
  void refetchWhere(
    (path, ofClub) => path !== api.listImports.path && (ofClub ?? clubId) === clubId,
  );
  return refetchApi(api.listImports);
}

type ImportIds = { clubId: string; importId: string };

/** Gives the number of results added. */
export async function saveImport(
  params: ImportIds,
  file: PickedFile,
  { answers, changes }: ImportDraft,
): Promise<number> {
  const body = { ...changes, file: file.base64 };
  const { added } = await call(api.saveImport, { params, query: answers, body });
  await showChange(params.clubId);
  return added;
}

export async function takeBackImport(params: ImportIds): Promise<void> {
  await call(api.takeBackImport, { params });
  await showChange(params.clubId);
}
