import { associationInvoiceLink, paymentSettingsLink } from '@brf/contract/core/billing';
import { saleLink, sellerAccountLink } from '@brf/contract/modules/marketplace/sales';
import { formatAmount } from '@brf/contract/values/money';
import type { PayeeNotice } from '../../core/billing/payees/payee-notices.ts';
import { getPayee } from '../../core/billing/payees/payees.ts';
import {
  sendNotifications,
  type NewNotification,
} from '../../core/notifications/send-notifications.ts';
import { createPageLink } from '../../core/page-links/page-links.ts';
import { publishSupplierChange } from '../../core/suppliers/edit-supplier.ts';
import { SUPPLIER_MAIL_LANGUAGE } from '../../core/suppliers/translations.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { PayeeKind } from '../../infrastructure/database/schema.generated.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { settlementTranslations } from './translations.ts';

type GetText = NewNotification['getText'];
/** `getText` is null if the notice is only a live update. */
type Notifier = (
  dependencies: Dependencies,
  notice: PayeeNotice,
  getText: GetText | null,
) => Promise<void>;

async function loadText(database: Database, notice: PayeeNotice): Promise<GetText | null> {
  if (!('invoiceId' in notice)) {
    return notice.type === 'restricted'
      ? (language) => settlementTranslations[language].restricted
      : null;
  }
  const { invoiceNumber } = await database
    .selectFrom('invoices')
    .select('invoiceNumber')
    .where('id', '=', notice.invoiceId)
    .executeTakeFirstOrThrow();
  const { providerAccountId } = await database
    .selectFrom('payments')
    .innerJoin('paymentDisputes', 'paymentDisputes.paymentId', 'payments.id')
    .select('providerAccountId')
    .where('invoiceId', '=', notice.invoiceId)
    .orderBy('createdAt', 'desc')
    .executeTakeFirstOrThrow();
  return (language) => {
    const texts = settlementTranslations[language];
    const { title, formatBody } = texts[notice.type];
    const body = formatBody(formatAmount(notice.amountOre), invoiceNumber);
    const nextStep = providerAccountId === null ? texts.operatorAnswers : texts.payeeAnswers;
    return { title, body: notice.type === 'disputeOpened' ? `${body} ${nextStep}` : body };
  };
}

async function notifyMembers(
  dependencies: Dependencies,
  target: Pick<NewNotification, 'associationId' | 'recipients' | 'path'>,
  getText: GetText | null,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    if (getText !== null) {
      await sendNotifications(transaction, dependencies, [
        { ...target, category: 'payments', getText, sendsMail: true },
      ]);
    }
    await publishChange(transaction, { associationId: target.associationId, topic: 'payees' });
  });
}

const notifyAssociation: Notifier = (dependencies, notice, getText) =>
  notifyMembers(
    dependencies,
    {
      associationId: notice.payeeId,
      recipients: { access: 'manage_finance' },
      path:
        'invoiceId' in notice
          ? associationInvoiceLink.buildPath({ invoiceId: notice.invoiceId })
          : paymentSettingsLink.buildPath({}),
    },
    getText,
  );

const notifySeller: Notifier = async (dependencies, notice, getText) => {
  const { database } = dependencies;
  const seller = await database
    .selectFrom('sellers')
    .select(['associationId', 'membershipId'])
    .where('payeeId', '=', notice.payeeId)
    .executeTakeFirst();
  if (seller === undefined) {
    return;
  }
  const sale =
    'invoiceId' in notice
      ? await database
          .selectFrom('sales')
          .select('id as saleId')
          .where('invoiceId', '=', notice.invoiceId)
          .executeTakeFirst()
      : undefined;
  await notifyMembers(
    dependencies,
    {
      associationId: seller.associationId,
      recipients: { partyMembershipIds: [seller.membershipId] },
      path: sale === undefined ? sellerAccountLink.buildPath({}) : saleLink.buildPath(sale),
    },
    getText,
  );
};

const notifySupplier: Notifier = async (dependencies, { payeeId, type }, getText) => {
  const { database, mailer } = dependencies;
  const supplier = await database
    .selectFrom('suppliers')
    .select(['id', 'email'])
    .where('payeeId', '=', payeeId)
    .executeTakeFirst();
  if (supplier === undefined) {
    return;
  }
  await database
    .transaction()
    .execute((transaction) => publishSupplierChange(transaction, supplier.id));
  if (getText === null) {
    return;
  }
  const { title, body } = getText(SUPPLIER_MAIL_LANGUAGE);
  const link = { ownerId: supplier.id, kind: 'onboarding', targetId: payeeId } as const;
  const text =
    type === 'restricted' ? `${body}\n\n${await createPageLink(dependencies, link)}` : body;
  await mailer.sendMail({ to: supplier.email, subject: title, text });
};

const notifiersByKind: Record<PayeeKind, Notifier> = {
  association: notifyAssociation,
  seller: notifySeller,
  supplier: notifySupplier,
};

export async function notifyPayee(dependencies: Dependencies, notice: PayeeNotice): Promise<void> {
  const { kind } = await getPayee(dependencies.database, notice.payeeId);
  await notifiersByKind[kind](dependencies, notice, await loadText(dependencies.database, notice));
}
