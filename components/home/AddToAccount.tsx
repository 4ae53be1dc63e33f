import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useDeviceMatchIds } from '@/hooks/device/useDeviceMatches';
import { useTask } from '@/hooks/shared/useTask';
import { useAccount } from '@/stores/account';
import { addToAccount } from '@/stores/matches';
import { showFailure, showToast } from '@/stores/toast';

/** Moves one game that was played signed out to the account, or with no `matchId` all of them. */
export function AddToAccount({ matchId }: { matchId?: string }): ReactElement | null {
  const hasAccount = useAccount(({ user }) => user !== null && !user.screen);
  const ids = useDeviceMatchIds('signedOut').filter((id) => id === (matchId ?? id));
  const { run, busy } = useTask(async () => {
    await addToAccount(ids);
    showToast('Added to your account');
  }, showFailure);
  if (!hasAccount || ids.length === 0) return null;
  const label = ids.length > 1 ? `Add ${ids.length} to account` : 'Add to account';
  return <Button variant="outline" label={label} busy={busy} onPress={run} />;
}
