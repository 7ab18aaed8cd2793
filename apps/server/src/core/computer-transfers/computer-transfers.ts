import { randomUUID } from 'node:crypto';
import {
  COMPUTER_CODE_LIFETIME_MINUTES,
  type createComputerTransferEndpoint,
  type FileRequest,
} from '@brf/contract/core/computer-transfers';
import { ApiError } from '@brf/contract/errors';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import { UPLOAD_CONTENT_TYPE } from '@brf/contract/uploads';
import type { Selectable } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { recordAttempt } from '../../infrastructure/attempt-limits.ts';
import { addMilliseconds, MINUTE_MS } from '../../infrastructure/clock.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import {
  assertEndpointAccess,
  isMemberActor,
  type Actor,
} from '../../infrastructure/http/actor.ts';
import { parseInput } from '../../infrastructure/http/parse-input.ts';
import { type FileResponse, type Router } from '../../infrastructure/http/router.ts';
import { generateCode, hashCode } from '../../infrastructure/secrets.ts';
import { getFileEndpoint, parseInputJson } from './file-routes.ts';

export const COMPUTER_PAGE_PATH = '/pc';

const CODES_PER_USER = { name: 'computer-codes-per-user', maxCountPerHour: 60 };

export type ComputerTransferRow = Selectable<DB['computerTransfers']>;

export function getExpiryTime(now: Date): Date {
  return addMilliseconds(now, COMPUTER_CODE_LIFETIME_MINUTES * MINUTE_MS);
}

function getMembershipId(actor: Actor): string | null {
  return isMemberActor(actor) ? actor.membershipId : null;
}

/** Throws unless the session still has the membership, the access and the module that created `transfer`. */
export function assertTransferAllowed(
  router: Router,
  actor: Actor,
  transfer: ComputerTransferRow,
): void {
  if (getMembershipId(actor) !== transfer.membershipId) {
    throw new ApiError('NOT_FOUND', { transferId: transfer.id });
  }
  assertEndpointAccess(actor, getFileEndpoint(router, transfer));
}

export async function createComputerTransfer(
  dependencies: Dependencies,
  router: Router,
  actor: Actor,
  request: FileRequest,
): Promise<EndpointResult<typeof createComputerTransferEndpoint>> {
  const { database, clock, secretKey, publicUrl } = dependencies;
  const endpoint = getFileEndpoint(router, request);
  assertEndpointAccess(actor, endpoint);
  const direction = endpoint.output === 'file' ? 'download' : 'upload';
  if (direction === 'download') {
    parseInput(endpoint.input, parseInputJson(request.inputJson));
  }
  await recordAttempt(dependencies, CODES_PER_USER, actor.userId);

  const code = generateCode();
  const transfer: ComputerTransferRow = {
    ...request,
    id: randomUUID(),
    sessionId: actor.sessionId,
    membershipId: getMembershipId(actor),
    codeHash: hashCode(secretKey, code),
    direction,
    isCodeUsed: false,
    fileName: null,
    fileKey: null,
    expiresAt: getExpiryTime(clock.now()),
  };
  await database
    .insertInto('computerTransfers')
    .values(transfer)
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(transfer))
    .execute();
  return { id: transfer.id, url: publicUrl + COMPUTER_PAGE_PATH, code };
}

export function getComputerTransfer(
  { database, clock }: Dependencies,
  actor: Actor,
  transferId: string,
): Promise<ComputerTransferRow> {
  return database
    .selectFrom('computerTransfers')
    .selectAll()
    .where('id', '=', transferId)
    .where('sessionId', '=', actor.sessionId)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { transferId }));
}

export async function downloadComputerUpload(
  dependencies: Dependencies,
  router: Router,
  actor: Actor,
  transferId: string,
): Promise<FileResponse> {
  const transfer = await getComputerTransfer(dependencies, actor, transferId);
  assertTransferAllowed(router, actor, transfer);
  if (transfer.fileKey === null || transfer.fileName === null) {
    throw new ApiError('NOT_FOUND', { transferId });
  }
  return {
    name: transfer.fileName,
    contentType: UPLOAD_CONTENT_TYPE,
    content: await dependencies.fileStorage.openFile(transfer.fileKey),
  };
}

export async function deleteComputerTransfer(
  { database, fileStorage }: Dependencies,
  actor: Actor,
  transferId: string,
): Promise<void> {
  const { fileKey } = await database
    .deleteFrom('computerTransfers')
    .where('id', '=', transferId)
    .where('sessionId', '=', actor.sessionId)
    .returning('fileKey')
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { transferId }));
  if (fileKey !== null) {
    await fileStorage.deleteFile(fileKey);
  }
}
