import { billingSettingsSchema, type BillingSettings } from '@brf/contract/core/billing-settings';
import { UNSAVED_VERSION } from '@brf/contract/protocol/record-version';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { assertVersion } from '../../infrastructure/write-conflicts.ts';
import { recordAuditEvent } from '../audit-log/record-audit-event.ts';
import { lockLedger } from './ledger/journal.ts';

export const DEFAULT_BILLING_SETTINGS: BillingSettings = {
  acceptsCardsForFees: true,
  graceDayCount: 5,
  reminderFeeOre: 0,
  interestFrom: null,
  vatRegisteredFrom: null,
  vatRates: [
    { account: 'electricity', startsOn: '2020-01-01', percent: 25 },
    { account: 'water', startsOn: '2020-01-01', percent: 25 },
    { account: 'parking', startsOn: '2027-04-01', percent: 25 },
  ],
  version: UNSAVED_VERSION,
};

export async function getBillingSettings(
  database: Database,
  associationId: string,
): Promise<BillingSettings> {
  const settings = await database
    .selectFrom('billingSettings')
    .selectAll()
    .where('associationId', '=', associationId)
    .executeTakeFirst();
  return settings === undefined ? DEFAULT_BILLING_SETTINGS : billingSettingsSchema.parse(settings);
}

export async function updateBillingSettings(
  { database, clock }: Dependencies,
  actor: MemberActor,
  input: BillingSettings,
): Promise<void> {
  const { associationId } = actor;
  await database.transaction().execute(async (transaction) => {
    await lockLedger(transaction, associationId);
    const settings = await getBillingSettings(transaction, associationId);
    assertVersion(settings, input);
    const values = {
      ...input,
      vatRates: JSON.stringify(input.vatRates),
      version: settings.version + 1,
    };
    await transaction
      .insertInto('billingSettings')
      .values({ ...values, associationId })
      .onConflict((conflict) => conflict.column('associationId').doUpdateSet(values))
      .execute();
    await recordAuditEvent(transaction, clock, actor, 'billing_settings_updated', '');
    await publishChange(transaction, { associationId, topic: 'payees' });
  });
}
