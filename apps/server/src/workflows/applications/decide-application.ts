import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { ApiError } from '@brf/contract/errors';
import {
  hasRequiredReason,
  type decideApplicationEndpoint,
} from '@brf/contract/modules/applications';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { addDays } from '@brf/contract/values/dates';
import { blockMemberWrites } from '../../core/accounts/member-writes.ts';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { fileDocument, withdrawDocument } from '../../core/binder/save-documents.ts';
import { deleteDeliveries, deliverNotices } from '../../core/delivery/deliver-notices.ts';
import { uploadDocumentFile } from '../../core/files/upload-files.ts';
import { lockApartments } from '../../core/households/apartments/save-apartments.ts';
import { selectOpenSublets } from '../../core/households/sublets.ts';
import { deleteNotifications } from '../../core/notifications/notification-sources.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { renderDecision } from '../../modules/applications/decision-pdf.ts';
import {
  assertNextStatus,
  saveApplicationStatus,
} from '../../modules/applications/requests/application-status.ts';
import { createDecisionLetter } from '../../modules/applications/requests/decision-letter.ts';
import { createApplicantNotice } from '../../modules/applications/requests/notifications.ts';
import {
  assertBoardView,
  getApplication,
  getApplicationForUpdate,
  OPEN_STATUSES,
  type ApplicationRow,
} from '../../modules/applications/requests/read-applications.ts';
import { syncSubletFees } from '../../modules/applications/requests/sublet-fees.ts';
import { getFeeSettings } from '../../modules/applications/settings.ts';
import { applicationsTranslations } from '../../modules/applications/translations.ts';
import { changeSubletEnd, recordSublet } from '../sublets/record-sublets.ts';

type DecisionInput = ParsedInput<typeof decideApplicationEndpoint>;

/** Returns the id of a new sublet, or of the same subtenant's sublet that the period continues. */
async function grantSublet(
  transaction: Transaction,
  dependencies: Dependencies,
  actor: MemberActor,
  { householdId, apartmentId, partyName, firstDay, lastDay, isWholeApartment }: ApplicationRow,
): Promise<string> {
  const endsOn = addDays(lastDay, 1);
  const sublets = await selectOpenSublets(transaction, actor.associationId)
    .where('sublessorId', '=', householdId)
    .where('endsOn', '=', firstDay)
    .execute();
  const continuedSublet = sublets.find(
    (sublet) =>
      sublet.subtenantName.toLowerCase() === partyName.toLowerCase() &&
      sublet.isWholeApartment === isWholeApartment,
  );
  if (continuedSublet !== undefined) {
    await changeSubletEnd(transaction, dependencies, actor, {
      subletId: continuedSublet.id,
      endsOn,
    });
    return continuedSublet.id;
  }
  const id = randomUUID();
  await recordSublet(transaction, dependencies, actor, {
    id,
    apartmentId,
    subtenantName: partyName,
    startsOn: firstDay,
    endsOn,
    isWholeApartment,
  });
  return id;
}

/** Returns the id of the uploaded PDF. Rendering is slow, so call it outside a transaction. */
async function uploadDecision(
  dependencies: Dependencies,
  actor: MemberActor,
  application: ApplicationRow,
): Promise<string> {
  const { database } = dependencies;
  const letter = await createDecisionLetter(database, application, 'sv');
  const { name, content } = await renderDecision(database, { ...actor, language: 'sv' }, letter);
  const file = await uploadDocumentFile(
    dependencies,
    actor,
    { kind: 'document', name },
    Readable.from(content),
  );
  return file.id;
}

