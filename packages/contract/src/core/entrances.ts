import { z } from 'zod';
import { defineEndpoint } from '../protocol/endpoint.ts';
import { idSchema } from '../values/fields.ts';

/** The street addresses that have apartments. Those without an address share an empty one. */
export const listEntrancesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/entrances',
  access: 'read_registers',
  topics: ['apartments'],
  input: z.object({}),
  output: z.array(z.object({ id: idSchema, streetAddress: z.string(), apartmentCount: z.int() })),
});
