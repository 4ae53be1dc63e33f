import type { ReactElement } from 'react';

import { Labelled } from '@/components/shared';
import { usePlayers } from '@/hooks/players/usePlayers';

import { SamePersonPicker } from './SamePersonPicker';

interface AttachChoiceProps {
  clubId: string;
  /** Of the account that asks to join. */
  name: string;
  value: string | null;
  onChange: (playerId: string | null) => void;
}

/** Asks which player without an account, if any, a new member is. */
export function AttachChoice({ clubId, ...choice }: AttachChoiceProps): ReactElement | null {
  const candidates = usePlayers(clubId).data?.filter(({ userId }) => userId === null) ?? [];
  if (candidates.length === 0) return null;
  return (
    <Labelled
      label="Have they played here before?"
      hint="Choose their name to give this account those results. Choose nobody for a new player."
    >
      <SamePersonPicker candidates={candidates} {...choice} />
    </Labelled>
  );
}
