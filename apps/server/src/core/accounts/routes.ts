import {
  getSessionEndpoint,
  requestSignInCodeEndpoint,
  signInEndpoint,
  signOutEndpoint,
  switchMembershipEndpoint,
  updateNameEndpoint,
} from '@brf/contract/accounts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { getSession, signOut, switchMembership } from './sessions.ts';
import { requestSignInCode, signIn } from './sign-in.ts';
import { updateName } from './users.ts';

export function registerAccountsRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(requestSignInCodeEndpoint, ({ input, ipAddress }) =>
    requestSignInCode(dependencies, input, ipAddress),
  );
  router.registerRoute(signInEndpoint, ({ input }) => signIn(dependencies, input));
  router.registerRoute(getSessionEndpoint, ({ actor }) => getSession(dependencies, actor));
  router.registerRoute(signOutEndpoint, ({ actor }) => signOut(dependencies, actor));
  router.registerRoute(switchMembershipEndpoint, ({ actor, input }) =>
    switchMembership(dependencies, actor, input.membershipId),
  );
  router.registerRoute(updateNameEndpoint, ({ actor, input }) =>
    updateName(dependencies, actor, input.name),
  );
}