export async function decideApplication(
  dependencies: Dependencies,
  actor: MemberActor,
  { applicationId, ...input }: DecisionInput,
): Promise<void> {
  const { database, clock } = dependencies;
  const { status, decisionText, lastDay } = input;
  const unlockedApplication = await getApplication(database, actor, applicationId);
  assertBoardView(unlockedApplication);
  if (!hasRequiredReason(input)) {
    throw new ApiError('INVALID_INPUT', { decisionText });
  }
  const isRepeated = (application: ApplicationRow): boolean =>
    application.status === status &&
    application.decisionText === decisionText &&
    application.lastDay === lastDay;
  const isApproved = status === 'approved';
  if (lastDay < unlockedApplication.firstDay || lastDay > unlockedApplication.lastDay) {
    throw new ApiError('APPLICATION_PERIOD_INVALID', { lastDay });
  }
  const decision = { ...input, decidedOn: actor.today };
  const fileId =
    isApproved && unlockedApplication.kind === 'renovation'
      ? await uploadDecision(dependencies, actor, { ...unlockedApplication, ...decision })
      : null;

  await database.transaction().execute(async (transaction) => {
    await lockApartments(transaction, actor.associationId);
    const application = await getApplicationForUpdate(transaction, actor, applicationId);
    if (isRepeated(application)) {
      return;
    }
    assertNextStatus(application, status);
    const { kind, apartmentId, apartmentNumber } = application;

    if (fileId !== null) {
      await fileDocument(transaction, clock, actor, {
        id: fileId,
        fileId,
        title: `${applicationsTranslations.sv.decision} ${actor.today}`,
        folder: applicationsTranslations.sv.renovationFolder,
        binder: { apartmentId },
      });
    }
    const sublet =
      isApproved && kind === 'sublet'
        ? {
            subletId: await grantSublet(transaction, dependencies, actor, {
              ...application,
              lastDay,
            }),
            subletFeePercent: (await getFeeSettings(transaction, actor)).subletFeePercent,
          }
        : {};
    await saveApplicationStatus(transaction, clock, actor, application, {
      ...decision,
      ...sublet,
      decisionDocumentId: fileId,
    });
    await syncSubletFees(transaction, actor);

    const decidedApplication = await getApplication(transaction, actor, applicationId);
    await deliverNotices(transaction, dependencies, [
      {
        ...createApplicantNotice(application, 'decidedTitle', (language) => {
          const texts = applicationsTranslations[language];
          return `${texts.kinds[kind]}: ${texts[status]}`;
        }),
        letter: await createDecisionLetter(transaction, decidedApplication, 'sv'),
        attachesLetter: true,
      },
    ]);
    await recordAuditEvent(transaction, clock, actor, 'application_decided', apartmentNumber);
  });
}

export async function reopenApplication(
  dependencies: Dependencies,
  actor: MemberActor,
  applicationId: string,
): Promise<void> {
  const { database, clock } = dependencies;
  const { associationId } = actor;
  await database.transaction().execute(async (transaction) => {
    await blockMemberWrites(transaction, associationId);
    await lockApartments(transaction, associationId);
    const application = await getApplicationForUpdate(transaction, actor, applicationId);
    const { status, sublet, firstDay, lastDay, decisionDocumentId } = application;
    assertBoardView(application);
    if (OPEN_STATUSES.includes(status)) {
      return;
    }
    // A later extension depends on this approval, and must be revoked first.
    const isExtended = sublet !== null && sublet.isOpen && sublet.endsOn > addDays(lastDay, 1);
    if (application.hasHouseholdEnded || isExtended) {
      throw new ApiError('APPLICATION_STATUS_CONFLICT', { applicationId, status });
    }

    await saveApplicationStatus(transaction, clock, actor, application, {
      status: 'submitted',
      decidedOn: null,
      decisionText: '',
      subletId: null,
      subletFeePercent: 0,
    });
    if (sublet?.isOpen && sublet.endsOn > firstDay) {
      await changeSubletEnd(transaction, dependencies, actor, {
        subletId: sublet.id,
        endsOn: firstDay,
      });
    }
    await syncSubletFees(transaction, actor);
    if (decisionDocumentId !== null) {
      await withdrawDocument(transaction, associationId, decisionDocumentId);
    }
    await deleteNotifications(transaction, applicationId);
    await deleteDeliveries(transaction, { associationId, sourceId: applicationId });
    await deliverNotices(transaction, dependencies, [
      createApplicantNotice(
        application,
        'reopenedTitle',
        (language) => applicationsTranslations[language].reopened,
      ),
    ]);
    await recordAuditEvent(
      transaction,
      clock,
      actor,
      'application_reopened',
      application.apartmentNumber,
    );
  });
}
