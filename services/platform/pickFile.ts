import { UPLOAD_BYTES, UPLOAD_TOO_LARGE } from '@club-scoreboard/core';
import { getDocumentAsync } from 'expo-document-picker';

import { readBase64 } from './readBase64';

export interface PickedFile {
  name: string;
  base64: string;
}

/** Null if the picker is closed. It offers every file, since phones give a CSV all sorts of types. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  if ((asset.size ?? 0) > UPLOAD_BYTES) throw new Error(UPLOAD_TOO_LARGE);
  return { name: asset.name, base64: await readBase64(asset) };
}
