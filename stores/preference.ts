import type { z } from 'zod';
import { create } from 'zustand';

import { storage } from '@/services/platform/deviceStorage';

import { device } from './device';

export interface Preference<Value> {
  useValue: () => Value;
  get: () => Value;
  set: (value: Value) => void;
}

const loaders = new Set<() => Promise<void>>();

/** Reads every preference of the account that is signed in now. */
export async function loadPreferences(): Promise<void> {
  await Promise.all([...loaders].map((load) => load()));
}

/** A small value that the device remembers for each account, and for being signed out. */
export function definePreference<Value>(
  name: string,
  schema: z.ZodType<Value>,
  fallback: Value,
): Preference<Value> {
  const useStored = create<{ value: Value }>(() => ({ value: fallback }));
  const key = (): string =>
    `preference:${device.account.store.getState().user?.id ?? 'device'}:${name}`;

  async function load(): Promise<void> {
    useStored.setState({ value: fallback });
    const before = useStored.getState();
    const value = await storage.read(key(), schema);
    if (value !== null && useStored.getState() === before) useStored.setState({ value });
  }
  loaders.add(load);
  if (device.account.store.getState().ready) void load();

  return {
    useValue: () => useStored((state) => state.value),
    get: () => useStored.getState().value,
    set(value) {
      useStored.setState({ value });
      // A preference that is not remembered costs a tap, so a failure needs no message.
      storage.write(key(), value).catch(() => {});
    },
  };
}
