import {
  createPersonalInviteEndpoint,
  createPledgeEndpoint,
  createRegisterEntryEndpoint,
  deletePledgeEndpoint,
  deleteRegisterEntryEndpoint,
  downloadApartmentExtractEndpoint,
  downloadApartmentRegisterEndpoint,
  downloadMemberRegisterEndpoint,
  downloadOwnExtractEndpoint,
  getApartmentRegisterEndpoint,
  getOwnNoticeConsentEndpoint,
  getPledgeEndpoint,
  getRegisterEntryEndpoint,
  getRegisterSummaryEndpoint,
  linkAccountEndpoint,
  listOwnersEndpoint,
  mergePersonsEndpoint,
  recordNoticeConsentEndpoint,
  setOwnNoticeConsentEndpoint,
  updatePledgeEndpoint,
  updateRegisterEntryEndpoint,
} from '@brf/contract/core/registers';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { createPersonalInvite } from '../households/invites/personal-invites.ts';
import {
  createRegisterEntry,
  deleteRegisterEntry,
  linkAccount,
  updateRegisterEntry,
} from './edit-entries.ts';
import {
  downloadApartmentExtract,
  downloadApartmentRegister,
  downloadOwnExtract,
} from './extract-pdf.ts';
import { getRegisterSummary, listOwners } from './list-owners.ts';
import { downloadMemberRegister } from './member-register-pdf.ts';
import { mergePersons } from './merge-persons.ts';
import { getOwnNoticeConsent, recordNoticeConsent, setOwnNoticeConsent } from './notice-consent.ts';
import { createPledge, deletePledge, getPledge, updatePledge } from './pledges.ts';
import { getApartmentRegister, getRegisterEntry } from './read-entries.ts';

export function registerRegistersRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(getApartmentRegisterEndpoint, ({ actor, input }) =>
    getApartmentRegister(dependencies, actor, input.apartmentId),
  );
  router.registerRoute(getRegisterEntryEndpoint, ({ actor, input }) =>
    getRegisterEntry(dependencies, actor, input.entryId),
  );
  router.registerRoute(createRegisterEntryEndpoint, ({ actor, input }) =>
    createRegisterEntry(dependencies, actor, input),
  );
  router.registerRoute(updateRegisterEntryEndpoint, ({ actor, input }) =>
    updateRegisterEntry(dependencies, actor, input),
  );
  router.registerRoute(linkAccountEndpoint, ({ actor, input }) =>
    linkAccount(dependencies, actor, input),
  );
  router.registerRoute(getOwnNoticeConsentEndpoint, ({ actor }) =>
    getOwnNoticeConsent(dependencies.database, actor),
  );
  router.registerRoute(setOwnNoticeConsentEndpoint, ({ actor, input }) =>
    setOwnNoticeConsent(dependencies, actor, input.hasConsented),
  );
  router.registerRoute(recordNoticeConsentEndpoint, ({ actor, input }) =>
    recordNoticeConsent(dependencies, actor, input),
  );
  router.registerRoute(createPersonalInviteEndpoint, ({ actor, input }) =>
    createPersonalInvite(dependencies, actor, input),
  );
  router.registerRoute(listOwnersEndpoint, ({ actor, input }) =>
    listOwners(dependencies, actor, input),
  );
  router.registerRoute(mergePersonsEndpoint, ({ actor, input }) =>
    mergePersons(dependencies, actor, input),
  );
  router.registerRoute(deleteRegisterEntryEndpoint, ({ actor, input }) =>
    deleteRegisterEntry(dependencies, actor, input.entryId),
  );
  router.registerRoute(getRegisterSummaryEndpoint, ({ actor }) =>
    getRegisterSummary(dependencies, actor),
  );
  router.registerRoute(getPledgeEndpoint, ({ actor, input }) =>
    getPledge(dependencies.database, actor, input.pledgeId),
  );
  router.registerRoute(createPledgeEndpoint, ({ actor, input }) =>
    createPledge(dependencies, actor, input),
  );
  router.registerRoute(updatePledgeEndpoint, ({ actor, input }) =>
    updatePledge(dependencies, actor, input),
  );
  router.registerRoute(deletePledgeEndpoint, ({ actor, input }) =>
    deletePledge(dependencies, actor, input.pledgeId),
  );
  router.registerDownloadRoute(downloadMemberRegisterEndpoint, ({ actor }) =>
    downloadMemberRegister(dependencies, actor),
  );
  router.registerDownloadRoute(downloadApartmentRegisterEndpoint, ({ actor }) =>
    downloadApartmentRegister(dependencies, actor),
  );
  router.registerDownloadRoute(downloadOwnExtractEndpoint, ({ actor }) =>
    downloadOwnExtract(dependencies, actor),
  );
  router.registerDownloadRoute(downloadApartmentExtractEndpoint, ({ actor, input }) =>
    downloadApartmentExtract(dependencies, actor, input.apartmentId),
  );
}
