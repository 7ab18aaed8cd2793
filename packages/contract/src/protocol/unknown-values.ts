import { z } from 'zod';

/** `Output` without the 'unknown' of `allowUnknown`, at any depth. The server only has such values. */
export type Known<Output> = Output extends { type: 'unknown' }
  ? never
  : Output extends object
    ? { [Name in keyof Output]: Known<Output[Name]> }
    : Exclude<Output, 'unknown'>;

/** An enum in a response. A value that a later server adds decodes as 'unknown', so an installed app keeps working. */
export function allowUnknown<const Value extends string>({
  options,
}: {
  options: Value[];
}): z.ZodType<Value | 'unknown', Value> {
  return z.preprocess(
    (value: Value) => (typeof value === 'string' && !options.includes(value) ? 'unknown' : value),
    z.literal([...new Set([...options, 'unknown' as const])]),
  );
}
