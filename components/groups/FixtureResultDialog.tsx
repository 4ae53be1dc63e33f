import { seatTeams, type Group } from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { NewResultDialog } from '@/components/records/editing/NewResultDialog';
import { QueryState } from '@/components/shared';
import { Button, Dialog } from '@/components/ui';
import { useNightRecord } from '@/hooks/records/reads';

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
  const night = useNightRecord(clubId, sessionId);
  const players = seatTeams(row.players, column.players);
  if (night.data)
    return <NewResultDialog night={night.data} setup={setup} players={players} onClose={onClose} />;
  return (
    <Dialog
      open
      title="Add a result"
      onClose={onClose}
      footer={<Button variant="outline" label="Cancel" onPress={onClose} />}
    >
      <QueryState query={night}>{() => null}</QueryState>
    </Dialog>
  );
}
