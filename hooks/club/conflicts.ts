import { api } from '@club-scoreboard/core';
import { useState } from 'react';

import { ApiError } from '@/services/client/ApiError';
import { refetchApi } from '@/services/client/queries';

export function isConflict(error: unknown): error is ApiError {
  return error instanceof ApiError && error.code === 'changed_elsewhere';
}

export function explainConflict({ message }: ApiError): Error {
  return new Error(`${message} Save again to use your version.`);
}

interface SharedText {
  /** What someone else has written, once a save has run into it. */
  theirs: string | null;
  /** `send` gets the text that this editor has seen, which alone may be replaced. */
  save: (text: string, send: (was: string) => Promise<unknown>) => Promise<void>;
}

/** Editing a text that other staff may be editing too. */
export function useSharedText(current: string): SharedText {
  const [seen, setSeen] = useState<string | null>(current);
  return {
    theirs: seen === null ? current : null,
    async save(text, send) {
      try {
        await send(seen ?? current);
        setSeen(text);
      } catch (error) {
        if (!isConflict(error)) throw error;
        await refetchApi(api.getClub, api.listAnnouncements);
        setSeen(null);
        throw explainConflict(error);
      }
    },
  };
}
