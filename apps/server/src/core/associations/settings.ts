import type { updateAssociationEndpoint } from '@brf/contract/core/associations';
import { ApiError } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { ModuleName } from '@brf/contract/protocol/module-names';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { assertVersion } from '../../infrastructure/write-conflicts.ts';
import { recordAuditEvent } from '../audit-log/record-audit-event.ts';

/** Node and PostgreSQL both compute local dates, and each has its own time zone database. */
async function isSupportedTimeZone(database: Database, timeZone: string): Promise<boolean> {
  const { rows } = await sql`select name from pg_timezone_names where name = ${timeZone}`.execute(
    database,
  );
  return rows.length > 0 && Intl.supportedValuesOf('timeZone').includes(timeZone);
}

export async function updateAssociation(
  { database, clock }: Dependencies,
  actor: MemberActor,
  input: ParsedInput<typeof updateAssociationEndpoint>,
): Promise<void> {
  if (input.timeZone !== actor.timeZone && !(await isSupportedTimeZone(database, input.timeZone))) {
    throw new ApiError('INVALID_INPUT', { timeZone: input.timeZone });
  }
  await database.transaction().execute(async (transaction) => {
    const association = await transaction
      .selectFrom('associations')
      .selectAll()
      .where('id', '=', actor.associationId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    assertVersion(association, input);
    await transaction
      .updateTable('associations')
      .set({ ...input, version: association.version + 1 })
      .where('id', '=', actor.associationId)
      .execute();
    await recordAuditEvent(transaction, clock, actor, 'association_updated', input.name);
    await publishChange(transaction, { associationId: actor.associationId, topic: 'session' });
  });
}

export async function saveModuleEnabled(
  transaction: Transaction,
  associationId: string,
  module: ModuleName,
  isEnabled: boolean,
): Promise<void> {
  const { enabledModules } = await transaction
    .selectFrom('associations')
    .select('enabledModules')
    .where('id', '=', associationId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const otherModules = enabledModules.filter((name) => name !== module);
  await transaction
    .updateTable('associations')
    .set({
      enabledModules: isEnabled ? [...otherModules, module] : otherModules,
      hasChosenModules: true,
    })
    .where('id', '=', associationId)
    .execute();
}
