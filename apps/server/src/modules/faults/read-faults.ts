import { ApiError } from '@brf/contract/errors';
import type {
  downloadFaultPhotoEndpoint,
  Fault,
  listApartmentFaultsEndpoint,
} from '@brf/contract/modules/faults';
import { hasAccess } from '@brf/contract/protocol/access';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import type { Known } from '@brf/contract/protocol/unknown-values';
import {
  expressionBuilder,
  sql,
  type AliasedExpression,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { openFile } from '../../core/files/files.ts';
import { getApartmentRow } from '../../core/households/apartments/apartments.ts';
import { selectHasApp } from '../../core/households/current-households.ts';
import { isImpartialHandler } from '../../core/timelines/case-handlers.ts';
import { selectParticipantName } from '../../core/timelines/participant-name.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../infrastructure/http/router.ts';

type ReaderFields = 'isStaffView' | 'targetFault' | 'duplicateIds';

/** A fault, without the fields that depend on its reader. */
export type FaultRecord = Omit<
  Known<Fault>,
  ReaderFields | 'contractor' | 'createdAt' | 'updatedAt'
> & {
  associationId: string;
  timelineId: string;
  reporterMembershipId: string;
  mergedIntoId: string | null;
  contractor: (NonNullable<Fault['contractor']> & { id: string }) | null;
  createdAt: Date;
  updatedAt: Date;
};

export type FaultRow = FaultRecord & Pick<Fault, ReaderFields>;

type FaultReader = Pick<
  MemberActor,
  'associationId' | 'userId' | 'membershipId' | 'householdId' | 'role'
>;

/** Matches the household's apartment faults and the member's own common-area reports. */
export function isOwnFault(
  { householdId, membershipId }: FaultReader,
  table: 'faults' | 'target' = 'faults',
): Expression<SqlBool> {
  const builder = expressionBuilder<DB & { target: DB['faults'] }, 'faults' | 'target'>();
  return builder.or([
    builder(`${table}.householdId`, '=', householdId),
    builder(`${table}.householdId`, 'is', null)
      .and(`${table}.reporterMembershipId`, '=', membershipId)
      .and(`${table}.isStaffReport`, '=', false),
  ]);
}

/** The fields of `FaultRecord` that are not columns of `faults`. */
type DerivedField = Exclude<keyof FaultRecord, keyof DB['faults']>;
type DerivedColumn = {
  [Field in DerivedField]: AliasedExpression<FaultRecord[Field], Field>;
}[DerivedField];

export function listDerivedColumns(): DerivedColumn[] {
  const builder = expressionBuilder<DB, 'faults'>();
  const home = builder
    .selectFrom('households')
    .innerJoin('apartments', 'apartments.id', 'households.apartmentId')
    .whereRef('households.id', '=', 'faults.householdId');
  const photos = builder
    .selectFrom('faultPhotos')
    .innerJoin('files', 'files.id', 'faultPhotos.fileId')
    .select(['files.id', 'width', 'height'])
    .whereRef('faultPhotos.faultId', '=', 'faults.id')
    .orderBy('faultPhotos.sortIndex');
  const contractor = builder
    .selectFrom('faultContractors')
    .select(['faultContractors.id', 'name', 'email', 'visitDate'])
    .whereRef('faultContractors.faultId', '=', 'faults.id')
    .where('endedAt', 'is', null);
  return [
    home.select('apartmentNumber').$asScalar().as('apartmentNumber'),
    home.select('streetAddress').$asScalar().as('streetAddress'),
    home.select('floor').$asScalar().as('floor'),
    home.select(selectHasApp().as('hasApp')).$asScalar().as('hasApp'),
    selectParticipantName('faults.reporterMembershipId').as('reporterName'),
    selectParticipantName('faults.assigneeMembershipId').as('assigneeName'),
    sql<boolean>`faults.merged_into_id is not null`.as('isMerged'),
    jsonArrayFrom(photos).as('photos'),
    jsonObjectFrom(contractor).as('contractor'),
  ];
}

/** It has no access filter. */
export function selectFaultRecords(
  database: Database,
): SelectQueryBuilder<DB, 'faults', FaultRecord> {
  return database.selectFrom('faults').selectAll().select(listDerivedColumns());
}

export function isStaffView(reader: FaultReader): RawBuilder<boolean> {
  const isImpartial = isImpartialHandler(reader, 'handle_faults', sql.ref('faults.householdId'));
  return hasAccess('handle_faults', reader)
    ? sql`(faults.household_id is null or ${isImpartial})`
    : sql`false`;
}

/** The faults that `reader` may read in full. */
export function selectFaults(
  database: Database,
  reader: FaultReader,
): SelectQueryBuilder<DB, 'faults', FaultRow> {
  const isStaff = hasAccess('handle_faults', reader);
  const isReadable = isStaff ? sql`true` : sql`coalesce(${isOwnFault(reader, 'target')}, false)`;
  const targetFault = sql<Fault['targetFault']>`(
    select json_build_object('id', target.id, 'is_readable', ${isReadable})
    from faults target
    where target.id = faults.merged_into_id and (target.household_id is null or ${isReadable})
  )`;
  return selectFaultRecords(database)
    .select([
      isStaffView(reader).as('isStaffView'),
      targetFault.as('targetFault'),
      sql<string[]>`to_json(array(
        select id from faults duplicates
        where duplicates.merged_into_id = faults.id and ${sql.lit(isStaff)}
        order by created_at
      ))`.as('duplicateIds'),
    ])
    .where('associationId', '=', reader.associationId)
    .$if(!isStaff, (query) => query.where(isOwnFault(reader)));
}

export function getFault(
  database: Database,
  actor: MemberActor,
  faultId: string,
): Promise<FaultRow> {
  return selectFaults(database, actor)
    .where('id', '=', faultId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { faultId }));
}

