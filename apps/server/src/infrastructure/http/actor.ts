import { ApiError } from '@brf/contract/errors';
import { hasAccess, type Access, type Permission, type Role } from '@brf/contract/protocol/access';
import type { BaseEndpoint } from '@brf/contract/protocol/endpoint';
import type { ModuleName } from '@brf/contract/protocol/module-names';
import type { Language } from '@brf/contract/values/fields';

export interface UserActor {
  sessionId: string;
  userId: string;
  language: Language;
}

export interface MemberActor extends UserActor {
  membershipId: string;
  associationId: string;
  role: Role;
  isPostingSuspended: boolean;
  enabledModules: ModuleName[];
  timeZone: string;
  /** The current calendar date in `timeZone`. */
  today: string;
  /** Null unless the household occupies its apartment today. */
  householdId: string | null;
  apartmentId: string | null;
  /** Set if the user has an office that `role` omits until the session identifies with BankID. */
  needsBankId?: boolean;
  /** Set for a former resident. `leftAt` is null if the whole household moved out. */
  formerHousehold?: { id: string; leftAt: Date | null };
}

export interface HouseholdActor extends MemberActor {
  householdId: string;
  apartmentId: string;
}

export type Actor = UserActor | MemberActor;

/** An admin, or the operator at the CLI, whose `membershipId` is null. */
export interface AdminOrOperator {
  associationId: string;
  membershipId: string | null;
  timeZone: string;
  today: string;
}

export interface ActorByAccess extends Record<Permission, MemberActor> {
  public: Actor | null;
  user: Actor;
  payer: MemberActor;
  member: MemberActor;
  resident: MemberActor;
  resident_or_auditor: MemberActor;
  household: HouseholdActor;
  owner_household: HouseholdActor;
}

/** Returns null unless `token` belongs to a valid session. */
export type FindActor = (token: string) => Promise<Actor | null>;

export interface Authentication {
  findActor: FindActor;
  /** Runs a member's write, and refuses it if the membership ends meanwhile. */
  guardMemberWrite: <Result>(
    actor: MemberActor,
    module: ModuleName | undefined,
    operation: () => Result,
  ) => Result;
}

export function isMemberActor(actor: Actor | null): actor is MemberActor {
  return actor !== null && 'membershipId' in actor;
}

export function assertAccess<A extends Access>(
  actor: Actor | null,
  access: A,
): asserts actor is ActorByAccess[A] {
  if (access !== 'public' && actor === null) {
    throw new ApiError('UNAUTHENTICATED');
  }
  if (!hasAccess(access, isMemberActor(actor) ? actor : null)) {
    throw new ApiError('FORBIDDEN', { access });
  }
}

export function assertModuleEnabled(actor: Actor | null, module: ModuleName): void {
  if (!isMemberActor(actor) || !actor.enabledModules.includes(module)) {
    throw new ApiError('MODULE_DISABLED', { module });
  }
}

export function assertEndpointAccess<E extends BaseEndpoint>(
  actor: Actor | null,
  endpoint: E,
): asserts actor is ActorByAccess[E['access']] {
  assertAccess(actor, endpoint.access);
  if (endpoint.module !== undefined) {
    assertModuleEnabled(actor, endpoint.module);
  }
}
