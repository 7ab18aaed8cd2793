import { buffer } from 'node:stream/consumers';
import type { DocumentFile } from '@brf/contract/core/files';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { matchAnyId } from '../../infrastructure/database/match-any-id.ts';
import type { MailAttachment } from '../../integrations/mail/mailer.ts';
import { getStorageKey } from '../files/files.ts';
import { deliveryTranslations } from './translations.ts';

/** Base64 adds a third, and many mail servers refuse a message above 10 MB. */
export const MAX_MAIL_ATTACHMENT_BYTES = 7_000_000;

export async function listAttachments(
  database: Database,
  fileIds: string[],
): Promise<DocumentFile[]> {
  return database
    .selectFrom('files')
    .select(['id', 'name', 'contentType', 'sizeBytes'])
    .where('id', '=', matchAnyId(fileIds))
    .where('status', '=', 'attached')
    .orderBy('createdAt')
    .execute();
}

/** Returns the paragraph that says how to get `files`, or no paragraph if there are none. */
export function describeOmittedAttachments(files: DocumentFile[]): string[] {
  const names = files.map(({ name }) => name).join(', ');
  return files.length === 0 ? [] : [deliveryTranslations.sv.formatOmittedAttachments(names)];
}

/** Reads the files, or omits them all if they exceed `MAX_MAIL_ATTACHMENT_BYTES` together. */
export async function readMailAttachments(
  { database, fileStorage }: Dependencies,
  fileIds: string[],
): Promise<{ attachments: MailAttachment[]; omittedFiles: DocumentFile[] }> {
  const files = await listAttachments(database, fileIds);
  const totalBytes = files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  if (totalBytes > MAX_MAIL_ATTACHMENT_BYTES) {
    return { attachments: [], omittedFiles: files };
  }
  const attachments: MailAttachment[] = [];
  for (const { id, name, contentType } of files) {
    const content = await buffer(await fileStorage.openFile(getStorageKey(id, 'full')));
    attachments.push({ filename: name, contentType, content });
  }
  return { attachments, omittedFiles: [] };
}
