import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/shared';
import { Button, Dialog, Text } from '@/components/ui';
import { useMatch } from '@/hooks/device/useMatch';
import { goOnFromServer } from '@/stores/matches';

import { lostScore, useSyncLook } from './syncLooks';

interface SyncDialogProps {
  match: { id: string };
  onClose: () => void;
}

export function SyncDialog({ match, onClose }: SyncDialogProps): ReactElement | null {
  const lookOf = useSyncLook(match.id);
  const held = useMatch(match.id, (whole) => whole);
  if (!held) return null;
  const { label, explanation } = lookOf(held);
  if (held.sync === 'refused') {
    return (
      <ConfirmDialog
        open
        danger
        needsConnection
        title={label}
        message={explanation}
        cancelLabel="Keep mine"
        confirmLabel={held.onServer ? "Go on from the server's score" : 'Erase this match'}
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
