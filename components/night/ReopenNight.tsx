import type { ReactElement } from 'react';

import { Banner, clockTime } from '@/components/shared';
import { returnToClub } from '@/hooks/night/navigation';
import { useNight } from '@/hooks/night/useNight';
import { useReopenable } from '@/hooks/night/useReopenable';
import { useTask } from '@/hooks/shared/useTask';
import { reopenNight } from '@/stores/nightActions';
import { showFailure } from '@/stores/toast';

interface ReopenNightProps {
  clubId: string;
  sessionId: string;
}

/** On a night's page: staff's way back into a night that was closed by mistake. */
export function ReopenNight({ clubId, sessionId }: ReopenNightProps): ReactElement | null {
  const closed = useReopenable(useNight(clubId).data);
  const { run, busy } = useTask(
    () => reopenNight(clubId, sessionId).then(returnToClub),
    showFailure,
  );
  if (closed?.id !== sessionId) return null;
  return (
    <Banner
      icon="nightlight"
      text={`Closed by mistake? It can be reopened until ${clockTime(closed.closesAt)}.`}
      action={{
        label: 'Reopen',
        'aria-label': 'Reopen the night',
        needsConnection: true,
        busy,
        onPress: run,
      }}
    />
  );
}
