import { AppState } from 'react-native';

import { soleTab, type TabLocks } from './tabLocks';

export const DEFAULT_SERVER_URL: string | null = process.env.EXPO_PUBLIC_API_URL || null;
export const CAN_CHOOSE_SERVER: boolean = true;
export const tabLocks: TabLocks = soleTab;

/** The app came to the front, where it may have missed something. */
export function onWake(listener: () => void): void {
  AppState.addEventListener('change', (state) => state === 'active' && listener());
}

/** The network may have gone. A phone learns that from its calls and its socket. */
export function onNetworkLost(_listener: () => void): void {}
