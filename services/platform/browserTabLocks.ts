import { HOUR_MS } from './clock';
import type { TabLocks } from './tabLocks';

const LOCK_PREFIX = 'tab:';
/** A tab that crashed releases nothing, so its locks run out. */
const LOCK_MS = 12 * HOUR_MS;

/** Where storage is denied, even reading throws. Tabs then share nothing, and need no lock. */
function readLock(key: string): string | null {
  try {
    return localStorage.getItem(LOCK_PREFIX + key);
  } catch {
    return null;
  }
}

/** Plain HTTP has no Web Locks. A lock is a stamp in localStorage, which a tap can read at once. */
export function browserTabLocks(tabId: string): TabLocks {
  const taken = new Set<string>();

  const holder: TabLocks['holder'] = (key) => {
    const [id, since] = readLock(key)?.split(' ') ?? [];
    if (id === tabId) return 'this';
    return Math.abs(Date.now() - Number(since)) < LOCK_MS ? 'other' : 'none';
  };

  function release(key: string): void {
    taken.delete(key);
    if (holder(key) === 'this') localStorage.removeItem(LOCK_PREFIX + key);
  }

  addEventListener('pagehide', () => taken.forEach(release));

  return {
    holder,
    release,
    take(key) {
      taken.add(key);
      try {
        localStorage.setItem(LOCK_PREFIX + key, `${tabId} ${Date.now()}`);
      } catch {
        // The storage is full or denied. Saving the match fails alike, and that is shown.
      }
    },
    onChange(listener) {
      const hear = ({ key }: StorageEvent): void => {
        if (key) listener(key.startsWith(LOCK_PREFIX) ? key.slice(LOCK_PREFIX.length) : key);
      };
      addEventListener('storage', hear);
      return () => removeEventListener('storage', hear);
    },
  };
}
