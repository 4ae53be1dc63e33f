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

interface FormDialogProps<
  Values extends FieldValues,
  Parsed extends FieldValues,
> extends SchemaFormOptions<Values, Parsed> {
  open: boolean;
  title: string;
  submitLabel: string;
  onClose: () => void;
  children: (form: SchemaForm<Values, Parsed>) => ReactNode;
}

/** Starts afresh each time that it opens, and closes when `onSubmit` succeeds. */
export function FormDialog<Values extends FieldValues, Parsed extends FieldValues>(
  props: FormDialogProps<Values, Parsed>,
): ReactElement | null {
  return props.open ? <OpenFormDialog {...props} /> : null;
}

function OpenFormDialog<Values extends FieldValues, Parsed extends FieldValues>({
  title,
  submitLabel,
  schema,
  defaultValues,
  onSubmit,
  onClose,
  children,
}: FormDialogProps<Values, Parsed>): ReactElement {
  const [asking, setAsking] = useState(false);
  const form = useSchemaForm({
    schema,
    defaultValues,
    onSubmit: async (values) => {
      await onSubmit(values);
      onClose();
    },
  });
  const { isDirty } = form.formState;

  return (
    <>
      <Dialog
        open
        title={title}
        onClose={() => (isDirty ? setAsking(!asking) : onClose())}
        footer={
          <>
            <Button variant="outline" label="Cancel" onPress={onClose} />
            <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
          </>
        }
      >
        {children(form)}
        <Banner tone="error" text={form.failure} />
      </Dialog>
      <DiscardDialog open={asking} onConfirm={onClose} onClose={() => setAsking(false)} />
    </>
  );
}
