import { z } from 'zod';

const SAMPLE_VALUES = [
  [
    'Text',
    '+46701234567',
    '2027-02-10',
    '2027-03',
    '10:00',
    '2027-02-10T10:00:00Z',
    'alva@example.com',
  ],
  ['123456', '00000000-0000-4000-8000-000000000000', 'ExponentPushToken[a]', ''],
  [10_000, 10, 1, 2027, true, null, 4],
].flat();

/** Returns a value that `schema` accepts, so that a request is invalid only where a test changes it. */
export function createSampleValue(schema: z.core.$ZodType): unknown {
  if (schema instanceof z.ZodObject) {
    return Object.fromEntries(
      Object.entries(schema.shape).map(([name, field]) => [name, createSampleValue(field)]),
    );
  }
  if (schema instanceof z.ZodRecord && schema.keyType instanceof z.ZodEnum) {
    return Object.fromEntries(
      schema.keyType.options.map((key) => [key, createSampleValue(schema.valueType)]),
    );
  }
  if (schema instanceof z.ZodLiteral) {
    return [...schema.values][0];
  }
  if (schema instanceof z.ZodArray) {
    return [createSampleValue(schema.element)];
  }
  if (schema instanceof z.ZodUnion) {
    return createSampleValue(schema.options[0]);
  }
  if (schema instanceof z.ZodEnum) {
    return schema.options[0];
  }
  return [undefined, ...SAMPLE_VALUES].find((value) => z.safeParse(schema, value).success);
}

/** Returns the path of every field and array element in `value`, at any depth. */
export function listFieldPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listFieldPaths(child).map((path) => [key, ...path]),
  ]);
}

export function replaceField(input: object, [key, ...childPath]: string[], value: unknown): object {
  const child =
    childPath.length === 0 ? value : replaceField(Reflect.get(input, key), childPath, value);
  return Object.assign(structuredClone(input), { [key]: child });
}
