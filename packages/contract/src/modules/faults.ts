import { z } from 'zod';
import {
  createFileIdsSchema,
  fileVariantSchema,
  MAX_PHOTO_COUNT,
  photoSchema,
} from '../core/files.ts';
import { defineEndpoint } from '../protocol/endpoint.ts';
import { defineLink } from '../protocol/links.ts';
import { createPageSchema, cursorSchema } from '../protocol/pagination.ts';
import { allowUnknown } from '../protocol/unknown-values.ts';
import {
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  searchSchema,
  timestampSchema,
} from '../values/fields.ts';
import { phoneSchema } from '../values/phone.ts';

export const faultsLink = defineLink('faults', ['view']);
export const faultLink = defineLink('faults/:faultId');
export const faultEntryLink = defineLink('faults/:faultId', ['entryId']);
export const commonFaultLink = defineLink('common-faults/:faultId');
export const faultQueueLink = defineLink('admin/faults');

export const faultsErrors = {
  FAULT_CLOSED: [409, 'The fault report is closed'],
  FAULT_NOT_OPEN: [409, 'The fault report is resolved or closed'],
  FAULT_MERGED: [409, 'The fault report is merged into another'],
  FAULT_TRANSITION_INVALID: [409, 'The fault report cannot change to this status'],
  CARETAKER_IS_ADMIN: [409, 'The e-mail address belongs to an admin of the association'],
} as const;

export const faultsAuditActions = [
  'fault_status_changed',
  'fault_assigned',
  'fault_forwarded',
  'fault_forwarding_ended',
  'fault_merged',
  'fault_merge_undone',
  'caretaker_invited',
  'caretaker_removed',
] as const;

const MAX_FAULT_TEXT_LENGTH = 2000;

export const faultStatusSchema = z.enum(['new', 'in_progress', 'resolved', 'closed']);
export type FaultStatus = z.infer<typeof faultStatusSchema>;

export const OPEN_FAULT_STATUSES: FaultStatus[] = ['new', 'in_progress'];

/** Every status can be left, so that a mistake can be undone and a report reopened. */
export const NEXT_FAULT_STATUSES: Record<FaultStatus, FaultStatus[]> = {
  new: ['in_progress', 'resolved', 'closed'],
  in_progress: ['new', 'resolved', 'closed'],
  resolved: ['new', 'in_progress', 'closed'],
  closed: ['new', 'in_progress'],
};

export function isFaultOpen({ status }: { status: FaultStatus | 'unknown' }): boolean {
  return OPEN_FAULT_STATUSES.some((openStatus) => openStatus === status);
}

export const faultCategorySchema = z.enum([
  'plumbing',
  'heating',
  'ventilation',
  'electricity',
  'appliances',
  'doors',
  'lift',
  'pests',
  'other',
]);
export type FaultCategory = z.infer<typeof faultCategorySchema>;

export const faultLocationSchema = z.enum(['apartment', 'common']);

export const faultStatusFilterSchema = z.enum(['open', ...faultStatusSchema.options]);
export type FaultStatusFilter = z.infer<typeof faultStatusFilterSchema>;

export const faultAssigneeFilterSchema = z.enum(['all', 'own', 'unassigned']);
export type FaultAssigneeFilter = z.infer<typeof faultAssigneeFilterSchema>;

/** What every resident may see of a common-area fault. */
const faultSummarySchema = z.object({
  id: idSchema,
  category: allowUnknown(faultCategorySchema),
  locationDetail: z.string(),
  status: allowUnknown(faultStatusSchema),
});

const commonFaultSchema = faultSummarySchema.extend({
  isOwn: z.boolean(),
  isFollowed: z.boolean(),
});
export type CommonFault = z.infer<typeof commonFaultSchema>;

const faultSchema = faultSummarySchema.extend({
  /** These four are null for a common-area fault. */
  householdId: idSchema.nullable(),
  apartmentNumber: z.string().nullable(),
  streetAddress: z.string().nullable(),
  hasApp: z.boolean().nullable(),
  /** Also null if the register has no floor. */
  floor: z.number().nullable(),
  description: z.string(),
  isUrgent: z.boolean(),
  allowsServiceKey: z.boolean(),
  photos: z.array(photoSchema),
  reporterName: z.string(),
  contactPhone: z.string(),
  isStaffReport: z.boolean(),
  /** The name of the person who reported the fault to the staff, or empty. */
  callerName: z.string(),
  /** True for staff outside the fault's household. Only they read and write notes. */
  isStaffView: z.boolean(),
  contractor: z
    .object({ name: z.string(), email: z.string(), visitDate: dateSchema.nullable() })
    .nullable(),
  isMerged: z.boolean(),
  /** The fault that replaces this duplicate. Null if the reader may not know it. */
  targetFault: z.object({ id: idSchema, isReadable: z.boolean() }).nullable(),
  /** The reports that are merged into this one. Empty for a resident. */
  duplicateIds: z.array(idSchema),
  assigneeMembershipId: idSchema.nullable(),
  assigneeName: z.string().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Fault = z.infer<typeof faultSchema>;

/** Null while the module is disabled. */
export const homeFaultsSchema = z
  .object({
    /** The member's own faults and those assigned to the member. */
    openFaults: z.array(faultSchema),

    /** The start of a caretaker's queue: urgent faults, then their own, then the oldest. Null for other roles. */
    queue: z.array(faultSchema).nullable(),
  })
  .nullable();

const faultIdInputSchema = z.object({ faultId: idSchema });

/** The household's apartment faults and the member's own common-area reports, newest first. */
export const listOwnFaultsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/faults',
  access: 'resident',
  module: 'faults',
  topics: ['faults'],
  input: z.object({ cursor: cursorSchema }),
  output: createPageSchema(faultSchema),
});

