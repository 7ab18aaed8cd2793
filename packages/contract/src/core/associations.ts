import { z } from 'zod';
import { officeSchema, roleSchema } from '../protocol/access.ts';
import { defineEndpoint } from '../protocol/endpoint.ts';
import { moduleNameSchema } from '../protocol/module-names.ts';
import { createPageSchema, cursorSchema } from '../protocol/pagination.ts';
import { versionSchema } from '../protocol/record-version.ts';
import { allowUnknown } from '../protocol/unknown-values.ts';
import {
  createTextSchema,
  dateSchema,
  emailSchema,
  idSchema,
  searchSchema,
} from '../values/fields.ts';
import { organisationNumberSchema } from '../values/organisation-number.ts';

export const associationsErrors = {
  PAYMENT_PROVIDER_MISSING: [409, 'The server has no payment provider'],
  LOCK_GATEWAY_MISSING: [409, 'The server has neither a lock gateway nor a lock vendor'],
  OFFICE_END_INVALID: [400, 'endsOn is not after the current date'],
  LAST_ADMIN: [409, 'The association must keep at least one admin without an end date'],
} as const;

export const associationsAuditActions = [
  'association_updated',
  'module_enabled',
  'module_disabled',
  'admin_role_granted',
  'admin_role_revoked',
  'treasurer_role_granted',
  'board_member_role_granted',
  'auditor_role_granted',
  'role_revoked',
] as const;

export const associationSchema = z.object({
  id: idSchema,
  name: z.string(),
  organisationNumber: z.string(),
  timeZone: z.string(),
  enabledModules: z.array(allowUnknown(moduleNameSchema)),
  version: versionSchema,
});

export const associationNameSchema = createTextSchema(100);

export const updateAssociationEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/association',
  access: 'manage_registers',
  topics: ['session'],
  input: z.object({
    name: associationNameSchema,
    organisationNumber: organisationNumberSchema,
    timeZone: createTextSchema(64),
    version: versionSchema,
  }),
  output: z.void(),
});

export const setModuleEnabledEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/association/modules/:module',
  access: 'manage_modules',
  topics: ['session'],
  input: z.object({ module: moduleNameSchema, isEnabled: z.boolean() }),
  output: z.void(),
});

const memberSchema = z.object({
  id: idSchema,
  /** Empty until the member has opened the association in the app. */
  name: z.string(),
  /** Null unless `name` is empty. */
  email: z.string().nullable(),
  role: allowUnknown(roleSchema),
  roleEndsOn: dateSchema.nullable(),
  apartmentNumber: z.string().nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const listMembersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/members',
  access: 'read_registers',
  topics: ['members'],
  input: z.object({ search: searchSchema, cursor: cursorSchema }),
  output: createPageSchema(memberSchema),
});

/** The first day without the office, or null if it has no end date. */
const officeEndSchema = dateSchema.nullable().default(null);

/** The office applies in all of the user's homes in the association. `resident` ends it. */
export const changeRoleEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/members/:membershipId/role',
  access: 'manage_roles',
  topics: ['members', 'session'],
  input: z.object({
    membershipId: idSchema,
    role: z.enum(['resident', ...officeSchema.options]),
    endsOn: officeEndSchema,
  }),
  output: z.void(),
});

/** Gives an office to someone who lives elsewhere. They get access by signing in with `email`. */
export const appointOfficerEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/officers',
  access: 'manage_roles',
  topics: ['members', 'session'],
  input: z.object({ email: emailSchema, role: officeSchema, endsOn: officeEndSchema }),
  output: z.void(),
});
