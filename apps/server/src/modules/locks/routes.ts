import {
  approveDeviceEndpoint,
  createGuestAccessEndpoint,
  getDoorEndpoint,
  issueSubletActivationCodeEndpoint,
  listApprovedDevicesEndpoint,
  listGuestAccessesEndpoint,
  listLockEventsEndpoint,
  removeApprovedDeviceEndpoint,
  replaceActivationCodeEndpoint,
  revokeGuestAccessEndpoint,
  sendLockCommandEndpoint,
} from '@brf/contract/modules/locks';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { replaceActivationCode } from './access/activation-codes.ts';
import {
  approveDevice,
  listApprovedDevices,
  removeApprovedDevice,
} from './access/approved-devices.ts';
import { issueSubletActivationCode } from './access/sublet-access.ts';
import { registerConnectionRoutes } from './connections/routes.ts';
import { getDoor } from './door.ts';
import {
  createGuestAccess,
  listGuestAccesses,
  revokeGuestAccess,
} from './guests/guest-accesses.ts';
import { registerGuestPage } from './guests/guest-page.ts';
import { listLockEvents } from './operation/lock-events.ts';
import { sendLockCommand } from './operation/operate-lock.ts';

export function registerLocksRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(getDoorEndpoint, ({ actor }) => getDoor(dependencies, actor));
  router.registerRoute(sendLockCommandEndpoint, ({ actor, input }) =>
    sendLockCommand(dependencies, actor, input),
  );
  router.registerRoute(listLockEventsEndpoint, ({ actor, input }) =>
    listLockEvents(dependencies, actor, input.cursor),
  );

  router.registerRoute(approveDeviceEndpoint, ({ actor, input }) =>
    approveDevice(dependencies, actor, input.code),
  );
  router.registerRoute(listApprovedDevicesEndpoint, ({ actor }) =>
    listApprovedDevices(dependencies, actor),
  );
  router.registerRoute(removeApprovedDeviceEndpoint, ({ actor, input }) =>
    removeApprovedDevice(dependencies, actor, input.deviceId),
  );
  router.registerRoute(replaceActivationCodeEndpoint, ({ actor, input }) =>
    replaceActivationCode(dependencies, actor, input.connectionId),
  );

  router.registerRoute(issueSubletActivationCodeEndpoint, ({ actor, input }) =>
    issueSubletActivationCode(dependencies, actor, input),
  );
  router.registerRoute(listGuestAccessesEndpoint, ({ actor }) =>
    listGuestAccesses(dependencies, actor),
  );
  router.registerRoute(createGuestAccessEndpoint, ({ actor, input }) =>
    createGuestAccess(dependencies, actor, input),
  );
  router.registerRoute(revokeGuestAccessEndpoint, ({ actor, input }) =>
    revokeGuestAccess(dependencies, actor, input.guestAccessId),
  );
  registerGuestPage(router.app, dependencies);
  registerConnectionRoutes(router, dependencies);
}
