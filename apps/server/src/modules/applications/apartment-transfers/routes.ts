import {
  createApartmentTransferEndpoint,
  downloadMembershipDecisionEndpoint,
  downloadTransferAgreementEndpoint,
  getApartmentTransferEndpoint,
  inviteBuyersEndpoint,
  listApartmentTransfersEndpoint,
  updateApartmentTransferEndpoint,
} from '@brf/contract/modules/applications/apartment-transfers';
import type { Dependencies } from '../../../dependencies.ts';
import type { Router } from '../../../infrastructure/http/router.ts';
import { createApartmentTransfer, updateApartmentTransfer } from './edit-transfers.ts';
import { downloadMembershipDecision } from './membership-letter.ts';
import { downloadTransferAgreement, listApartmentTransfers } from './read-transfers.ts';
import { getApartmentTransfer, inviteBuyers } from './transfer-checklist.ts';

export function registerApartmentTransferRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;
  router.registerRoute(listApartmentTransfersEndpoint, ({ actor, input }) =>
    listApartmentTransfers(database, actor, input),
  );
  router.registerRoute(getApartmentTransferEndpoint, ({ actor, input }) =>
    getApartmentTransfer(dependencies, actor, input.transferId),
  );
  router.registerRoute(createApartmentTransferEndpoint, ({ actor, input }) =>
    createApartmentTransfer(dependencies, actor, input),
  );
  router.registerRoute(updateApartmentTransferEndpoint, ({ actor, input }) =>
    updateApartmentTransfer(dependencies, actor, input),
  );
  router.registerRoute(inviteBuyersEndpoint, ({ actor, input }) =>
    inviteBuyers(dependencies, actor, input.transferId),
  );
  router.registerDownloadRoute(downloadMembershipDecisionEndpoint, ({ actor, input }) =>
    downloadMembershipDecision(database, actor, input.transferId),
  );
  router.registerStoredFileRoute(downloadTransferAgreementEndpoint, ({ actor, input }) =>
    downloadTransferAgreement(dependencies, actor, input.transferId),
  );
}
