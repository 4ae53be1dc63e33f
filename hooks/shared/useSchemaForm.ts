import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useTask } from './useTask';

export interface SchemaFormOptions<Values extends FieldValues, Parsed extends FieldValues> {
  schema: z.ZodType<Parsed, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  onSubmit: (values: Parsed) => unknown;
}

export interface SchemaForm<Values extends FieldValues, Parsed> extends UseFormReturn<
  Values,
  unknown,
  Parsed
> {
  submit: () => void;
  /** Submits again without waiting for a slow call. */
  resubmit: () => void;
  busy: boolean;
  /** Why the last save failed. What was typed stays. */
  failure: string | null;
}

/** A form checked by one of the API's schemas, which submits once on a double tap. */
export function useSchemaForm<Values extends FieldValues, Parsed extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Values, Parsed>): SchemaForm<Values, Parsed> {
  const form = useForm<Values, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
  const { run, restart, busy, error } = useTask(() =>
    form.handleSubmit((values) => onSubmit(values))(),
  );
  return {
    ...form,
    submit: () => void run(),
    resubmit: () => void restart(),
    busy,
    failure: error,
  };
}
