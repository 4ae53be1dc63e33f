import { emailSchema, phoneSchema } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormField, Segmented } from '@/components/shared';
import { requestSignIn, type Delivery, type SignInAddress } from '@/hooks/account/actions';
import { useSchemaForm } from '@/hooks/shared/useSchemaForm';

import { Submit } from './Submit';

const addressSchema = z.discriminatedUnion('by', [
  z.object({ by: z.literal('email'), email: emailSchema, phone: z.string() }),
  z.object({ by: z.literal('phone'), email: z.string(), phone: phoneSchema }),
]);

const WAYS = [
  { value: 'email', label: 'E-mail' },
  { value: 'phone', label: 'Phone' },
] as const;

export interface Sent {
  address: SignInAddress;
  delivery: Delivery;
}

interface AddressStepProps {
  /** What was typed before, to correct. */
  last?: SignInAddress;
  onSent: (sent: Sent) => void;
}

export function AddressStep({ last, onSent }: AddressStepProps): ReactElement {
  const form = useSchemaForm({
    schema: addressSchema,
    defaultValues: {
      by: last && 'phone' in last ? 'phone' : 'email',
      email: '',
      phone: '',
      ...last,
    },
    onSubmit: async ({ by, email, phone }) => {
      const address = by === 'email' ? { email } : { phone };
      onSent({ address, delivery: await requestSignIn(address) });
    },
  });
  const by = useWatch({ control: form.control, name: 'by' });
  const field = {
    control: form.control,
    enterKeyHint: 'send',
    onSubmitEditing: form.submit,
  } as const;

  return (
    <>
      <Segmented
        label="Sign in by"
        hideLabel
        options={WAYS}
        value={by}
        onChange={(way) => form.setValue('by', way)}
      />
      {by === 'email' ? (
        <FormField
          {...field}
          key={by}
          name="email"
          label="E-mail address"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <FormField
          {...field}
          key={by}
          name="phone"
          label="Phone number"
          hint="With the country code, such as +44"
          inputMode="tel"
          autoComplete="tel"
        />
      )}
      <Submit label={by === 'email' ? 'Send link' : 'Send code'} form={form} />
    </>
  );
}
