import { ALREADY_IMPORTED, IMPORT_LIMITS, LEFT_OUT_BY_HAND } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { Banner, FormDialog, FormField } from '@/components/shared';
import { Switch } from '@/components/ui';

import type { ChangeDialogProps } from './dialogProps';
import { cellsOf, columnTitle } from './wording';

const rowSchema = z.object({ included: z.boolean(), cells: z.array(z.string()) });

export function RowDialog({
  row,
  preview,
  changes,
  onChange,
  onClose,
}: ChangeDialogProps & { row: number }): ReactElement {
  const reason = preview.skipped.find((skipped) => skipped.row === row)?.reason;
  const wasIncluded = reason !== ALREADY_IMPORTED && reason !== LEFT_OUT_BY_HAND;
  const shownCells = cellsOf(preview, row);

  function save({ included, cells }: z.infer<typeof rowSchema>): void {
    const change = { row, ...changes.rows?.find((earlier) => earlier.row === row) };
    // Only a repeat is forced in. Any other row goes back to being checked for being one.
    if (included !== wasIncluded)
      change.include = included && (reason === ALREADY_IMPORTED || undefined);
    if (cells.some((cell, column) => cell !== shownCells[column])) {
      change.cells = cells.map((cell, column) =>
        cell === shownCells[column] ? (change.cells?.[column] ?? null) : cell,
      );
    }
    onChange({ rows: [...(changes.rows ?? []).filter((other) => other.row !== row), change] });
  }

  return (
    <FormDialog
      open
      title={`Row ${row}`}
      submitLabel="Done"
      schema={rowSchema}
      defaultValues={{ included: wasIncluded, cells: shownCells }}
      onSubmit={save}
      onClose={onClose}
    >
      {({ control, watch, setValue }) => (
        <>
          <Banner tone="warning" text={reason} />
          <Switch
            label="Import this row"
            value={watch('included')}
            onChange={(on) => setValue('included', on)}
          />
          {preview.columns.map(
            ({ role }, column) =>
              role !== 'ignore' && (
                <FormField
                  key={column}
                  control={control}
                  name={`cells.${column}`}
                  label={columnTitle(preview, column)}
                  maxLength={IMPORT_LIMITS.cellLength}
                  autoCorrect={false}
                />
              ),
          )}
        </>
      )}
    </FormDialog>
  );
}
