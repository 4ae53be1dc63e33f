import { countryCodeSchema, emailSchema, phoneSchema } from '@club-scoreboard/core';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { FormField, Segmented } from '@/components/shared';
import { askForCode } from '@/hooks/account/actions';
import { useCountryCode } from '@/hooks/account/useCountryCode';
import { useSchemaForm, type SchemaForm } from '@/hooks/shared/useSchemaForm';
import type { SentCode } from '@/stores/sentCode';

import { Submit } from './Submit';

const typedSchema = z.object({ email: z.string(), phone: z.string(), countryCode: z.string() });
const addressSchema = z.discriminatedUnion('by', [
  typedSchema.extend({ by: z.literal('email'), email: emailSchema }),
  typedSchema.extend({
    by: z.literal('phone'),
    phone: phoneSchema,
    countryCode: countryCodeSchema,
  }),
]);
type AddressValues = z.infer<typeof addressSchema>;

const WAYS = [
  { value: 'email', label: 'E-mail' },
  { value: 'phone', label: 'Phone' },
] as const;

function CountryCodeField({
  form: { control, getValues, setValue },
}: {
  form: SchemaForm<AddressValues, AddressValues>;
}): ReactElement {
  const offered = useCountryCode();
  useEffect(() => {
    if (offered && !getValues('countryCode')) setValue('countryCode', offered);
  }, [offered, getValues, setValue]);
  return (
    <FormField
      control={control}
      name="countryCode"
      label="Country code"
      inputMode="tel"
      autoComplete="tel-country-code"
    />
  );
}

interface AddressStepProps {
  /** What was typed before, to correct. */
  last?: SentCode['address'];
  invitation?: string;
}

export function AddressStep({ last, invitation }: AddressStepProps): ReactElement {
  const form = useSchemaForm({
    schema: addressSchema,
    defaultValues: {
      by: last && 'phone' in last ? 'phone' : 'email',
      email: '',
      phone: '',
      countryCode: '',
      ...last,
    },
    onSubmit: ({ by, email, phone, countryCode }) => {
      const number = phone.startsWith('+') ? { phone } : { phone, countryCode };
      return askForCode({ address: by === 'email' ? { email } : number, invitation });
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
          name="email"
          label="E-mail address"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <View className="flex-row gap-2">
          <View className="w-28">
            <CountryCodeField form={form} />
          </View>
          <View className="flex-1">
            <FormField
              {...field}
              name="phone"
              label="Phone number"
              inputMode="tel"
              autoComplete="tel"
            />
          </View>
        </View>
      )}
      <Submit label={by === 'email' ? 'Send link' : 'Send code'} form={form} />
    </>
  );
}