/** The open common-area faults, newest first. */
export const listCommonFaultsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/common-faults',
  access: 'member',
  module: 'faults',
  topics: ['faults'],
  input: z.object({ category: faultCategorySchema.optional(), cursor: cursorSchema }),
  output: createPageSchema(commonFaultSchema),
});

/** Answers for every status, so that a follower's notification opens. */
export const getCommonFaultEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/common-faults/:faultId',
  access: 'member',
  module: 'faults',
  topics: ['faults'],
  input: faultIdInputSchema,
  output: commonFaultSchema,
});

/** A follower is notified of each change of status. */
export const setFaultFollowedEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/common-faults/:faultId/follow',
  access: 'member',
  module: 'faults',
  topics: ['faults'],
  input: faultIdInputSchema.extend({ isFollowed: z.boolean() }),
  output: z.void(),
});

/** Urgent reports first, then the newest. */
export const listFaultQueueEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/fault-queue',
  access: 'handle_faults',
  module: 'faults',
  topics: ['faults'],
  input: z.object({
    status: faultStatusFilterSchema.default('open'),
    assignee: faultAssigneeFilterSchema.default('all'),
    search: searchSchema,
    excludedFaultId: idSchema.optional(),
    cursor: cursorSchema,
  }),
  output: createPageSchema(faultSchema),
});

/** The faults that any household has reported in the apartment, newest first. */
export const listApartmentFaultsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/apartments/:apartmentId/faults',
  access: 'handle_faults',
  module: 'faults',
  topics: ['faults'],
  input: z.object({ apartmentId: idSchema, cursor: cursorSchema }),
  output: createPageSchema(faultSchema),
});

export const getFaultEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/faults/:faultId',
  access: 'member',
  module: 'faults',
  topics: ['faults'],
  input: faultIdInputSchema,
  output: faultSchema,
});

export const downloadFaultPhotoEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/faults/:faultId/photos/:fileId',
  access: 'member',
  module: 'faults',
  input: faultIdInputSchema.extend({ fileId: idSchema, variant: fileVariantSchema }),
  output: 'file',
});

const newFaultSchema = z.object({
  id: idSchema,
  locationDetail: createOptionalTextSchema(60),
  category: faultCategorySchema,
  description: createTextSchema(MAX_FAULT_TEXT_LENGTH),
  isUrgent: z.boolean(),
  allowsServiceKey: z.boolean(),
  contactPhone: phoneSchema.default(''),
  photoIds: createFileIdsSchema(MAX_PHOTO_COUNT),
});

/** The location `apartment` requires a household. */
export const createFaultEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/faults',
  access: 'member',
  module: 'faults',
  topics: ['faults'],
  input: newFaultSchema.extend({ location: faultLocationSchema }),
  output: faultSchema,
});

/** `householdId` is null for a common area. */
export const createStaffFaultEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/fault-queue',
  access: 'handle_faults',
  module: 'faults',
  topics: ['faults'],
  input: newFaultSchema.extend({
    householdId: idSchema.nullable(),
    callerName: createOptionalTextSchema(100),
  }),
  output: faultSchema,
});

/** Closes a report that the caller made. */
export const withdrawFaultEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/faults/:faultId/withdraw',
  access: 'member',
  module: 'faults',
  topics: ['faults'],
  input: faultIdInputSchema,
  output: z.void(),
});

/** The household decides. Staff can record a withdrawal, and a permission only on a staff report. */
export const setServiceKeyPermissionEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/faults/:faultId/service-key',
  access: 'member',
  module: 'faults',
  topics: ['faults'],
  input: faultIdInputSchema.extend({ allowsServiceKey: z.boolean() }),
  output: z.void(),
});

export const setFaultStatusEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/faults/:faultId/status',
  access: 'handle_faults',
  module: 'faults',
  topics: ['faults'],
  input: faultIdInputSchema.extend({ status: faultStatusSchema }),
  output: z.void(),
});

/** The admins and caretakers. `id` is a membership id. */
export const listFaultAssigneesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/fault-assignees',
  access: 'handle_faults',
  module: 'faults',
  topics: ['members'],
  input: z.object({}),
  output: z.array(z.object({ id: idSchema, name: z.string() })),
});

/** A change of assignee ends the contractor's links. */
export const assignFaultEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/faults/:faultId/assignee',
  access: 'handle_faults',
  module: 'faults',
  topics: ['faults'],
  input: faultIdInputSchema.extend({ assigneeMembershipId: idSchema.nullable() }),
  output: z.void(),
});
