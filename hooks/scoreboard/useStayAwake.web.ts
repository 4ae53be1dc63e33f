import type NoSleep from '@zakj/no-sleep';
import { useEffect } from 'react';

let holders = 0;
let lock: WakeLockSentinel | undefined;
let asking = false;
let silentVideo: InstanceType<typeof NoSleep> | undefined;

function release(): void {
  if (holders > 0) return;
  void lock?.release();
  lock = undefined;
  silentVideo?.disable();
}

async function acquire(): Promise<void> {
  if ('wakeLock' in navigator) {
    if (!lock || lock.released) lock = await navigator.wakeLock.request('screen');
    return;
  }
  // Plain HTTP has no wake lock, but a playing video keeps the screen on.
  silentVideo ??= new (await import('@zakj/no-sleep')).default();
  if (holders > 0) void silentVideo.enable();
}

async function hold(): Promise<void> {
  if (holders === 0 || asking || document.hidden) return;
  asking = true;
  await acquire().catch(() => {});
  asking = false;
  release();
}

// A hidden page loses its lock, and after a reload Safari gives one only during a tap.
for (const type of ['visibilitychange', 'pointerup', 'keyup']) {
  document.addEventListener(type, hold, true);
}

export function useStayAwake(active = true): void {
  useEffect(() => {
    if (!active) return;
    holders += 1;
    void hold();
    return () => {
      holders -= 1;
      // Deferred, so that the next match keeps the lock: it may start with no tap.
      setTimeout(release, 1000);
    };
  }, [active]);
}
