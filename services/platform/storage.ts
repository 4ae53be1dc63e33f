import { z } from 'zod';

import { createSignal, type Signal } from './signal';

export const STORAGE_FORMAT = 1;
const SET_ASIDE_PREFIX = 'unreadable:';
/** Values under this prefix can be fetched again, and give way when the storage is full. */
export const CACHE_PREFIX = 'cache:';

/** The part of AsyncStorage that the app uses. */
export interface Disk {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

export type StorageProblem = 'newer' | 'unreadable';

export interface DeviceStorage {
  /** Null if there is nothing that this version can read. Never throws. */
  read: <Value>(key: string, schema: z.ZodType<Value>) => Promise<Value | null>;
  /** Throws if the value did not reach the disk. */
  write: (key: string, value: unknown) => Promise<void>;
  remove: (key: string) => Promise<void>;
  keys: (prefix: string) => Promise<string[]>;
  problems: Signal<StorageProblem>;
}

const envelopeSchema = z.object({ format: z.int(), value: z.unknown() });

function openEnvelope(text: string): z.infer<typeof envelopeSchema> | undefined {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function createStorage(disk: Disk, now: () => number): DeviceStorage {
  /** Keys that hold something which this version has not read, and so must not replace. */
  const untouchable = new Set<string>();
  const problems = createSignal<StorageProblem>();

  async function keys(prefix: string): Promise<string[]> {
    return (await disk.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function readOrSetAside<Value>(
    key: string,
    schema: z.ZodType<Value>,
  ): Promise<Value | null> {
    const text = await disk.getItem(key);
    untouchable.delete(key);
    if (text === null) return null;
    const envelope = openEnvelope(text);
    if (envelope && envelope.format > STORAGE_FORMAT) return refuse(key, 'newer');
    const value = envelope && schema.safeParse(envelope.value);
    if (value?.success) return value.data;
    if (key.startsWith(CACHE_PREFIX)) return null;
    await disk.setItem(`${SET_ASIDE_PREFIX}${now()}:${key}`, text);
    await disk.removeItem(key);
    problems.emit('unreadable');
    return null;
  }

  function refuse(key: string, problem: StorageProblem): null {
    untouchable.add(key);
    problems.emit(problem);
    return null;
  }

  async function write(key: string, value: unknown): Promise<void> {
    if (untouchable.has(key)) throw new Error('This version of the app cannot read what is stored');
    const text = JSON.stringify({ format: STORAGE_FORMAT, value });
    try {
      await disk.setItem(key, text);
    } catch (error) {
      if (key.startsWith(CACHE_PREFIX)) throw error;
      await Promise.all((await keys(CACHE_PREFIX)).map(remove));
      await disk.setItem(key, text);
    }
  }

  async function remove(key: string): Promise<void> {
    if (!untouchable.has(key)) await disk.removeItem(key);
  }

  return {
    read: (key, schema) => readOrSetAside(key, schema).catch(() => refuse(key, 'unreadable')),
    write,
    remove,
    keys,
    problems,
  };
}
