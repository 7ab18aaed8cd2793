import type { Photo } from '@brf/contract/core/files';
import { expressionBuilder, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { replaceAttachedFiles } from '../../../core/files/files.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';

export function selectListingPhotos(): RawBuilder<Photo[]> {
  return jsonArrayFrom(
    expressionBuilder<DB, 'listings'>()
      .selectFrom('listingPhotos')
      .innerJoin('files', 'files.id', 'listingPhotos.fileId')
      .select(['files.id', 'width', 'height'])
      .whereRef('listingPhotos.listingId', '=', 'listings.id')
      .orderBy('listingPhotos.sortIndex'),
  );
}

/** Photos that the listing does not already have must be the actor's uploads. */
export async function setListingPhotos(
  transaction: Transaction,
  actor: MemberActor,
  listingId: string,
  photoIds: string[],
): Promise<void> {
  const previousPhotos = await transaction
    .deleteFrom('listingPhotos')
    .where('listingId', '=', listingId)
    .returning('fileId')
    .execute();
  const previousIds = previousPhotos.map(({ fileId }) => fileId);
  await replaceAttachedFiles(transaction, actor, previousIds, { photoIds });

  const { associationId } = actor;
  const rows = photoIds.map((fileId, sortIndex) => ({
    associationId,
    listingId,
    fileId,
    sortIndex,
  }));
  if (rows.length > 0) {
    await transaction.insertInto('listingPhotos').values(rows).execute();
  }
}
