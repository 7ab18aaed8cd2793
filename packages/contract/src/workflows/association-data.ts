import { z } from 'zod';
import { defineEndpoint } from '../protocol/endpoint.ts';

export const associationDataAuditActions = ['association_exported'] as const;

/** A ZIP archive with a CSV file per table, and the association's own files. */
export const exportAssociationEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/association/export',
  access: 'manage_modules',
  input: z.object({}),
  output: 'file',
});
