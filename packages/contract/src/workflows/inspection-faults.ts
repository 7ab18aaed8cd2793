import { z } from 'zod';
import { faultCategorySchema } from '../modules/faults.ts';
import { defineEndpoint } from '../protocol/endpoint.ts';
import { idSchema } from '../values/fields.ts';

/** Needs the faults module too. A visit has at most one fault report, so a repeat returns the first. */
export const reportRemarkEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/inspection-visits/:visitId/fault',
  access: 'handle_faults',
  module: 'inspections',
  topics: ['inspections', 'faults'],
  isHeavy: true,
  input: z.object({ visitId: idSchema, category: faultCategorySchema }),
  output: z.object({ faultId: idSchema }),
});
