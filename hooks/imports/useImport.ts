import type { ImportAnswers, ImportChanges, ImportPreview, Sport } from '@club-scoreboard/core';
import { useEffect, useState } from 'react';

import { messageOf } from '@/hooks/shared/useTask';
import { previewImport, saveImport, type ImportDraft } from '@/services/imports';
import { newId } from '@/services/platform/ids';
import type { PickedFile } from '@/services/platform/pickFile';

export { pastedFile, takeBackImport } from '@/services/imports';
export { pickFile, type PickedFile } from '@/services/platform/pickFile';

export interface Import extends ImportDraft {
  /** The last one that came. It stays on screen while the next is read. */
  preview?: ImportPreview;
  reading: boolean;
  error?: string;
  answer: (answers: ImportAnswers) => void;
  change: (changes: ImportChanges) => void;
  /** Drops every change, as they belong to the sheet before. */
  chooseSheet: (sheet: string) => void;
  save: () => Promise<number>;
}

/** A file on its way in. The server reads it again after each change. */
export function useImport(clubId: string, file: PickedFile, sport?: Sport): Import {
  // Each version has its own id, so a retry adds nothing and a changed draft is not taken for one.
  const [draft, setDraft] = useState<ImportDraft & { id: string }>(() => ({
    id: newId(),
    answers: { sport },
    changes: {},
  }));
  const [read, setRead] = useState<{ id?: string; preview?: ImportPreview; error?: string }>({});

  useEffect(() => {
    const { id } = draft;
    let isLatest = true;
    previewImport(clubId, file, draft).then(
      (preview) => isLatest && setRead({ id, preview }),
      (error) => isLatest && setRead(({ preview }) => ({ id, preview, error: messageOf(error) })),
    );
    return () => {
      isLatest = false;
    };
  }, [clubId, file, draft]);

  const update = (part: Partial<ImportDraft>): void => setDraft({ ...draft, ...part, id: newId() });
  const reading = read.id !== draft.id;
  return {
    ...draft,
    preview: read.preview,
    reading,
    error: reading ? undefined : read.error,
    answer: (answers) => update({ answers: { ...draft.answers, ...answers } }),
    change: (changes) => update({ changes: { ...draft.changes, ...changes } }),
    chooseSheet: (sheet) => update({ changes: { sheet } }),
    save: () => saveImport({ clubId, importId: draft.id }, file, draft),
  };
}
