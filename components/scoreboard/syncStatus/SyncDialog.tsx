import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/shared';
import { Button, Dialog, Text } from '@/components/ui';
import { useMatch } from '@/hooks/device/useMatch';
import { useConnection } from '@/stores/connection';
import { goOnFromServer } from '@/stores/matches';

import type { MatchDialogProps } from '../carrom/EndGameDialog';
import { lostScore, syncLook } from './syncLooks';
import { useGuardOnClose } from '../touch/TapGuard';

export function SyncDialog({ match, onClose }: MatchDialogProps): ReactElement | null {
  const online = useConnection((connection) => connection.online);
  const held = useMatch(match.id, (whole) => whole);
  useGuardOnClose();
  if (!held) return null;
  const { label, explanation } = syncLook(held, online);
  if (held.sync === 'refused') {
    return (
      <ConfirmDialog
        open
        danger
        title={label}
        message={explanation}
        cancelLabel="Keep mine"
        confirmLabel="Go on from the server's score"
        onConfirm={() => goOnFromServer(match.id)}
        onClose={onClose}
      >
        <Text variant="strong">{held.refusal}</Text>
      </ConfirmDialog>
    );
  }
  const lost = lostScore(held);
  return (
    <Dialog
      open
      title={label}
      onClose={onClose}
      footer={<Button variant="outline" label="Close" onPress={onClose} />}
    >
      <Text>{explanation}</Text>
      {lost && <Text>{lost}. Staff can enter that as a correction, on the record.</Text>}
    </Dialog>
  );
}
