import { z } from 'zod';

/** The offices of the board and the auditor. A user has at most one in an association. */
export const officeSchema = z.enum(['admin', 'treasurer', 'board_member', 'auditor']);
export type Office = z.infer<typeof officeSchema>;

/** Offices and `caretaker` are assigned. The others follow from the membership's household. */
export const roleSchema = z.enum([
  ...officeSchema.options,
  'caretaker',
  'resident',
  'subtenant',
  'former_resident',
]);
export type Role = z.infer<typeof roleSchema>;

export type Permission =
  | 'handle_faults'
  | 'handle_messages'
  | 'open_board_area'
  // Apartment numbers and addresses, without names.
  | 'list_households'
  | 'read_registers'
  | 'read_board_documents'
  | 'read_audit_log'
  | 'read_finance'
  // News, the binder and contacts.
  | 'manage_content'
  // Bookable resources, suppliers and meter readings.
  | 'manage_facilities'
  // Apartments, persons, invites, moves and the association's details.
  | 'manage_registers'
  | 'moderate_content'
  | 'manage_finance'
  | 'manage_roles'
  | 'manage_modules';

const readerPermissions: Permission[] = [
  'open_board_area',
  'list_households',
  'read_registers',
  'read_board_documents',
  'read_audit_log',
];
const boardPermissions: Permission[] = [
  ...readerPermissions,
  'handle_faults',
  'handle_messages',
  'manage_content',
  'manage_facilities',
  'manage_registers',
  'moderate_content',
];
const treasurerPermissions: Permission[] = [...boardPermissions, 'read_finance', 'manage_finance'];

const permissionsByRole: Record<Role, Permission[]> = {
  admin: [...treasurerPermissions, 'manage_roles', 'manage_modules'],
  treasurer: treasurerPermissions,
  board_member: boardPermissions,
  auditor: [...readerPermissions, 'read_finance'],
  caretaker: ['handle_faults', 'list_households'],
  resident: [],
  subtenant: [],
  former_resident: [],
};

/** Who may call an endpoint, open a screen or receive a notification. Only `public` needs no session. */
export type Access =
  | 'public'
  | 'user'
  | 'payer'
  | 'member'
  | 'resident'
  | 'resident_or_auditor'
  | 'household'
  | 'owner_household'
  | Permission;

export function isPermission(access: Access): access is Permission {
  return permissionsByRole.admin.some((permission) => permission === access);
}

interface AccessSubject {
  role: Role | 'unknown';
  householdId: string | null;
}

/** `membership` is the session's active membership, or null if it has none. */
export function hasAccess(access: Access, membership: AccessSubject | null): boolean {
  if (access === 'public' || access === 'user') {
    return true;
  }
  if (membership === null) {
    return false;
  }

  const { role, householdId } = membership;
  const permissions = role === 'unknown' ? [] : permissionsByRole[role];
  // A board member who lives elsewhere uses the residents' screens too.
  const isResident = householdId !== null || permissions.includes('manage_content');
  const levels: Partial<Record<Access, boolean>> = {
    member: role !== 'former_resident',
    payer: isResident || role === 'former_resident',
    resident: isResident,
    resident_or_auditor: isResident || role === 'auditor',
    household: householdId !== null,
    owner_household: householdId !== null && role !== 'subtenant',
  };
  return levels[access] ?? permissions.some((permission) => permission === access);
}
