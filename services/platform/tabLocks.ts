import type { Unsubscribe } from './signal';

/** Which browser tab may write a stored value. The last tab to take it holds it. */
export interface TabLocks {
  holder: (key: string) => 'this' | 'other' | 'none';
  take: (key: string) => void;
  release: (key: string) => void;
  /** Another tab wrote that key, or took or released it. */
  onChange: (listener: (key: string) => void) => Unsubscribe;
}

/** A phone runs one copy of the app, which holds everything. */
export const soleTab: TabLocks = {
  holder: () => 'this',
  take: () => {},
  release: () => {},
  onChange: () => () => {},
};
