import type {
  ApplicationSettings,
  getApplicationSettingsEndpoint,
} from '@brf/contract/modules/applications';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import { UNSAVED_VERSION } from '@brf/contract/protocol/record-version';
import type { AssociationDay } from '../../core/associations/local-date.ts';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { acquireTransactionLock, type Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { assertVersion } from '../../infrastructure/write-conflicts.ts';
import {
  computeMonthlySubletFee,
  getPriceBaseAmount,
  listPriceBaseAmounts,
} from './price-base-amounts.ts';

const DEFAULT_SETTINGS: ApplicationSettings = {
  subletFeePercent: 0,
  transferFeePercent: 0,
  isTransferFeeOnSeller: false,
  netDebtOre: null,
  brokerFacts: '',
  version: UNSAVED_VERSION,
};

export async function getApplicationSettings(
  database: Database,
  { associationId, today }: AssociationDay,
): Promise<EndpointResult<typeof getApplicationSettingsEndpoint>> {
  const settings = await database
    .selectFrom('applicationSettings')
    .selectAll()
    .where('associationId', '=', associationId)
    .executeTakeFirst();
  const priceBaseAmount = getPriceBaseAmount(await listPriceBaseAmounts(database), today);
  return { ...(settings ?? DEFAULT_SETTINGS), priceBaseAmount };
}

/** The fees go on the monthly notice, so there are none without the fees module. */
export async function getFeeSettings(
  database: Database,
  actor: MemberActor,
): Promise<EndpointResult<typeof getApplicationSettingsEndpoint>> {
  const settings = await getApplicationSettings(database, actor);
  return actor.enabledModules.includes('fees')
    ? settings
    : { ...settings, subletFeePercent: 0, transferFeePercent: 0 };
}

export async function getSubletFee(
  database: Database,
  actor: MemberActor,
): Promise<{ monthlyFeeOre: number }> {
  const { priceBaseAmount, subletFeePercent } = await getFeeSettings(database, actor);
  return { monthlyFeeOre: computeMonthlySubletFee(priceBaseAmount, subletFeePercent) };
}

export async function updateApplicationSettings(
  { database, clock }: Dependencies,
  actor: MemberActor,
  input: ApplicationSettings,
): Promise<void> {
  const { associationId } = actor;
  await database.transaction().execute(async (transaction) => {
    await acquireTransactionLock(transaction, `application-settings:${associationId}`);
    const settings = await getApplicationSettings(transaction, actor);
    assertVersion(settings, input);
    const values = { ...input, version: settings.version + 1 };
    await transaction
      .insertInto('applicationSettings')
      .values({ ...values, associationId })
      .onConflict((conflict) => conflict.column('associationId').doUpdateSet(values))
      .execute();
    await recordAuditEvent(transaction, clock, actor, 'application_settings_saved', '');
    await publishChange(transaction, { associationId, topic: 'applications' });
  });
}
