import type { ReactElement, ReactNode } from 'react';

import { Button, Dialog, Text } from '@/components/ui';
import { useTask } from '@/hooks/shared/useTask';

import { DialogFailure } from './DialogFailure';

interface ConfirmDialogProps {
  open: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  needsConnection?: boolean;
  /** The dialog closes when this succeeds, and shows the message of what it throws. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement | null {
  return props.open ? <OpenConfirmDialog {...props} /> : null;
}

function OpenConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  needsConnection,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactElement {
  const { run, busy, error } = useTask(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Dialog
      open
      role="alertdialog"
      title={title}
      onClose={onClose}
      footer={
        <>
          <DialogFailure text={error} />
          <Button variant="outline" label={cancelLabel} onPress={onClose} />
          <Button
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            needsConnection={needsConnection}
            onPress={run}
          />
        </>
      }
    >
      {message ? <Text>{message}</Text> : null}
      {children}
    </Dialog>
  );
}

/** The question before typed text is thrown away. */
export function DiscardDialog(
  props: Pick<ConfirmDialogProps, 'open' | 'onConfirm' | 'onClose'>,
): ReactElement {
  return (
    <ConfirmDialog
      danger
      title="Discard your changes?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...props}
    />
  );
}
