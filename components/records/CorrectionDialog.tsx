import type { Game } from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { correctResult } from '@/hooks/records/actions';
import type { RecordedMatch } from '@/hooks/records/useMatchRecord';
import { showToast } from '@/stores/toast';

import { ResultDialog } from './ResultDialog';

export function correctionLabel({ status }: RecordedMatch): string {
  return status === 'live' || status === 'abandoned' ? 'Enter the result' : 'Correct the result';
}

interface CorrectionDialogProps {
  clubId: string;
  match: RecordedMatch;
  /** To start from, in place of the match's own. */
  games?: readonly Game[];
  onClose: () => void;
}

export function CorrectionDialog({
  clubId,
  match,
  games = match.games,
  onClose,
}: CorrectionDialogProps): ReactElement {
  return (
    <ResultDialog
      title={correctionLabel(match)}
      setup={match.setup}
      players={match.players}
      games={games}
      onSave={async (entries) => {
        await correctResult({ clubId, matchId: match.id }, entries);
        showToast('Result saved');
      }}
      onClose={onClose}
    />
  );
}
