import { isolated, matchTitle, scoreLine, type MatchRecord } from '@club-scoreboard/core';
import { useRef } from 'react';

import { ApiError } from '@/services/client/ApiError';
import { reloadRecord } from '@/services/records';

import type { RecordedMatch } from './useMatchRecord';

type Save = (version: number | undefined) => Promise<MatchRecord | void>;

function conflictWith({ match, changes }: MatchRecord): string {
  const { players, setup, games, status } = match;
  const by = status === 'corrected' || status === 'void' ? changes.at(-1)?.by : undefined;
  const change = by ? `${isolated(by)} changed this match` : 'This match changed';
  const now = `${status === 'void' ? 'void: ' : ''}${matchTitle(players)}, ${scoreLine(setup, games)}`;
  return `${change} while you were typing. It is now ${now}. Save again to replace that.`;
}

/** Saves over the version that the form opened on. Once a conflict is shown, it saves over that. */
export function useVersionedSave({ id, version }: RecordedMatch): (save: Save) => Promise<void> {
  const seen = useRef(version);
  return async (save) => {
    try {
      const saved = await save(seen.current);
      if (saved) seen.current = saved.match.version;
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'changed_elsewhere') throw error;
      const record = await reloadRecord(id);
      seen.current = record.match.version;
      throw new Error(conflictWith(record));
    }
  };
}
