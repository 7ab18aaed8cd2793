import { ApiError } from '@brf/contract/errors';
import type { z } from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 10;

/** Throws INVALID_INPUT, naming the invalid fields but not their values, which may be secret. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (!result.success) {
    const issues = result.error.issues
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new ApiError('INVALID_INPUT', { issues });
  }
  return result.data;
}
