import type { ReactElement } from 'react';

import { Button } from '@/components/ui';

import type { OpenInAppProps } from './OpenInApp';

export function OpenInApp({ linkToken }: OpenInAppProps): ReactElement {
  const open = (): void =>
    location.assign(`clubscoreboard://sign-in?${new URLSearchParams({ linkToken })}`);
  return <Button variant="outline" label="Open in the phone app" onPress={open} />;
}
