import type { ReactElement } from 'react';

import { Labelled } from '@/components/shared';
import { Text } from '@/components/ui';

/** What someone else saved while this text was being edited. */
export function TheirText({ text }: { text: string | null }): ReactElement | null {
  if (text === null) return null;
  return (
    <Labelled label="Their version">
      <Text selectable className="rounded-lg bg-chip p-3">
        {text || 'Empty'}
      </Text>
    </Labelled>
  );
}
