import { seatTeams, type Group } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { ResultDialog } from '@/components/records/ResultDialog';
import { addResult, newId } from '@/hooks/records/actions';

import type { Pairing } from './GroupGrid';

interface FixtureResultDialogProps {
  clubId: string;
  group: Group;
  pairing: Pairing;
  onClose: () => void;
}

/** The cell's row is side A, so the score is typed as it will read. */
export function FixtureResultDialog({
  clubId,
  group: { setup, sessionId },
  pairing: [row, column],
  onClose,
}: FixtureResultDialogProps): ReactElement {
  const [matchId] = useState(newId);
  const players = seatTeams(row.players, column.players);
  return (
    <ResultDialog
      title="Enter the result"
      setup={setup}
      players={players}
      games={[]}
      onSave={(entries) => addResult({ clubId, sessionId, matchId }, { setup, players, entries })}
      onClose={onClose}
    />
  );
}
