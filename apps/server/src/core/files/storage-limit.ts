import { uploadDocumentFileEndpoint } from '@brf/contract/core/files';
import { ApiError } from '@brf/contract/errors';
import type { Role } from '@brf/contract/protocol/access';
import type { Database } from '../../infrastructure/database/database.ts';
import type { Uploader } from './uploader.ts';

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
const MAX_PAGE_VISITOR_GIGABYTES = 10;

/** An upload in progress counts at the maximum file size, so concurrent uploads cannot exceed the limit. */
export async function assertStorageLimit(database: Database, uploader: Uploader): Promise<void> {
  const { storedBytes, uploadingCount } = await database
    .selectFrom('files')
    .select(({ fn }) => [
      fn.sum<number | null>('sizeBytes').as('storedBytes'),
      fn.countAll<number>().filterWhere('status', '=', 'uploading').as('uploadingCount'),
    ])
    .where((builder) =>
      uploader.membershipId === null
        ? builder('uploaderMembershipId', 'is', null).and(
            'associationId',
            '=',
            uploader.associationId,
          )
        : builder(
            'uploaderMembershipId',
            'in',
            builder
              .selectFrom('memberships')
              .select('memberships.id')
              .where('userId', '=', uploader.userId),
          ),
    )
    .where('status', '<>', 'deleted')
    .executeTakeFirstOrThrow();
  const reservedBytes = uploadingCount * uploadDocumentFileEndpoint.maxUploadBytes;
  const maxGigabytes =
    uploader.membershipId === null
      ? MAX_PAGE_VISITOR_GIGABYTES
      : MAX_GIGABYTES_BY_ROLE[uploader.role];
  if ((storedBytes ?? 0) + reservedBytes > maxGigabytes * GIGABYTE) {
    throw new ApiError('STORAGE_LIMIT_REACHED', { maxGigabytes });
  }
}
