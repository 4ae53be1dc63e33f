import fc from 'fast-check';
import { z } from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;

const AWKWARD_TEXT = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '%', '%00', '../..', '=1+1', '<b>', '__proto__', 'NaN'],
  ...["'; drop table users; --", '👩‍👩‍👧', '\u202e', '2027-02-30', '0000-01-01', 'x'.repeat(20_000)],
];
const AWKWARD_NUMBERS = [-1, 0, 0.5, 2 ** 31, 2 ** 32, 2 ** 53 - 1, 2 ** 53, 1e308, -(2 ** 53) + 1];

export const junk: fc.Arbitrary<unknown> = fc.oneof(
  fc.constantFrom<unknown>(...AWKWARD_TEXT, ...AWKWARD_NUMBERS, null, undefined, true, [], {}),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

function plausibleText({ format, pattern }: Schema, ids: string[]): fc.Arbitrary<string> {
  if (format === 'uuid')
    return fc.oneof({ weight: 5, arbitrary: fc.constantFrom(...ids) }, fc.uuid());
  if (format === 'date') return fc.constantFrom('2027-01-06', '0000-01-01', '9999-12-31');
  if (pattern) return fc.constantFrom('asha@example.org', '+447700900123', '123456');
  return fc.oneof(fc.string({ unit: 'grapheme', minLength: 2 }), fc.constantFrom(...AWKWARD_TEXT));
}

function plausible(schema: Schema, ids: string[]): fc.Arbitrary<unknown> {
  const near = (part: unknown): fc.Arbitrary<unknown> => mostly(plausible(part as Schema, ids));
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => plausible(choice, ids)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([key, part]) => [
        key,
        near(part),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(schema.items ? near(schema.items) : junk, { maxLength: 4 });
    case 'string':
      return plausibleText(schema, ids);
    case 'integer':
    case 'number':
      return fc.oneof(fc.nat(3), fc.nat(30), fc.constantFrom(...AWKWARD_NUMBERS));
    case 'boolean':
      return fc.boolean();
    default:
      return junk;
  }
}

function mostly(usual: fc.Arbitrary<unknown>): fc.Arbitrary<unknown> {
  return fc.oneof({ weight: 12, arbitrary: usual }, junk);
}

/** Values of about the schema's shape, which name real ids, so that many get past validation. */
export function nearly(schema: z.ZodType, ids: string[]): fc.Arbitrary<unknown> {
  return mostly(plausible(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), ids));
}

/** A valid value with one part, at any depth, replaced by junk. */
export function spoiled(valid: unknown): fc.Arbitrary<unknown> {
  const parts = Object.entries(typeof valid === 'object' ? (valid ?? {}) : {});
  const copy = (): object => (Array.isArray(valid) ? [...valid] : { ...(valid as object) });
  return fc.oneof(
    junk,
    ...parts.map(([key, part]) =>
      spoiled(part).map((value) => Object.assign(copy(), { [key]: value })),
    ),
  );
}
