import type { ComponentProps, ReactElement } from 'react';

import { PlayOnOffline } from '@/components/offline/PlayOnOffline';
import { Banner } from '@/components/shared';
import { useOutage } from '@/stores/connection';

interface OfflineOfferProps extends ComponentProps<typeof PlayOnOffline> {
  /** Why the last attempt failed, if it did. */
  error?: string | null;
  /** What to say without a connection, before any attempt. */
  note: string;
}

/** The failure of a check-in or a seating and, with no connection, the way to play regardless. */
export function OfflineOffer({ error, note, ...match }: OfflineOfferProps): ReactElement {
  const offline = useOutage() === 'offline';
  return (
    <>
      {error ? (
        <Banner tone="error" text={error} />
      ) : (
        <Banner tone="warning" text={offline ? note : null} />
      )}
      <PlayOnOffline {...match} />
    </>
  );
}
