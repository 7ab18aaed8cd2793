import { ApiError } from '@brf/contract/errors';
import type { addCertificateEndpoint } from '@brf/contract/modules/applications';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { fileDocument } from '../../../core/binder/save-documents.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { applicationsTranslations } from '../translations.ts';
import { addApplicationEvent } from './application-status.ts';
import { getApplicationForUpdate } from './read-applications.ts';

/** The document has the id of its file, so a repeated request files nothing. */
export async function addCertificate(
  { database, clock }: Dependencies,
  actor: MemberActor,
  { applicationId, fileId }: ParsedInput<typeof addCertificateEndpoint>,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const application = await getApplicationForUpdate(transaction, actor, applicationId);
    const { kind, status, apartmentId } = application;
    if (kind !== 'renovation' || status !== 'approved') {
      throw new ApiError('APPLICATION_STATUS_CONFLICT', { applicationId, status });
    }
    const { name, documentId } = await transaction
      .selectFrom('files')
      .leftJoin('documents', 'documents.id', 'files.id')
      .select(['name', 'documents.id as documentId'])
      .where('files.id', '=', fileId)
      .where('files.uploaderMembershipId', '=', actor.membershipId)
      .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { fileId }));
    if (documentId !== null) {
      return;
    }
    await fileDocument(transaction, clock, actor, {
      id: fileId,
      fileId,
      title: name.replace(/(?<=.)\.pdf$/i, '').slice(0, 100),
      folder: applicationsTranslations.sv.renovationFolder,
      binder: { apartmentId },
    });
    await addApplicationEvent(transaction, clock, actor, application, {
      eventType: 'certificate',
      eventValue: name,
    });
  });
}
