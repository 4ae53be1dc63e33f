import type { ReactElement } from 'react';

import { Banner } from '@/components/shared';
import { Button } from '@/components/ui';

import { SlowCall } from './SlowCall';

interface SubmitProps {
  label: string;
  form: { busy: boolean; failure: string | null; submit: () => void; resubmit: () => void };
}

/** The button of a sign-in step, with what became of its call. */
export function Submit({ label, form }: SubmitProps): ReactElement {
  return (
    <>
      <Button label={label} needsConnection busy={form.busy} onPress={form.submit} />
      {form.busy && <SlowCall onRetry={form.resubmit} />}
      <Banner tone="error" text={form.failure} />
    </>
  );
}
