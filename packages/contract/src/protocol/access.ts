import { z } from 'zod';

/** `former_resident` is not stored. It follows from the end of a membership or of its household. */
export const roleSchema = z.enum(['resident', 'admin', 'caretaker', 'former_resident']);
export type Role = z.infer<typeof roleSchema>;

/** Who may call an endpoint or open a screen. Every level except `public` requires a session. */
export type Access =
  'public' | 'user' | 'payer' | 'member' | 'resident' | 'household' | 'staff' | 'admin';

interface AccessSubject {
  role: Role;
  householdId: string | null;
}

/** `membership` is the session's active membership, or null if it has none. */
export function hasAccess(access: Access, membership: AccessSubject | null): boolean {
  switch (access) {
    case 'public':
    case 'user':
      return true;
    case 'payer':
      return membership !== null && membership.role !== 'caretaker';
    case 'member':
      return membership !== null && membership.role !== 'former_resident';
    case 'resident':
      return membership?.role === 'resident' || membership?.role === 'admin';
    case 'household':
      return membership !== null && membership.householdId !== null;
    case 'staff':
      return membership?.role === 'caretaker' || membership?.role === 'admin';
    case 'admin':
      return membership?.role === 'admin';
  }
}
