import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Button, Dialog } from '@/components/ui';
import {
  useSchemaForm,
  type SchemaForm,
  type SchemaFormOptions,
} from '@/hooks/shared/useSchemaForm';

import { Banner } from './Banner';
import { DiscardDialog } from './ConfirmDialog';
import { DialogFailure } from './DialogFailure';

interface FormDialogProps<Values extends FieldValues, Parsed extends FieldValues> extends Omit<
  SchemaFormOptions<Values, Parsed>,
  'onSubmit'
> {
  /** `changed` has only the fields that differ from what the form opened with, or last saved. */
  onSubmit: (values: Parsed, changed: Partial<Parsed>) => unknown;
  needsConnection?: boolean;
  open: boolean;
  title: string;
  submitLabel: string;
  onClose: () => void;
  children: (form: SchemaForm<Values, Parsed>) => ReactNode;
}

const same = (first: unknown, second: unknown): boolean =>
  JSON.stringify(first) === JSON.stringify(second);

/**
 * Starts afresh each time that it opens. It closes when `onSubmit` succeeds, unless more was typed
 * while that ran.
 */
export function FormDialog<Values extends FieldValues, Parsed extends FieldValues>(
  props: FormDialogProps<Values, Parsed>,
): ReactElement | null {
  return props.open ? <OpenFormDialog {...props} /> : null;
}

function OpenFormDialog<Values extends FieldValues, Parsed extends FieldValues>({
  title,
  submitLabel,
  needsConnection,
  schema,
  defaultValues,
  onSubmit,
  onClose,
  children,
}: FormDialogProps<Values, Parsed>): ReactElement {
  const [asking, setAsking] = useState(false);
  const [savedEarlier, setSavedEarlier] = useState(false);
  const [opening] = useState(defaultValues);
  const form: SchemaForm<Values, Parsed> = useSchemaForm({
    schema,
    defaultValues: opening,
    onSubmit: async (values) => {
      const typed = { ...form.getValues() };
      const before: FieldValues = form.formState.defaultValues ?? {};
      const changed = Object.entries(values).filter(([name]) => !same(typed[name], before[name]));
      await onSubmit(values, Object.fromEntries(changed) as Partial<Parsed>);
      if (same(form.getValues(), typed)) return onClose();
      form.reset(typed, { keepValues: true });
      setSavedEarlier(true);
    },
  });
  const { isDirty } = form.formState;
  const cancel = (): void => (isDirty || savedEarlier ? setAsking(!asking) : onClose());

  return (
    <>
      <Dialog
        open
        title={title}
        onClose={cancel}
        footer={
          <>
            <DialogFailure text={form.failure} />
            <Button variant="outline" label="Cancel" onPress={cancel} />
            <Button
              label={submitLabel}
              busy={form.busy}
              needsConnection={needsConnection}
              onPress={form.submit}
            />
          </>
        }
      >
        {children(form)}
        {savedEarlier && !form.failure && (
          <Banner text="Saved, but not what you typed while it was saving." />
        )}
      </Dialog>
      <DiscardDialog open={asking} onConfirm={onClose} onClose={() => setAsking(false)} />
    </>
  );
}
