import type { ActiveMembership, Session } from '@brf/contract/core/accounts';
import { hasAccess, type Access } from '@brf/contract/protocol/access';
import type { ModuleName } from '@brf/contract/protocol/module-names';
import { createContext } from 'react';
import { useRequiredContext } from '../use-required-context.ts';

export const SessionContext = createContext<Session | null>(null);
export const SignOutContext = createContext<(() => Promise<void>) | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSignOut(): () => Promise<void> {
  return useRequiredContext(SignOutContext, 'SignOutContext');
}

/** For screens whose access level requires a membership. */
export function useMembership(): ActiveMembership {
  const { membership } = useSession();
  if (membership === null) {
    throw new Error('useMembership requires a session with an active membership');
  }
  return membership;
}

export function useHasAccess(access: Access): boolean {
  return hasAccess(access, useMembership());
}

export function useIsModuleEnabled(module: ModuleName): boolean {
  return useMembership().association.enabledModules.includes(module);
}
