import { z } from 'zod';

import { createSignal, type Signal } from './signal';

export const STORAGE_FORMAT = 2;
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

export type StorageProblem = 'newer' | 'unreadable' | 'denied';

/** For each earlier format in which a value had another shape: its conversion to the next format. */
export type Upgrades = Partial<Record<number, z.ZodType>>;

/** Checks only the outline of a stored value, and keeps all of it, whatever fields it has gained. */
export function storedAs<Value>(outline: z.ZodType): z.ZodType<Value> {
  return z.custom<Value>((value) => outline.safeParse(value).success);
}

export interface DeviceStorage {
  /** Null if there is nothing that this version can read. Never throws. */
  read: <Value>(
    key: string,
    schema: z.ZodType<Value>,
    upgrades?: Upgrades,
  ) => Promise<Value | null>;
  /** Throws if the value did not reach the disk. */
  write: (key: string, value: unknown) => Promise<void>;
  remove: (key: string) => Promise<void>;
  /** Never throws. */
  keys: (prefix: string) => Promise<string[]>;
  problems: Signal<StorageProblem>;
}

const envelopeSchema = z.object({ format: z.int().min(1), value: z.unknown() });

type Envelope = z.infer<typeof envelopeSchema>;

function openEnvelope(text: string): Envelope | undefined {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** The disk keeps the earlier format until the next write, so no conversion can be cut short. */
function upgraded({ format, value }: Envelope, upgrades: Upgrades): unknown {
  if (format >= STORAGE_FORMAT) return value;
  const step = upgrades[format];
  return upgraded(
    { format: format + 1, value: step ? step.safeParse(value).data : value },
    upgrades,
  );
}

export function createStorage(disk: Disk, now: () => number): DeviceStorage {
  /** Keys that hold something which this version has not read, and so must not replace. */
  const untouchable = new Set<string>();
  const problems = createSignal<StorageProblem>();

  async function keys(prefix: string): Promise<string[]> {
    const all = await disk.getAllKeys().catch(() => []);
    return all.filter((key) => key.startsWith(prefix));
  }

  async function readOrSetAside<Value>(
    key: string,
    schema: z.ZodType<Value>,
    upgrades: Upgrades,
  ): Promise<Value | null> {
    const text = await disk.getItem(key).catch(() => undefined);
    if (text === undefined) return refuse(key, 'denied');
    untouchable.delete(key);
    if (text === null) return null;
    const envelope = openEnvelope(text);
    if (envelope && envelope.format > STORAGE_FORMAT) return refuse(key, 'newer');
    const value = envelope && schema.safeParse(upgraded(envelope, upgrades));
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
    read: (key, schema, upgrades = {}) =>
      readOrSetAside(key, schema, upgrades).catch(() => refuse(key, 'unreadable')),
    write,
    remove,
    keys,
    problems,
  };
}
