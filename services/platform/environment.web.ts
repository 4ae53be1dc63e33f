import { browserTabLocks } from './browserTabLocks';
import { newId } from './ids';
import type { TabLocks } from './tabLocks';

export const DEFAULT_SERVER_URL: string | null = process.env.EXPO_PUBLIC_API_URL || location.origin;
export const CAN_CHOOSE_SERVER: boolean = false;
export const tabLocks: TabLocks = browserTabLocks(newId());

export function onWake(listener: () => void): void {
  addEventListener('online', listener);
  document.addEventListener('visibilitychange', () => document.hidden || listener());
}

export function onNetworkLost(listener: () => void): void {
  addEventListener('offline', listener);
}
