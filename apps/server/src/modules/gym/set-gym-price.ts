import { gymLink } from '@brf/contract/modules/gym';
import { formatAmount } from '@brf/contract/values/money';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { sendNotifications } from '../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { lockGymPrice } from './gym-invoices.ts';
import { gymTranslations } from './translations.ts';

/** The price applies from each subscriber's next invoice. */
export async function setGymPrice(
  dependencies: Dependencies,
  actor: MemberActor,
  priceOre: number,
): Promise<void> {
  const { associationId } = actor;
  const price = formatAmount(priceOre);
  await dependencies.database.transaction().execute(async (transaction) => {
    if ((await lockGymPrice(transaction, associationId)) === priceOre) {
      return;
    }
    await transaction
      .insertInto('gymPrices')
      .values({ associationId, priceOre })
      .onConflict((conflict) => conflict.column('associationId').doUpdateSet({ priceOre }))
      .execute();
    const subscriptions = await transaction
      .selectFrom('gymSubscriptions')
      .select('membershipId')
      .where('associationId', '=', associationId)
      .where('validUntil', 'is', null)
      .execute();
    await sendNotifications(transaction, dependencies, [
      {
        associationId,
        recipients: { membershipIds: subscriptions.map(({ membershipId }) => membershipId) },
        category: 'payments',
        path: gymLink.buildPath({}),
        getText: (language) => ({
          title: gymTranslations[language].priceChangedTitle,
          body: gymTranslations[language].formatNewPrice(price),
        }),
      },
    ]);
    await recordAuditEvent(transaction, dependencies.clock, actor, 'gym_price_updated', price);
    await publishChange(transaction, { associationId, topic: 'gym' });
  });
}
