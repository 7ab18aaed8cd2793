import {
  createLetterBatchEndpoint,
  downloadLetterBatchEndpoint,
  getPrintQueueEndpoint,
  listWaitingLettersEndpoint,
  markLettersDeliveredEndpoint,
} from '@brf/contract/core/delivery';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { createLetterBatch, markLettersDelivered, renderWaitingLetters } from './letter-batches.ts';
import { getPrintQueue, listWaitingLetters } from './print-queue.ts';

export function registerDeliveryRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(listWaitingLettersEndpoint, ({ actor, input }) =>
    listWaitingLetters(dependencies, actor, input),
  );
  router.registerRoute(getPrintQueueEndpoint, ({ actor, input }) =>
    getPrintQueue(dependencies, actor, input),
  );
  router.registerRoute(createLetterBatchEndpoint, ({ actor, input }) =>
    createLetterBatch(dependencies, actor, input),
  );
  router.registerDownloadRoute(downloadLetterBatchEndpoint, ({ actor, input }) =>
    renderWaitingLetters(dependencies, actor, input),
  );
  router.registerRoute(markLettersDeliveredEndpoint, ({ actor, input }) =>
    markLettersDelivered(dependencies, actor, input),
  );
}
