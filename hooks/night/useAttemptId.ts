import { useState } from 'react';

import { newId } from '@/services/platform/ids';

/** Gives equal requests the same id, so that a retry after a lost reply does nothing twice. */
export function useAttemptId(): (request: unknown) => string {
  const [ids] = useState(() => new Map<string, string>());
  return (request) => {
    const key = JSON.stringify(request);
    const id = ids.get(key) ?? newId();
    ids.set(key, id);
    return id;
  };
}
