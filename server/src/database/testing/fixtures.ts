import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const RELEASED_FORMATS = [1];

/** What makeFixture.ts saved. */
export interface Fixture {
  backup: string;
  /** The server's time when it gave the answers. */
  at: number;
  accounts: Record<string, { id: string; token: string; deviceId: string }>;
  clubId: string;
  /** Asha leads Ben 3–0 in a game to 11, which Olive scores. */
  liveId: string;
  answers: { who: string; path: string; answer: unknown }[];
}

export function readFixture(format: number): Fixture {
  const name = join(import.meta.dirname, `format-${format}`);
  const lines = readFileSync(`${name}.jsonl`, 'utf8').trim().split('\n');
  const [facts, ...answers] = lines.map((line) =>
    JSON.parse(line, (key, value) => (key === 'serverTime' ? undefined : value)),
  );
  return { ...facts, answers, backup: `${name}.sqlite` };
}
