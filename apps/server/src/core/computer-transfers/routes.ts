import {
  createComputerTransferEndpoint,
  deleteComputerTransferEndpoint,
  downloadComputerUploadEndpoint,
  getComputerTransferEndpoint,
} from '@brf/contract/core/computer-transfers';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { registerComputerPage } from './computer-page.ts';
import {
  createComputerTransfer,
  deleteComputerTransfer,
  downloadComputerUpload,
  getComputerTransfer,
} from './computer-transfers.ts';

export function registerComputerTransfersRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(createComputerTransferEndpoint, ({ actor, input }) =>
    createComputerTransfer(dependencies, router, actor, input),
  );
  router.registerRoute(getComputerTransferEndpoint, ({ actor, input }) =>
    getComputerTransfer(dependencies, actor, input.transferId),
  );
  router.registerStoredFileRoute(downloadComputerUploadEndpoint, ({ actor, input }) =>
    downloadComputerUpload(dependencies, router, actor, input.transferId),
  );
  router.registerRoute(deleteComputerTransferEndpoint, ({ actor, input }) =>
    deleteComputerTransfer(dependencies, actor, input.transferId),
  );
  registerComputerPage(router, dependencies);
}
