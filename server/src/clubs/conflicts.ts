import { isDeepStrictEqual } from 'node:util';

import { Refusal } from '../Refusal';

export function changedElsewhere(noun: string): Refusal {
  return new Refusal('changed_elsewhere', `Someone else has changed ${noun} meanwhile.`);
}

/** Refuses to replace a value that is no longer the one in `was`, which the caller started from. */
export function checkUnchanged<Field extends string>(
  nouns: Record<Field, string>,
  values: Record<
    'was' | 'wanted' | 'current',
    Partial<Record<NoInfer<Field>, unknown>> | undefined
  >,
): void {
  for (const field of Object.keys(nouns) as Field[]) {
    const [was, wanted] = [values.was?.[field], values.wanted?.[field]];
    if (was === undefined || wanted === undefined) continue;
    const isCurrent = (value: unknown): boolean =>
      isDeepStrictEqual(value, values.current?.[field]);
    if (!isCurrent(was) && !isCurrent(wanted)) throw changedElsewhere(nouns[field]);
  }
}
