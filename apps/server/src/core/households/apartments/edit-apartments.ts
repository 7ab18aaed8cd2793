import type {
  createApartmentEndpoint,
  updateApartmentDetailsEndpoint,
  updateApartmentEndpoint,
} from '@brf/contract/core/households';
import { ApiError } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { DatabaseError } from 'pg';
import type { Dependencies } from '../../../dependencies.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';
import { assertSameContent, assertVersion } from '../../../infrastructure/write-conflicts.ts';
import { recordAuditEvent } from '../../audit-log/record-audit-event.ts';
import { selectEntries } from '../../registers/read-entries.ts';
import { deleteEntries } from '../../registers/save-entries.ts';
import { getApartmentRow, type ApartmentRow } from './apartments.ts';
import { requiresMoveOut, selectStoredApartments } from './move-in-date.ts';
import { insertApartments, lockApartments, updateApartments } from './save-apartments.ts';

export async function createApartment(
  { database, clock }: Dependencies,
  actor: MemberActor,
  input: ParsedInput<typeof createApartmentEndpoint>,
): Promise<ApartmentRow> {
  return database.transaction().execute(async (transaction) => {
    await lockApartments(transaction, actor.associationId);
    const existingApartment = await transaction
      .selectFrom('apartments')
      .select('id')
      .where('id', '=', input.id)
      .executeTakeFirst();
    if (existingApartment === undefined) {
      await insertApartments(transaction, actor.associationId, [input]);
      await recordAuditEvent(transaction, clock, actor, 'apartment_created', input.apartmentNumber);
    }
    const apartment = await getApartmentRow(transaction, actor, input.id);
    assertSameContent(apartment, input);
    return apartment;
  });
}

export async function updateApartment(
  { database, clock }: Dependencies,
  actor: MemberActor,
  { apartmentId, ...fields }: ParsedInput<typeof updateApartmentEndpoint>,
): Promise<ApartmentRow> {
  return database.transaction().execute(async (transaction) => {
    await lockApartments(transaction, actor.associationId);
    const apartment = await selectStoredApartments(transaction, actor.associationId)
      .where('apartments.id', '=', apartmentId)
      .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { apartmentId }));
    assertVersion(apartment, fields);
    if (requiresMoveOut(apartment, fields.moveInDate, actor.today)) {
      throw new ApiError('MOVE_IN_DATE_FIXED', { apartmentId });
    }
    await updateApartments(transaction, actor.associationId, [{ ...apartment, ...fields }]);
    await recordAuditEvent(transaction, clock, actor, 'apartment_updated', fields.apartmentNumber);
    return getApartmentRow(transaction, actor, apartmentId);
  });
}

export async function updateApartmentDetails(
  { database, clock }: Dependencies,
  actor: MemberActor,
  { apartmentId, ...details }: ParsedInput<typeof updateApartmentDetailsEndpoint>,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockApartments(transaction, actor.associationId);
    const apartment = await getApartmentRow(transaction, actor, apartmentId);
    assertVersion(apartment, details);
    await updateApartments(transaction, actor.associationId, [{ ...apartment, ...details }]);
    await recordAuditEvent(
      transaction,
      clock,
      actor,
      'apartment_updated',
      apartment.apartmentNumber,
    );
  });
}

const FOREIGN_KEY_VIOLATION = '23503';

function throwInUseError(cause: unknown): never {
  throw cause instanceof DatabaseError && cause.code === FOREIGN_KEY_VIOLATION
    ? new ApiError('APARTMENT_IN_USE', {}, { cause })
    : cause;
}

/** Also deletes its invites and register entries. The foreign key of any other record prevents it. */
export async function deleteApartment(
  { database, clock }: Dependencies,
  actor: MemberActor,
  apartmentId: string,
): Promise<void> {
  const { associationId } = actor;
  await database.transaction().execute(async (transaction) => {
    await lockApartments(transaction, associationId);
    const { householdId, apartmentNumber } = await getApartmentRow(transaction, actor, apartmentId);
    const entries = await selectEntries(transaction, associationId)
      .where('householdId', '=', householdId)
      .execute();

    await transaction.deleteFrom('invites').where('householdId', '=', householdId).execute();
    await deleteEntries(
      transaction,
      entries.map(({ id }) => id),
    );
    await transaction
      .deleteFrom('households')
      .where('id', '=', householdId)
      .execute()
      .catch(throwInUseError);
    await transaction
      .deleteFrom('apartments')
      .where('id', '=', apartmentId)
      .execute()
      .catch(throwInUseError);
    await recordAuditEvent(transaction, clock, actor, 'apartment_deleted', apartmentNumber);
    await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'apartments' });
  });
}
