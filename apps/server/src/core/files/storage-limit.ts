import { uploadDocumentFileEndpoint } from '@brf/contract/core/files';
import { ApiError } from '@brf/contract/errors';
import type { Role } from '@brf/contract/protocol/access';
import type { Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';

const GIGABYTE = 1024 ** 3;
const MAX_GIGABYTES_BY_ROLE: Record<Role, number> = {
  former_resident: 0,
  resident: 2,
  subtenant: 2,
  auditor: 2,
  board_member: 20,
  treasurer: 20,
  caretaker: 10,
  admin: 20,
};

/** An upload in progress counts at the maximum file size, so concurrent uploads cannot exceed the limit. */
export async function assertStorageLimit(database: Database, actor: MemberActor): Promise<void> {
  const { storedBytes, uploadingCount } = await database
    .selectFrom('files')
    .innerJoin('memberships', 'memberships.id', 'files.uploaderMembershipId')
    .select(({ fn }) => [
      fn.sum<number | null>('files.sizeBytes').as('storedBytes'),
      fn.countAll<number>().filterWhere('files.status', '=', 'uploading').as('uploadingCount'),
    ])
    .where('memberships.userId', '=', actor.userId)
    .where('files.status', '<>', 'deleted')
    .executeTakeFirstOrThrow();
  const reservedBytes = uploadingCount * uploadDocumentFileEndpoint.maxUploadBytes;
  const maxGigabytes = MAX_GIGABYTES_BY_ROLE[actor.role];
  if ((storedBytes ?? 0) + reservedBytes > maxGigabytes * GIGABYTE) {
    throw new ApiError('STORAGE_LIMIT_REACHED', { maxGigabytes });
  }
}
