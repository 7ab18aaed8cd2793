import { ApiError } from '@brf/contract/errors';
import {
  type listApartmentTransfersEndpoint,
  type NewOwner,
} from '@brf/contract/modules/applications/apartment-transfers';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import { addDays } from '@brf/contract/values/dates';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { openFile } from '../../../core/files/files.ts';
import { getApartmentRow } from '../../../core/households/apartments/apartments.ts';
import { isImpartialHandler } from '../../../core/timelines/case-handlers.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import { fetchPage } from '../../../infrastructure/database/pagination.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../../infrastructure/http/router.ts';

const DECISION_DAY_COUNT = 30;

export type ApartmentTransferRow = Omit<
  Selectable<DB['apartmentTransfers']>,
  'owners' | 'takeoverDate'
> & {
  owners: NewOwner[];
  takeoverDate: string;
  apartmentId: string;
  apartmentNumber: string;
  canDecide: boolean;
};

type TransferReader = Omit<MemberActor, 'sessionId' | 'language'>;

export function selectApartmentTransfers(
  database: Database,
  reader: TransferReader,
): SelectQueryBuilder<DB & { records: ApartmentTransferRow }, 'records', ApartmentTransferRow> {
  const { associationId } = reader;
  const transfers = database
    .selectFrom('apartmentTransfers')
    .innerJoin('households', 'households.id', 'apartmentTransfers.householdId')
    .innerJoin('apartments', 'apartments.id', 'households.apartmentId')
    .select([
      'apartmentTransfers.id',
      'apartmentTransfers.associationId',
      'apartmentTransfers.version',
      'apartmentTransfers.createdAt',
      'householdId',
      'kind',
      'status',
      'owners',
      'priceOre',
      'contractDate',
      'agreementFileId',
      'recordedOn',
    ])
    .select([
      'decidedOn',
      'decisionText',
      'buyerHouseholdId',
      'addedEntryIds',
      'endedEntryIds',
      'feeOre',
      'feeHouseholdId',
    ])
    .select([
      'apartmentId',
      'apartmentNumber',
      sql<string>`coalesce((select starts_on from households buyer where buyer.id = buyer_household_id), takeover_date)`.as(
        'takeoverDate',
      ),
      isImpartialHandler(reader, 'manage_registers', sql.ref('households.id')).as('canDecide'),
    ])
    .where('apartmentTransfers.associationId', '=', associationId)
    .where('households.associationId', '=', associationId)
    .where('apartments.associationId', '=', associationId);
  return database.selectFrom(transfers.$castTo<ApartmentTransferRow>().as('records')).selectAll();
}

export function getApartmentTransferRow(
  database: Database,
  actor: MemberActor,
  transferId: string,
): Promise<ApartmentTransferRow> {
  return selectApartmentTransfers(database, actor)
    .where('id', '=', transferId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { transferId }));
}

/** Bylaws customarily give the board one month. */
export function getDecisionDueDate({ recordedOn }: ApartmentTransferRow): string {
  return addDays(recordedOn, DECISION_DAY_COUNT);
}

export async function listApartmentTransfers(
  database: Database,
  actor: MemberActor,
  { apartmentId, cursor }: ParsedInput<typeof listApartmentTransfersEndpoint>,
): Promise<Page<ApartmentTransferRow>> {
  let query = selectApartmentTransfers(database, actor);
  if (apartmentId !== undefined) {
    await getApartmentRow(database, actor, apartmentId);
    query = query.where('apartmentId', '=', apartmentId);
  }
  return fetchPage(query, { orderBy: ['createdAt', 'id'], direction: 'desc', cursor });
}

export async function downloadTransferAgreement(
  dependencies: Dependencies,
  actor: MemberActor,
  transferId: string,
): Promise<FileResponse> {
  const { agreementFileId } = await getApartmentTransferRow(
    dependencies.database,
    actor,
    transferId,
  );
  if (agreementFileId === null) {
    throw new ApiError('NOT_FOUND', { transferId });
  }
  return openFile(dependencies, agreementFileId, 'full');
}
