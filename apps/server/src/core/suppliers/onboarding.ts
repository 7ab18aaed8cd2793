import { idSchema } from '@brf/contract/values/fields';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { recordAttempt } from '../../infrastructure/attempt-limits.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { loadTemplate, sendPage } from '../../infrastructure/http/pages.ts';
import { defineJob } from '../../infrastructure/jobs/job-queue.ts';
import { startPayeeOnboarding } from '../billing/payees/payee-accounts.ts';
import { refreshOnboardingStatus } from '../billing/payees/payee-status.ts';
import { registerLinkPage } from '../page-links/link-page.ts';
import { createPageLink } from '../page-links/page-links.ts';
import { getAssociationSupplier, getSupplier, type SupplierRow } from './read-suppliers.ts';
import { SUPPLIER_MAIL_LANGUAGE, suppliersTranslations } from './translations.ts';

const MAILS_PER_SUPPLIER = { name: 'onboarding-mails-per-supplier', maxCountPerHour: 5 };

const renderOnboardingPage = loadTemplate(new URL('onboarding-page.eta', import.meta.url));

export const sendOnboardingMailJob = defineJob(
  'send-supplier-onboarding-mail',
  z.object({ supplierId: idSchema }),
  { getGroupId: ({ supplierId }) => supplierId },
);

/** The provider's own link lasts only minutes, so the mail links to a page that requests one. */
export async function sendOnboardingMail(
  dependencies: Dependencies,
  supplierId: string,
): Promise<void> {
  const { name, payeeId, isOnboarded } = await getSupplier(dependencies.database, supplierId);
  const association = await dependencies.database
    .selectFrom('associationSuppliers')
    .innerJoin('associations', 'associations.id', 'associationSuppliers.associationId')
    .select('associations.name')
    .where('supplierId', '=', supplierId)
    .executeTakeFirst();
  if (isOnboarded || association === undefined) {
    return;
  }
  const url = await createPageLink(dependencies, {
    ownerId: supplierId,
    kind: 'onboarding',
    targetId: payeeId,
  });
  // The address is read after the link is stored, so that a concurrent change of address deletes the link.
  const { email } = await getSupplier(dependencies.database, supplierId);
  const texts = suppliersTranslations[SUPPLIER_MAIL_LANGUAGE].onboarding;
  await dependencies.mailer.sendMail({
    to: email,
    subject: texts.title,
    text: texts.formatMail(association.name, name, url),
  });
}

export async function requestOnboardingMail(
  dependencies: Dependencies,
  actor: MemberActor,
  supplierId: string,
): Promise<void> {
  const { database, jobQueue } = dependencies;
  await getAssociationSupplier(database, actor, supplierId);
  await recordAttempt(dependencies, MAILS_PER_SUPPLIER, supplierId);
  await jobQueue.enqueueJob(database, sendOnboardingMailJob, { supplierId });
}

/** Fetches the status of an incomplete onboarding from the provider. Call it outside a transaction. */
export async function refreshSupplierOnboarding(
  dependencies: Dependencies,
  supplier: SupplierRow,
): Promise<SupplierRow> {
  if (supplier.isOnboarded) {
    return supplier;
  }
  const status = await refreshOnboardingStatus(dependencies, supplier.payeeId);
  return { ...supplier, isOnboarded: status === 'completed' };
}

export function registerOnboardingPage(app: FastifyInstance, dependencies: Dependencies): void {
  registerLinkPage(app, dependencies, 'onboarding', async ({ link, language, request, reply }) => {
    const supplier = await refreshSupplierOnboarding(
      dependencies,
      await getSupplier(dependencies.database, link.ownerId),
    );
    const pageUrl = `${dependencies.publicUrl}${request.url}`;
    const onboarding =
      request.method === 'POST' && !supplier.isOnboarded
        ? await startPayeeOnboarding(dependencies, supplier.payeeId, pageUrl)
        : null;
    if (onboarding !== null) {
      // The content security policy forbids a form to redirect to another origin.
      reply.header('refresh', `0; url=${onboarding.onboardingUrl}`);
    }
    const texts = suppliersTranslations[language].onboarding;
    const bodyHtml = renderOnboardingPage({ texts, supplier, ...onboarding });
    return sendPage(reply, { language, title: texts.title, bodyHtml });
  });
}
