import { scheduleOutputSchema } from '@brf/contract/modules/bookings/schedules';
import { decodeError } from '@brf/contract/response';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { contractEndpoints } from './contract-endpoints.ts';

function isEnum(schema: unknown) {
  return schema instanceof z.ZodEnum || schema instanceof z.ZodLiteral;
}

/** Returns each enum in a schema, at any depth, with what it decodes a later server's value as. */
function decodeNewValues(node: unknown, path: string): { path: string; value: unknown }[] {
  if (node === scheduleOutputSchema) {
    return [{ path, value: scheduleOutputSchema.parse({ type: 'added_later' }).type }];
  }
  if (isEnum(node) || (node instanceof z.ZodPipe && isEnum(node.out))) {
    return [{ path, value: node.safeParse('added_later').data }];
  }
  if (node instanceof z.ZodObject) {
    return Object.entries(node.shape).flatMap(([name, field]) =>
      decodeNewValues(field, `${path}.${name}`),
    );
  }
  return node instanceof z.ZodType
    ? Object.values(node.def)
        .flat()
        .flatMap((child) => decodeNewValues(child, path))
    : [];
}

test("every enum in an output decodes a new value as 'unknown'", () => {
  const results = contractEndpoints.flatMap(({ name, endpoint }) =>
    decodeNewValues(endpoint.output, name),
  );

  expect(results).toContainEqual({
    path: 'getSessionEndpoint.membership.association.enabledModules',
    value: 'unknown',
  });
  expect(results.filter(({ value }) => value !== 'unknown').map(({ path }) => path)).toEqual([]);
});

test.each(['ADDED_LATER', 'constructor'])(
  'the unknown error code %s keeps its HTTP status',
  (code) => {
    const body = JSON.stringify({ code, message: '', details: {} });

    expect(decodeError({ status: 409, body })).toMatchObject({
      code: 'UNKNOWN_ERROR',
      status: 409,
    });
  },
);
