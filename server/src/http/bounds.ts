import { z } from 'zod';

type Shape = z.core.JSONSchema.JSONSchema;

/** Stands in a path for every item of a list, or every value of a record. */
const EACH = '*';

/** Lengths that a format fixes. */
const FORMAT_LENGTHS: Record<string, number> = { uuid: 36, date: 10 };

/** The most that a text or a list may hold; Infinity if its schema sets no maximum. */
export interface Bound {
  path: string[];
  max: number;
}

function ownBound(shape: Shape): number | undefined {
  if (shape.type === 'array') return shape.maxItems ?? Infinity;
  if (shape.type !== 'string' || shape.enum || 'const' in shape) return undefined;
  return shape.maxLength ?? FORMAT_LENGTHS[shape.format ?? ''] ?? Infinity;
}

function* boundsIn(shape: Shape, path: string[]): Generator<Bound> {
  const max = ownBound(shape);
  if (max !== undefined) yield { path, max };
  for (const option of shape.anyOf ?? shape.oneOf ?? shape.allOf ?? []) {
    yield* boundsIn(option, path);
  }
  const repeated = [shape.items, shape.prefixItems, shape.additionalProperties].flat();
  const parts = [
    ...Object.entries(shape.properties ?? {}),
    ...repeated.map((part) => [EACH, part] as const),
  ];
  for (const [key, part] of parts) {
    if (typeof part === 'object') yield* boundsIn(part, [...path, key]);
  }
}

const known = new WeakMap<z.ZodType, Bound[]>();

/** Each text and list in a schema. Where the options of a union differ, the widest counts. */
export function boundsOf(schema: z.ZodType): Bound[] {
  let bounds = known.get(schema);
  if (!bounds) {
    const shape = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
    const widestLast = [...boundsIn(shape, [])].sort((a, b) => a.max - b.max);
    bounds = [...new Map(widestLast.map((bound) => [bound.path.join('.'), bound])).values()];
    // A list is cut before its items are looked at.
    bounds.sort((a, b) => a.path.length - b.path.length);
    known.set(schema, bounds);
  }
  return bounds;
}

function cut(holder: unknown, [key = EACH, ...rest]: string[], max: number): boolean {
  if (typeof holder !== 'object' || holder === null) return false;
  const parts = holder as Record<string, unknown>;
  const cutPart = (name: string): boolean => {
    const part = parts[name];
    if (rest.length > 0) return cut(part, rest, max);
    if (typeof part !== 'string' && !Array.isArray(part)) return false;
    // A text's maximum is in code points, and one of those may take two units.
    const most = typeof part === 'string' ? 2 * max : max;
    if (part.length > most) parts[name] = part.slice(0, most + 1);
    return part.length > most;
  };
  return (key === EACH ? Object.keys(parts) : [key]).filter(cutPart).length > 0;
}

/**
 * zod reads every item of a list before it checks the length. So each text and list in `input` that
 * is too long is cut, in place, to just past its bound: zod then does little work, and still refuses
 * it in the contract's words. Gives the path of the first one cut.
 */
export function cutToBounds(schema: z.ZodType, input: unknown): string | undefined {
  const [first] = boundsOf(schema).filter(({ path, max }) => cut(input, path, max));
  return first?.path.join('.');
}
