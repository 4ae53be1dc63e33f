import type { Night } from './useNight';
import { useServerNow } from './useServerNow';

/** The closed night that this account can reopen. No message says when its time has run out. */
export function useReopenable(night: Night | undefined): Night['reopenable'] {
  const closed = night?.staff ? night.reopenable : null;
  const now = useServerNow(closed && 60_000);
  return closed && now < closed.closesAt ? closed : null;
}
