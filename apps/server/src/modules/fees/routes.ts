import { buffer } from 'node:stream/consumers';
import {
  adjustFeesEndpoint,
  createFeeExtraEndpoint,
  createOneOffInvoiceEndpoint,
  deleteApartmentFeeEndpoint,
  deleteFeeExtraEndpoint,
  distributeFeesEndpoint,
  getApartmentFeesEndpoint,
  getFeeScheduleEndpoint,
  importFeesEndpoint,
  issueFeeInvoicesEndpoint,
  listApartmentFeesEndpoint,
  previewFeeRunEndpoint,
  setApartmentFeeEndpoint,
} from '@brf/contract/modules/fees';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { adjustFees, distributeFees } from './adjust-fees.ts';
import { createOneOffInvoice } from './create-one-off-invoice.ts';
import { getFeeSchedule } from './fee-drafts.ts';
import { createFeeExtra, deleteFeeExtra } from './fee-extras.ts';
import { deleteApartmentFee, setApartmentFee } from './fee-rates.ts';
import { issueFeeInvoices } from './fee-run.ts';
import { importFees } from './import-fees.ts';
import { previewFeeRun } from './preview-fee-run.ts';
import { getApartmentFees, listApartmentFees } from './read-fees.ts';

export function registerFeesRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(getFeeScheduleEndpoint, ({ actor }) => getFeeSchedule(dependencies, actor));
  router.registerRoute(listApartmentFeesEndpoint, ({ actor, input }) =>
    listApartmentFees(dependencies, actor, input),
  );
  router.registerRoute(getApartmentFeesEndpoint, ({ actor, input }) =>
    getApartmentFees(dependencies, actor, input.apartmentId),
  );

  router.registerRoute(setApartmentFeeEndpoint, ({ actor, input }) =>
    setApartmentFee(dependencies, actor, input),
  );
  router.registerUploadRoute(importFeesEndpoint, async ({ actor, input, upload }) =>
    importFees(dependencies, actor, { ...input, content: await buffer(upload) }),
  );
  router.registerRoute(deleteApartmentFeeEndpoint, ({ actor, input }) =>
    deleteApartmentFee(dependencies, actor, input),
  );
  router.registerRoute(distributeFeesEndpoint, ({ actor, input }) =>
    distributeFees(dependencies, actor, input),
  );
  router.registerRoute(previewFeeRunEndpoint, ({ actor }) =>
    previewFeeRun(dependencies.database, actor),
  );
  router.registerRoute(adjustFeesEndpoint, ({ actor, input }) =>
    adjustFees(dependencies, actor, input),
  );
  router.registerRoute(createFeeExtraEndpoint, ({ actor, input }) =>
    createFeeExtra(dependencies, actor, input),
  );
  router.registerRoute(deleteFeeExtraEndpoint, ({ actor, input }) =>
    deleteFeeExtra(dependencies, actor, input.extraId),
  );

  router.registerRoute(createOneOffInvoiceEndpoint, ({ actor, input }) =>
    createOneOffInvoice(dependencies, actor, input),
  );
  router.registerRoute(issueFeeInvoicesEndpoint, ({ actor }) =>
    issueFeeInvoices(dependencies, actor),
  );
}
