import { toInstant } from '@telehf/domain/time';
import fc from 'fast-check';
import * as z from 'zod';

type Shape = z.core.JSONSchema.JSONSchema;

/** Values that exist in the programme and could suit a field of this name, for inputs that get past the schema. */
export type KnownValues = (field: string) => unknown[];

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const INSTANTS = [
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999-23:59',
  '1969-12-31T23:59:59+14:00',
  '2027-03-28T02:30:00.123456789+01:00',
];
const DATES = ['0000-01-01', '0099-01-01', '9999-12-31', '1969-12-31', '2027-02-29', '2027-03-28'];
const TEXTS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  '🫀'.repeat(20),
  "%_\\'; --",
  '<script>',
  'ﷺ'.repeat(60),
  '__proto__',
  'constructor',
];
const NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31, -(2 ** 31) - 1, Number.MAX_SAFE_INTEGER, 1e308];
const CURSORS = [
  [2 ** 53 - 1, UNKNOWN_ID],
  [-(2 ** 53) + 1, 2 ** 53 - 1, 'a'],
  [2 ** 31, 0, 'a'],
  [0, 0, '\0'],
  ['\0'],
  ['\0', UNKNOWN_ID],
  [0.5, UNKNOWN_ID],
];
const WRONG_TYPES = [
  undefined,
  null,
  true,
  7,
  'text',
  [],
  [null],
  {},
  JSON.parse('{"constructor": 1, "toString": 1}') as object,
];

export function shapeOf(schema: z.ZodType): Shape {
  return z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
}

function asShape(shape: unknown): Shape {
  return typeof shape === 'object' && shape !== null ? (shape as Shape) : {};
}

function choicesOf(shape: Shape): Shape[] {
  return (shape.anyOf ?? shape.oneOf)?.flatMap(choicesOf) ?? [shape];
}

function plausibleText({ format, pattern, minLength = 1, maxLength = 20 }: Shape, now: number): fc.Arbitrary<string> {
  const nearby = fc.constantFrom(0, 0, 0, -1, 1, 2, 30, -30).map((hours) => toInstant(now + hours * 3_600_000));
  if (format === 'date-time') return nearby;
  if (format === 'date') return nearby.map((instant) => instant.slice(0, 10));
  if (format === 'uuid' || format === 'guid') return fc.uuid();
  if (pattern) return fc.stringMatching(new RegExp(pattern, 'u'));
  const letter = fc.constantFrom(...'abcdefgh');
  return fc.string({
    unit: letter,
    minLength: Math.max(minLength, Math.min(12, maxLength)),
    maxLength: Math.max(minLength, Math.min(20, maxLength)),
  });
}

function ofShape(shape: Shape, field: string, known: KnownValues, now: number): fc.Arbitrary<unknown> {
  if (shape.const !== undefined) return fc.constant(shape.const);
  if (shape.enum) return fc.constantFrom(...shape.enum);
  if (shape.type === 'null') return fc.constant(null);
  if (shape.type === 'boolean') return fc.boolean();
  if (shape.type === 'string') return plausibleText(shape, now);
  if (shape.type === 'integer' || shape.type === 'number') {
    const min = Math.ceil(Math.max(shape.minimum ?? 1, 0));
    return fc.integer({ min, max: Math.min(shape.maximum ?? min + 5, min + 200) });
  }
  if (shape.type === 'array') {
    const minLength = shape.minItems ?? 1;
    return fc.array(plausibleInput(asShape(shape.items), known, now, field), { minLength, maxLength: minLength + 1 });
  }
  if (!shape.properties) return fc.jsonValue({ maxDepth: 2 });
  const fields: Record<string, fc.Arbitrary<unknown>> = Object.fromEntries(
    Object.entries(shape.properties).map(([name, inner]) => [name, plausibleInput(asShape(inner), known, now, name)]),
  );
  return fc.record(fields, { requiredKeys: shape.required ?? [], noNullPrototype: true });
}

/** Input of the right shape, mostly made of values that the programme really has. */
export function plausibleInput(shape: Shape, known: KnownValues, now: number, field = ''): fc.Arbitrary<unknown> {
  const invented = fc.oneof(...choicesOf(shape).map((choice) => ofShape(choice, field, known, now)));
  const real = known(field);
  return real.length > 0 ? fc.oneof({ arbitrary: fc.constantFrom(...real), weight: 4 }, invented) : invented;
}

function extremesOf(shape: Shape, value: unknown, field: string): unknown[] {
  const { format, type = typeof value, minimum, maximum, maxLength = 2000, maxItems = 500 } = shape;
  if (field === 'cursor') return CURSORS.map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));
  if (format === 'date-time' || field.endsWith('_at')) return INSTANTS;
  if (format === 'date') return DATES;
  if (format === 'uuid' || format === 'guid') return [UNKNOWN_ID, String(value).toUpperCase(), 'a\0b'];
  if (type === 'string') return shape.enum ?? [...TEXTS, 'x'.repeat(maxLength), 'x'.repeat(maxLength + 1)];
  if (type === 'number' || type === 'integer') return [...NUMBERS, minimum, maximum];
  return Array.isArray(value) ? [Array<unknown>(maxItems).fill(value[0])] : [];
}

/** Copies of an accepted input, each with one part replaced by an extreme value or one of the wrong type. */
export function* variationsOf(value: unknown, shape: Shape, field = ''): Generator<unknown> {
  const choices = choicesOf(shape);
  yield* WRONG_TYPES;
  yield* new Set(choices.flatMap((choice) => extremesOf(choice, value, field)));
  if (Array.isArray(value)) {
    const items = asShape(choices.find((choice) => choice.items)?.items);
    for (const first of variationsOf(value[0], items, field)) yield [first, ...(value as unknown[]).slice(1)];
  } else if (typeof value === 'object' && value !== null) {
    const properties = Object.assign({}, ...choices.map((choice) => choice.properties)) as Record<string, unknown>;
    const fields = value as Record<string, unknown>;
    for (const name of Object.keys({ ...properties, ...fields })) {
      for (const inner of variationsOf(fields[name], asShape(properties[name]), name))
        yield { ...fields, [name]: inner };
    }
  }
}
