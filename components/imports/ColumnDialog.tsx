import { COLUMN_ROLES, type ColumnRole } from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { ChoiceChips } from '@/components/shared';
import { Button, Dialog } from '@/components/ui';

import type { ChangeDialogProps } from './dialogProps';
import { columnTitle } from './wording';

const OPTIONS = Object.entries(COLUMN_ROLES).map(([role, label]) => ({
  value: role as ColumnRole,
  label,
}));

export function ColumnDialog({
  column,
  preview,
  changes,
  onChange,
  onClose,
}: ChangeDialogProps & { column: number }): ReactElement {
  const roles = changes.columns ?? preview.columns.map(({ role }) => role);
  return (
    <Dialog
      open
      title={columnTitle(preview, column)}
      onClose={onClose}
      footer={<Button variant="outline" label="Cancel" onPress={onClose} />}
    >
      <ChoiceChips
        label="What does it hold?"
        hint="Give a side two columns for doubles, and a score more columns for more games."
        options={OPTIONS}
        value={roles[column]}
        onChange={(chosen) => {
          onChange({ columns: roles.map((role, place) => (place === column ? chosen : role)) });
          onClose();
        }}
      />
    </Dialog>
  );
}
