import { randomUUID } from 'node:crypto';
import { ApiError } from '@brf/contract/errors';
import {
  bookingPinLink,
  type sendStartCodesEndpoint,
} from '@brf/contract/modules/bookings/wall-screens';
import type { EndpointResult, ParsedInput } from '@brf/contract/protocol/endpoint';
import { addDays } from '@brf/contract/values/dates';
import { sql } from 'kysely';
import { recordAuditEvent } from '../../../core/audit-log/record-audit-event.ts';
import {
  deleteDeliveriesOfSources,
  deliverNotices,
} from '../../../core/delivery/deliver-notices.ts';
import { previewDelivery } from '../../../core/delivery/delivery-report.ts';
import type { Notice } from '../../../core/delivery/notice.ts';
import { selectMemberCount } from '../../../core/households/household.ts';
import { isOccupyingOn } from '../../../core/households/occupancy.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { formatDate, getInstant } from '../../../infrastructure/calendar.ts';
import {
  acquireTransactionLock,
  type Transaction,
} from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { generateNumericCode } from '../../../infrastructure/secrets.ts';
import { hashPin } from './pins.ts';
import { createStartCodeLetter, wallScreenTranslations } from './translations.ts';

const START_CODE_LENGTH = 6;
const START_CODE_LIFETIME_DAYS = 60;

interface Addressee {
  householdId: string;
  apartmentNumber: string;
  deliverySourceId: string | null;
}

function listAddressees(
  transaction: Transaction,
  now: Date,
  actor: MemberActor,
  apartmentId: string | undefined,
): Promise<Addressee[]> {
  const query = transaction
    .selectFrom('households')
    .innerJoin('apartments', 'apartments.id', 'apartmentId')
    .leftJoin('bookingPins', 'bookingPins.householdId', 'households.id')
    .select(['households.id as householdId', 'apartmentNumber', 'deliverySourceId'])
    .where('households.associationId', '=', actor.associationId)
    .where(isOccupyingOn(actor.today));
  return apartmentId === undefined
    ? query
        .where(selectMemberCount(), '=', 0)
        .where('pinHash', 'is', null)
        .where(sql<boolean>`coalesce(start_code_expires_at <= ${now}, true)`)
        .execute()
    : query.where('apartmentId', '=', apartmentId).execute();
}

/** Only the letter has the code, because the inbox keeps a notification's text. */
async function issueStartCode(
  transaction: Transaction,
  { secretKey }: Dependencies,
  { associationId, today, timeZone }: MemberActor,
  { householdId, apartmentNumber }: Addressee,
): Promise<Notice> {
  const code = generateNumericCode(START_CODE_LENGTH);
  const lastDate = addDays(today, START_CODE_LIFETIME_DAYS);
  const columns = {
    startCodeHash: hashPin(secretKey, householdId, code),
    startCodeExpiresAt: getInstant(addDays(lastDate, 1), '00:00', timeZone),
    deliverySourceId: randomUUID(),
  };
  await transaction
    .insertInto('bookingPins')
    .values({ ...columns, associationId, householdId })
    .onConflict((conflict) => conflict.column('householdId').doUpdateSet(columns))
    .execute();
  return {
    associationId,
    sourceId: columns.deliverySourceId,
    addressees: { householdIds: [householdId], to: 'residents' },
    permission: 'manage_content',
    category: 'bookings',
    path: bookingPinLink.buildPath({}),
    getText: (language) => wallScreenTranslations[language].startCodeSent,
    letter: createStartCodeLetter(apartmentNumber, code, formatDate(lastDate, 'sv')),
    attachesLetter: true,
    attachmentIds: [],
  };
}

/**
 * The board sees a letter when it prints it. A start code therefore only lets the household choose
 * a PIN, once. An existing PIN works until then.
 */
export async function sendStartCodes(
  dependencies: Dependencies,
  actor: MemberActor,
  { apartmentId }: ParsedInput<typeof sendStartCodesEndpoint>,
): Promise<EndpointResult<typeof sendStartCodesEndpoint>> {
  const { database, clock } = dependencies;
  const { associationId } = actor;
  return database.transaction().execute(async (transaction) => {
    await acquireTransactionLock(transaction, `start-codes:${associationId}`);
    const addressees = await listAddressees(transaction, clock.now(), actor, apartmentId);
    if (apartmentId !== undefined && addressees.length === 0) {
      throw new ApiError('NOT_FOUND', { apartmentId });
    }
    const notices: Notice[] = [];
    for (const addressee of addressees) {
      notices.push(await issueStartCode(transaction, dependencies, actor, addressee));
    }
    await deleteDeliveriesOfSources(
      transaction,
      associationId,
      addressees.flatMap(({ deliverySourceId }) => deliverySourceId ?? []),
    );
    if (notices.length > 0) {
      await deliverNotices(transaction, dependencies, notices);
      const subject = addressees.map(({ apartmentNumber }) => apartmentNumber).join(', ');
      await recordAuditEvent(transaction, clock, actor, 'start_codes_sent', subject);
    }

    const householdIds = addressees.map(({ householdId }) => householdId);
    const report = await previewDelivery(
      { ...dependencies, database: transaction },
      { associationId, addressees: { householdIds, to: 'residents' } },
    );
    return {
      appCount: report.appCount,
      mailCount: report.mailPendingCount,
      letterCount: report.letterWaitingCount,
    };
  });
}
