import { z } from 'zod';
import { defineEndpoint } from '../protocol/endpoint.ts';
import { createPageSchema, cursorSchema } from '../protocol/pagination.ts';
import { idSchema, searchSchema } from '../values/fields.ts';

const currentHouseholdSchema = z.object({
  id: idSchema,
  apartmentNumber: z.string(),
  streetAddress: z.string(),
  isSublet: z.boolean(),
  hasApp: z.boolean(),
});
export type CurrentHousehold = z.infer<typeof currentHouseholdSchema>;

/** The owners' households and the sublets of today, by apartment number. */
export const listCurrentHouseholdsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/current-households',
  access: 'list_households',
  topics: ['apartments', 'members'],
  input: z.object({ apartmentId: idSchema.optional(), search: searchSchema, cursor: cursorSchema }),
  output: createPageSchema(currentHouseholdSchema),
});
