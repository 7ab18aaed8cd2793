import { randomUUID } from 'node:crypto';
import { MAX_LETTER_BATCH_SIZE } from '@brf/contract/core/delivery';
import { ApiError } from '@brf/contract/errors';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../infrastructure/http/router.ts';
import type { Block, Letter } from '../../infrastructure/pdf/printed-document.ts';
import { renderPdf } from '../../infrastructure/pdf/render-pdf.ts';
import { recordAuditEvent } from '../audit-log/record-audit-event.ts';
import { addressLetter } from '../households/address-letter.ts';
import { describeOmittedAttachments, listAttachments } from './attachments.ts';
import { selectStoredContent } from './notice.ts';
import {
  assertFilterExists,
  LETTER_ORDER,
  selectWaitingLetters,
  type LetterFilter,
} from './print-queue.ts';
import { publishDeliveryChange } from './publish-delivery-change.ts';
import { deliveryTranslations } from './translations.ts';

const letterOrder = sql.join(LETTER_ORDER.map((column) => sql.ref(column)));

export async function createLetterBatch(
  { database, clock }: Dependencies,
  actor: MemberActor,
  filter: LetterFilter,
): Promise<{ batchId: string }> {
  return database.transaction().execute(async (transaction) => {
    await assertFilterExists(transaction, actor, filter);
    const unprintedIds = selectWaitingLetters(transaction, actor, filter)
      .select('id')
      .where('isPrinted', '=', false)
      .orderBy(letterOrder)
      .limit(MAX_LETTER_BATCH_SIZE);

    const batchId = randomUUID();
    const { numUpdatedRows } = await transaction
      .updateTable('deliveries')
      .set({ batchId, printedAt: clock.now() })
      .where('id', 'in', unprintedIds)
      // A concurrent request may have put the letter in its own batch.
      .where('batchId', 'is', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) {
      throw new ApiError('NO_WAITING_LETTERS');
    }
    await publishDeliveryChange(transaction, actor.associationId);
    return { batchId };
  });
}

/** Addresses each letter from the registers as they are now, so a corrected address applies. */
export async function renderWaitingLetters(
  { database }: Dependencies,
  actor: MemberActor,
  filter: LetterFilter,
): Promise<FileResponse> {
  await assertFilterExists(database, actor, filter);
  const rows = await selectWaitingLetters(database, actor, filter)
    .innerJoin('deliveries', 'deliveries.id', 'letters.id')
    .innerJoin('associations', 'associations.id', 'deliveries.associationId')
    .select(['apartmentNumber', 'streetAddress', 'nationalApartmentNumber'])
    .select((builder) => [
      'associations.name as associationName',
      selectStoredContent().as('content'),
      jsonObjectFrom(
        builder
          .selectFrom('persons')
          .select(['persons.name', 'postalAddress', 'isProtected'])
          .whereRef('persons.id', '=', 'deliveries.personId'),
      ).as('person'),
    ])
    .orderBy(letterOrder)
    .execute();
  if (rows.length === 0) {
    throw new ApiError('NO_WAITING_LETTERS');
  }

  const fileIds = new Set(rows.flatMap(({ content }) => content.attachmentIds));
  const files = await listAttachments(database, [...fileIds]);
  const letters = rows.map(
    ({ content: { letter, attachmentIds }, person, ...apartment }): Letter => {
      const notes = describeOmittedAttachments(
        files.filter(({ id }) => attachmentIds.includes(id)),
      );
      return {
        ...addressLetter(apartment, person),
        ...letter,
        blocks: [...letter.blocks, ...notes.map((text): Block => ({ type: 'paragraph', text }))],
      };
    },
  );
  return renderPdf(deliveryTranslations[actor.language].letters, letters);
}

export async function markLettersDelivered(
  { database, clock }: Dependencies,
  actor: MemberActor,
  filter: LetterFilter & { batchId: string },
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await assertFilterExists(transaction, actor, filter);
    const { numUpdatedRows } = await transaction
      .updateTable('deliveries')
      .set({ status: 'delivered', deliveredAt: clock.now(), content: null })
      .where('id', 'in', selectWaitingLetters(transaction, actor, filter).select('id'))
      // A concurrent request may have delivered or revised the letter.
      .where((builder) => builder.and({ batchId: filter.batchId, status: 'pending' }))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0n) {
      await recordAuditEvent(
        transaction,
        clock,
        actor,
        'letters_delivered',
        String(numUpdatedRows),
      );
      await publishDeliveryChange(transaction, actor.associationId);
    }
  });
}
