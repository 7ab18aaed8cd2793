import { buffer } from 'node:stream/consumers';
import { listCurrentHouseholdsEndpoint } from '@brf/contract/core/current-households';
import { listEntrancesEndpoint } from '@brf/contract/core/entrances';
import {
  answerJoinRequestEndpoint,
  createApartmentEndpoint,
  createApartmentInviteEndpoint,
  createHouseholdInviteEndpoint,
  createInviteLettersEndpoint,
  deleteApartmentEndpoint,
  getApartmentEndpoint,
  getHouseholdEndpoint,
  importApartmentsEndpoint,
  listApartmentsEndpoint,
  listJoinRequestsEndpoint,
  listOwnJoinRequestsEndpoint,
  redeemInviteEndpoint,
  revokeInviteEndpoint,
  sendInviteMailsEndpoint,
  updateApartmentDetailsEndpoint,
  updateApartmentEndpoint,
} from '@brf/contract/core/households';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { getApartment, listApartments } from './apartments/apartments.ts';
import {
  createApartment,
  deleteApartment,
  updateApartment,
  updateApartmentDetails,
} from './apartments/edit-apartments.ts';
import { listEntrances } from './apartments/entrances.ts';
import { importApartments } from './apartments/import-apartments.ts';
import { listCurrentHouseholds } from './current-households.ts';
import { getHousehold } from './household.ts';
import { createInviteLetters } from './invites/invite-letters.ts';
import { createApartmentInvite, createHouseholdInvite, revokeInvite } from './invites/invites.ts';
import { registerJoinPage } from './invites/join-page.ts';
import {
  answerJoinRequest,
  listJoinRequests,
  listOwnJoinRequests,
} from './invites/join-requests.ts';
import { sendInviteMails } from './invites/personal-invites.ts';
import { redeemInvite } from './invites/redeem-invite.ts';

export function registerHouseholdsRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(listCurrentHouseholdsEndpoint, ({ actor, input }) =>
    listCurrentHouseholds(dependencies, actor, input),
  );
  router.registerRoute(listApartmentsEndpoint, ({ actor, input }) =>
    listApartments(dependencies, actor, input),
  );
  router.registerRoute(listEntrancesEndpoint, ({ actor }) => listEntrances(dependencies, actor));
  router.registerRoute(getApartmentEndpoint, ({ actor, input }) =>
    getApartment(dependencies, actor, input.apartmentId),
  );
  router.registerRoute(createApartmentEndpoint, ({ actor, input }) =>
    createApartment(dependencies, actor, input),
  );
  router.registerRoute(updateApartmentEndpoint, ({ actor, input }) =>
    updateApartment(dependencies, actor, input),
  );
  router.registerUploadRoute(importApartmentsEndpoint, async ({ actor, input, upload }) =>
    importApartments(dependencies, actor, { ...input, content: await buffer(upload) }),
  );

  router.registerRoute(getHouseholdEndpoint, ({ actor }) =>
    getHousehold(dependencies.database, dependencies.clock.now(), actor.householdId),
  );
  router.registerRoute(createApartmentInviteEndpoint, ({ actor, input }) =>
    createApartmentInvite(dependencies, actor, input),
  );
  router.registerRoute(createHouseholdInviteEndpoint, ({ actor, input }) =>
    createHouseholdInvite(dependencies, actor, input.id),
  );
  router.registerDownloadRoute(createInviteLettersEndpoint, ({ actor }) =>
    createInviteLetters(dependencies, actor),
  );
  router.registerRoute(revokeInviteEndpoint, ({ actor, input }) =>
    revokeInvite(dependencies, actor, input.inviteId),
  );
  router.registerRoute(redeemInviteEndpoint, ({ actor, input }) =>
    redeemInvite(dependencies, actor, input),
  );
  router.registerRoute(updateApartmentDetailsEndpoint, ({ actor, input }) =>
    updateApartmentDetails(dependencies, actor, input),
  );
  router.registerRoute(deleteApartmentEndpoint, ({ actor, input }) =>
    deleteApartment(dependencies, actor, input.apartmentId),
  );
  router.registerRoute(sendInviteMailsEndpoint, ({ actor }) =>
    sendInviteMails(dependencies, actor),
  );
  router.registerRoute(listJoinRequestsEndpoint, ({ actor }) =>
    listJoinRequests(dependencies, actor),
  );
  router.registerRoute(listOwnJoinRequestsEndpoint, ({ actor }) =>
    listOwnJoinRequests(dependencies, actor),
  );
  router.registerRoute(answerJoinRequestEndpoint, ({ actor, input }) =>
    answerJoinRequest(dependencies, actor, input),
  );
  registerJoinPage(router.app, dependencies.publishedApps);
}
