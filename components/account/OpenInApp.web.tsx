import type { ReactElement } from 'react';

import { Button } from '@/components/ui';

import type { OpenInAppProps } from './OpenInApp';

export function OpenInApp({ page, query }: OpenInAppProps): ReactElement {
  const open = (): void =>
    location.assign(`clubscoreboard://${page}?${new URLSearchParams(query)}`);
  return <Button variant="outline" label="Open in the phone app" onPress={open} />;
}
