import { ApiError } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { addDays } from '@brf/contract/values/dates';
import type { createSubletEndpoint, setSubletEndEndpoint } from '@brf/contract/workflows/sublets';
import { blockMemberWrites } from '../../core/accounts/member-writes.ts';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { getApartmentRow } from '../../core/households/apartments/apartments.ts';
import { lockApartments } from '../../core/households/apartments/save-apartments.ts';
import { notifyHousehold } from '../../core/households/notify-household.ts';
import { isOccupyingOn } from '../../core/households/occupancy.ts';
import {
  insertSublet,
  markSubletEnded,
  saveSubletEnd,
  selectOpenSublets,
  type SubletRow,
} from '../../core/households/sublets.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatDate } from '../../infrastructure/calendar.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { assertSameContent } from '../../infrastructure/write-conflicts.ts';
import { syncSubletFees } from '../../modules/applications/requests/sublet-fees.ts';
import { endHousehold } from '../move-out/complete-move-out.ts';
import { subletsTranslations } from './translations.ts';

/** Returns the id of the owner's household that has the apartment for the whole period. */
async function getSublessorId(
  transaction: Transaction,
  { apartmentId, startsOn, endsOn }: Pick<SubletRow, 'apartmentId' | 'startsOn' | 'endsOn'>,
): Promise<string> {
  const { id } = await transaction
    .selectFrom('households')
    .select('id')
    .where('apartmentId', '=', apartmentId)
    .where(isOccupyingOn(startsOn))
    .where(isOccupyingOn(addDays(endsOn, -1)))
    .executeTakeFirstOrThrow(() => new ApiError('SUBLET_PERIOD_INVALID', { startsOn, endsOn }));
  return id;
}

async function announceSubletPeriod(
  transaction: Transaction,
  dependencies: Dependencies,
  { id, associationId, sublessorId, startsOn, endsOn }: Omit<SubletRow, 'memberCount'>,
): Promise<void> {
  for (const householdId of [sublessorId, id]) {
    await notifyHousehold(
      transaction,
      dependencies,
      { associationId, householdId },
      {
        getText: (language) =>
          endsOn <= startsOn
            ? subletsTranslations[language].cancelled
            : subletsTranslations[language].formatPeriod(
                formatDate(startsOn, language),
                formatDate(addDays(endsOn, -1), language),
              ),
      },
    );
    await publishChange(transaction, { householdId, topic: 'members' });
  }
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'members' });
}

/** The caller has locked the apartments. */
export async function recordSublet(
  transaction: Transaction,
  dependencies: Dependencies,
  actor: MemberActor,
  input: ParsedInput<typeof createSubletEndpoint>,
): Promise<void> {
  const { associationId, today } = actor;
  const { id, apartmentId, startsOn, endsOn } = input;
  const { apartmentNumber } = await getApartmentRow(transaction, actor, apartmentId);
  const storedSublet = await selectOpenSublets(transaction, associationId)
    .where('households.id', '=', id)
    .executeTakeFirst();
  if (storedSublet !== undefined) {
    assertSameContent(storedSublet, input);
    return;
  }
  if (endsOn <= startsOn || endsOn <= today) {
    throw new ApiError('SUBLET_PERIOD_INVALID', { startsOn, endsOn });
  }

  const sublet = { ...input, associationId, sublessorId: await getSublessorId(transaction, input) };
  await insertSublet(transaction, sublet);
  await recordAuditEvent(
    transaction,
    dependencies.clock,
    actor,
    'sublet_recorded',
    apartmentNumber,
  );
  await announceSubletPeriod(transaction, dependencies, sublet);
}

export async function createSublet(
  dependencies: Dependencies,
  actor: MemberActor,
  input: ParsedInput<typeof createSubletEndpoint>,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    await blockMemberWrites(transaction, actor.associationId);
    await lockApartments(transaction, actor.associationId);
    await recordSublet(transaction, dependencies, actor, input);
  });
}

/** The caller has locked the apartments, and has blocked member writes if the sublet can end at once. */
export async function changeSubletEnd(
  transaction: Transaction,
  dependencies: Dependencies,
  actor: MemberActor,
  { subletId, endsOn }: ParsedInput<typeof setSubletEndEndpoint>,
): Promise<void> {
  const { associationId, today } = actor;
  const storedSublet = await selectOpenSublets(transaction, associationId)
    .where('households.id', '=', subletId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { subletId }));
  if (storedSublet.endsOn === endsOn) {
    return;
  }

  const sublet = { ...storedSublet, endsOn };
  await announceSubletPeriod(transaction, dependencies, sublet);
  if (endsOn <= today || endsOn <= sublet.startsOn) {
    await endHousehold(
      transaction,
      dependencies,
      await markSubletEnded(transaction, sublet, today),
    );
  } else {
    await getSublessorId(transaction, sublet);
    await saveSubletEnd(transaction, sublet, endsOn);
    await syncSubletFees(transaction, actor);
  }
  const { apartmentNumber } = await getApartmentRow(transaction, actor, sublet.apartmentId);
  await recordAuditEvent(
    transaction,
    dependencies.clock,
    actor,
    'sublet_end_changed',
    apartmentNumber,
  );
}

export async function setSubletEnd(
  dependencies: Dependencies,
  actor: MemberActor,
  input: ParsedInput<typeof setSubletEndEndpoint>,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    await blockMemberWrites(transaction, actor.associationId);
    await lockApartments(transaction, actor.associationId);
    await changeSubletEnd(transaction, dependencies, actor, input);
  });
}
