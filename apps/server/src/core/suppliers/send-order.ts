import { idSchema, type Language } from '@brf/contract/values/fields';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { defineJob } from '../../infrastructure/jobs/job-queue.ts';
import { createPageLink } from '../page-links/page-links.ts';
import { getSupplier } from './read-suppliers.ts';
import { SUPPLIER_MAIL_LANGUAGE, suppliersTranslations } from './translations.ts';
import { findSupplierWebhook } from './webhooks.ts';

/** `workflows/supplier-updates` handles it, because the orders belong to modules. */
export const resendOpenOrdersJob = defineJob(
  'resend-open-orders',
  z.object({ supplierId: idSchema }),
  {
    getGroupId: ({ supplierId }) => supplierId,
  },
);

/** A fact with an empty value is not shown. */
export type OrderFact = [label: string, value: string];

/** An order formatted for an e-mail or for the order page. */
export interface OrderDescription {
  title: string;
  /** What the supplier must know or do next. It can be empty. */
  instruction: string;
  facts: OrderFact[];
}

interface OutgoingOrder {
  type: 'service_order' | 'grocery_order';
  orderId: string;
  supplierId: string;
  /** When the work or the delivery takes place. */
  dueAt: Date;
  /** The other fields of the webhook body. Null sends an e-mail, for a message that a person must answer. */
  payload: object | null;
  describeOrder: (language: Language) => OrderDescription;
}

/** Continuation lines are indented, so that a resident's text cannot spoof another fact. */
function formatFacts(facts: OrderFact[]): string {
  return facts
    .filter(([, value]) => value !== '')
    .map(([label, value]) => `${label}: ${value.replace(/\r\n?|\n/g, '\n    ')}`)
    .join('\n');
}

/** Uses the supplier's webhook, or e-mail if it has none. Call it outside a transaction. */
export async function sendOrderToSupplier(
  dependencies: Dependencies,
  { type, orderId, supplierId, dueAt, payload, describeOrder }: OutgoingOrder,
): Promise<void> {
  const webhook = await findSupplierWebhook(dependencies, supplierId);
  if (webhook !== null && payload !== null) {
    await dependencies.supplierWebhook.sendMessage(webhook, { type, orderId, ...payload });
    return;
  }

  const link = { ownerId: supplierId, kind: type, targetId: orderId };
  const url = await createPageLink(dependencies, link, dueAt);
  // The address is read after the link is stored, so that a concurrent change of address deletes the link.
  const { email } = await getSupplier(dependencies.database, supplierId);
  const { title, instruction, facts } = describeOrder(SUPPLIER_MAIL_LANGUAGE);
  const { formatOrderLink } = suppliersTranslations[SUPPLIER_MAIL_LANGUAGE];
  await dependencies.mailer.sendMail({
    to: email,
    subject: title,
    text: [instruction, formatOrderLink(url), formatFacts(facts)].filter(Boolean).join('\n\n'),
  });
}
