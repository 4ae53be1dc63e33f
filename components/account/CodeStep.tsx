import { signInCodeSchema } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { Banner, FormField } from '@/components/shared';
import { Button } from '@/components/ui';
import { askForCode, openInvitation, signInWith } from '@/hooks/account/actions';
import { useSchemaForm } from '@/hooks/shared/useSchemaForm';
import { useTask } from '@/hooks/shared/useTask';
import type { SentCode } from '@/stores/sentCode';
import { showFailure, showToast } from '@/stores/toast';

import { Submit } from './Submit';

const codeSchema = z.object({ code: signInCodeSchema });

function whereToLook({ address, delivery, to: number }: SentCode): string {
  const to = 'email' in address ? address.email : (number ?? address.phone);
  return {
    mail: `We sent a link to ${to}. Open it, or enter the code from the same mail.`,
    text: `We sent a code to ${to}.`,
    terminal: `The code for ${to} is printed on the server. Ask whoever runs the server for it.`,
    demo: 'This is a demo, so nothing is sent. Enter 000000.',
  }[delivery];
}

export function CodeStep({ sent, onBack }: { sent: SentCode; onBack: () => void }): ReactElement {
  const form = useSchemaForm({
    schema: codeSchema,
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => {
      await signInWith({ ...sent.address, code });
      if (sent.invitation) openInvitation(sent.invitation);
    },
  });
  const resend = useTask(async () => {
    await askForCode(sent);
    showToast('A new code is ready');
  }, showFailure);

  return (
    <>
      <Banner text={whereToLook(sent)} />
      <FormField
        control={form.control}
        name="code"
        label="6-digit code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        className="font-score text-[20px]"
      />
      <Submit label="Sign in" form={form} />
      <View className="-mb-2 flex-row flex-wrap justify-between">
        <Button
          variant="text"
          label={'email' in sent.address ? 'Change address' : 'Change number'}
          onPress={onBack}
        />
        <Button
          variant="text"
          label="Send again"
          needsConnection
          busy={resend.busy}
          onPress={resend.run}
        />
      </View>
    </>
  );
}
