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
import { replaceActivationCode } from './activation-codes.ts';
import { approveDevice, listApprovedDevices, removeApprovedDevice } from './approved-devices.ts';
import { createGuestAccess, listGuestAccesses, revokeGuestAccess } from './guest-accesses.ts';
import { registerGuestPage } from './guest-page.ts';
import { listLockEvents } from './lock-events.ts';
import { getDoor } from './locks.ts';
import { sendLockCommand } from './operate-lock.ts';
import { issueSubletActivationCode } from './sublet-access.ts';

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
  router.registerRoute(replaceActivationCodeEndpoint, ({ actor }) =>
    replaceActivationCode(dependencies, actor),
  );

  router.registerRoute(issueSubletActivationCodeEndpoint, ({ actor, input }) =>
    issueSubletActivationCode(dependencies, actor, input.subletId),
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
}