/** Locks in id order. Read the faults afterwards, so that their subqueries see a concurrent change. */
export async function lockFaults(
  transaction: Transaction,
  associationId: string,
  faultIds: string[],
): Promise<void> {
  await transaction
    .selectFrom('faults')
    .select('id')
    .where('id', 'in', faultIds)
    .where('associationId', '=', associationId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function getFaultForUpdate(
  transaction: Transaction,
  actor: MemberActor,
  faultId: string,
): Promise<FaultRow> {
  await lockFaults(transaction, actor.associationId, [faultId]);
  return getFault(transaction, actor, faultId);
}

export async function listOwnFaults(
  { database }: Dependencies,
  actor: MemberActor,
  cursor: string | undefined,
): Promise<Page<FaultRow>> {
  return fetchPage(selectFaults(database, actor).where(isOwnFault(actor)), {
    orderBy: ['createdAt', 'id'],
    direction: 'desc',
    cursor,
  });
}

export async function listApartmentFaults(
  { database }: Dependencies,
  actor: MemberActor,
  { apartmentId, cursor }: ParsedInput<typeof listApartmentFaultsEndpoint>,
): Promise<Page<FaultRow>> {
  await getApartmentRow(database, actor, apartmentId);
  const householdIds = database
    .selectFrom('households')
    .select('id')
    .where('apartmentId', '=', apartmentId);
  return fetchPage(selectFaults(database, actor).where('householdId', 'in', householdIds), {
    orderBy: ['createdAt', 'id'],
    direction: 'desc',
    cursor,
  });
}

export async function downloadFaultPhoto(
  dependencies: Dependencies,
  actor: MemberActor,
  { faultId, fileId, variant }: ParsedInput<typeof downloadFaultPhotoEndpoint>,
): Promise<FileResponse> {
  const { photos } = await getFault(dependencies.database, actor, faultId);
  if (!photos.some(({ id }) => id === fileId)) {
    throw new ApiError('NOT_FOUND', { faultId, fileId });
  }
  return openFile(dependencies, fileId, variant);
}
