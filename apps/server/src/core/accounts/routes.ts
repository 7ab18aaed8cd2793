import {
  chooseLanguageEndpoint,
  getDeviceEndpoint,
  getSessionEndpoint,
  listDevicesEndpoint,
  reportDeviceLanguageEndpoint,
  requestSignInCodeEndpoint,
  signInEndpoint,
  signOutDeviceEndpoint,
  signOutEndpoint,
  switchMembershipEndpoint,
  updateNameEndpoint,
  updateProfileEndpoint,
} from '@brf/contract/core/accounts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { getDevice, listDevices, signOutDevice } from './devices.ts';
import { applyDeviceLanguage, chooseLanguage } from './language.ts';
import { getSession } from './read-session.ts';
import { switchMembership } from './sessions.ts';
import { requestSignInCode, signIn } from './sign-in.ts';
import { updateName, updateUser } from './users.ts';

export function registerAccountsRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(requestSignInCodeEndpoint, ({ input, ipAddress }) =>
    requestSignInCode(dependencies, input, ipAddress),
  );
  router.registerRoute(signInEndpoint, ({ input }) => signIn(dependencies, input));
  router.registerRoute(getSessionEndpoint, ({ actor }) => getSession(dependencies, actor));
  router.registerRoute(signOutEndpoint, ({ actor }) =>
    signOutDevice(dependencies, actor, actor.sessionId),
  );
  router.registerRoute(switchMembershipEndpoint, ({ actor, input }) =>
    switchMembership(dependencies, actor, input.membershipId),
  );
  router.registerRoute(updateNameEndpoint, ({ actor, input }) =>
    updateName(dependencies, actor, input.name),
  );
  router.registerRoute(updateProfileEndpoint, ({ actor, input }) =>
    updateUser(dependencies, actor, input),
  );
  router.registerRoute(chooseLanguageEndpoint, ({ actor, input }) =>
    chooseLanguage(dependencies, actor, input.language),
  );
  router.registerRoute(reportDeviceLanguageEndpoint, ({ actor, input }) =>
    applyDeviceLanguage(dependencies.database, actor.userId, input.language),
  );
  router.registerRoute(listDevicesEndpoint, ({ actor, input }) =>
    listDevices(dependencies, actor, input.cursor),
  );
  router.registerRoute(getDeviceEndpoint, ({ actor, input }) =>
    getDevice(dependencies, actor, input.sessionId),
  );
  router.registerRoute(signOutDeviceEndpoint, ({ actor, input }) =>
    signOutDevice(dependencies, actor, input.sessionId),
  );
}
