import { z } from 'zod';
import { createApartmentInviteEndpoint } from '../core/households.ts';
import { defineEndpoint } from '../protocol/endpoint.ts';
import { createTextSchema, dateSchema, idSchema } from '../values/fields.ts';

export const subletsErrors = {
  SUBLET_PERIOD_INVALID: [
    400,
    "The period is empty, has ended, or exceeds the owner's household's period",
  ],
  SUBLET_OVERLAP: [409, 'The household has another sublet in the period'],
  SUBLESSOR_HAS_MEMBERS: [
    409,
    'Only the owner can invite a subtenant once the household has members',
  ],
} as const;

export const subletsAuditActions = ['sublet_recorded', 'sublet_end_changed'] as const;

const subletFieldsSchema = z.object({
  id: idSchema,
  subtenantName: createTextSchema(100),
  startsOn: dateSchema,
  /** The first day without access. */
  endsOn: dateSchema,
  isWholeApartment: z.boolean(),
});

const subletSchema = subletFieldsSchema.extend({ memberCount: z.int() });
export type Sublet = z.infer<typeof subletSchema>;

/** The apartment's current and future sublets, earliest first. */
export const listApartmentSubletsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/apartments/:apartmentId/sublets',
  access: 'read_registers',
  topics: ['members'],
  input: z.object({ apartmentId: idSchema }),
  output: z.array(subletSchema),
});

/** Records a sublet that the board has approved. It gives nobody access. */
export const createSubletEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/apartments/:apartmentId/sublets',
  access: 'manage_registers',
  topics: ['members'],
  input: subletFieldsSchema.extend({ apartmentId: idSchema }),
  output: z.void(),
});

/** A date up to today takes effect at once. A date up to the start cancels the sublet. */
export const setSubletEndEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/sublets/:subletId/end',
  access: 'manage_registers',
  topics: ['members'],
  input: z.object({ subletId: idSchema, endsOn: dateSchema }),
  output: z.void(),
});

/** For an owner's household in which nobody has an account. */
export const createBoardSubletInviteEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/sublets/:subletId/invites',
  access: 'manage_registers',
  topics: ['invites'],
  input: z.object({ id: idSchema, subletId: idSchema }),
  output: createApartmentInviteEndpoint.output,
});

/** The household's current and future sublets, earliest first. */
export const listOwnSubletsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/household/sublets',
  access: 'owner_household',
  topics: ['members'],
  input: z.object({}),
  output: z.array(subletSchema),
});

export const createOwnSubletInviteEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/household/sublets/:subletId/invites',
  access: 'owner_household',
  topics: ['invites'],
  input: createBoardSubletInviteEndpoint.input,
  output: createApartmentInviteEndpoint.output,
});
