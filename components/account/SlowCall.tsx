import { useEffect, useState, type ReactElement } from 'react';

import { Banner } from '@/components/shared';

const SLOW_MS = 4000;

/** Mounted while a call is under way. Offers another try once it has been slow. */
export function SlowCall({ onRetry }: { onRetry: () => unknown }): ReactElement | null {
  const [slow, setSlow] = useState(false);

  useEffect(() => {
    if (slow) return;
    const timer = setTimeout(setSlow, SLOW_MS, true);
    return () => clearTimeout(timer);
  }, [slow]);

  const retry = (): void => {
    setSlow(false);
    onRetry();
  };
  if (!slow) return null;
  return (
    <Banner
      tone="warning"
      text="This is taking a while."
      action={{ label: 'Try again', onPress: retry }}
    />
  );
}
