import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { ApiError } from '@brf/contract/errors';
import {
  hasRequiredReason,
  type decideApplicationEndpoint,
} from '@brf/contract/modules/applications';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { addDays } from '@brf/contract/values/dates';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { fileDocument } from '../../core/binder/save-documents.ts';
import { deliverNotices } from '../../core/delivery/deliver-notices.ts';
import { uploadDocumentFile } from '../../core/files/upload-files.ts';
import { lockApartments } from '../../core/households/apartments/save-apartments.ts';
import { selectOpenSublets } from '../../core/households/sublets.ts';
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
  type ApplicationRow,
} from '../../modules/applications/requests/read-applications.ts';
import { syncSubletFees } from '../../modules/applications/requests/sublet-fees.ts';
import { getFeeSettings } from '../../modules/applications/settings.ts';
import { applicationsTranslations } from '../../modules/applications/translations.ts';
import { changeSubletEnd, recordSublet } from '../sublets/record-sublets.ts';

type DecisionInput = ParsedInput<typeof decideApplicationEndpoint>;
type Decision = Omit<DecisionInput, 'applicationId'>;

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

function assertValidDecision(application: ApplicationRow, decision: Decision): void {
  const { decisionText, lastDay } = decision;
  if (!hasRequiredReason(decision)) {
    throw new ApiError('INVALID_INPUT', { decisionText });
  }
  if (lastDay < application.firstDay || lastDay > application.lastDay) {
    throw new ApiError('APPLICATION_PERIOD_INVALID', { lastDay });
  }
}

function isRepeatedDecision(application: ApplicationRow, decision: Decision): boolean {
  return (
    application.status === decision.status &&
    application.decisionText === decision.decisionText &&
    application.lastDay === decision.lastDay
  );
}

async function deliverDecision(
  transaction: Transaction,
  dependencies: Dependencies,
  application: ApplicationRow,
  { status }: Decision,
): Promise<void> {
  const notice = createApplicantNotice(application, 'decidedTitle', (language) => {
    const texts = applicationsTranslations[language];
    return `${texts.kinds[application.kind]}: ${texts[status]}`;
  });
  const letter = await createDecisionLetter(transaction, application, 'sv');
  await deliverNotices(transaction, dependencies, [{ ...notice, letter, attachesLetter: true }]);
}

export async function decideApplication(
  dependencies: Dependencies,
  actor: MemberActor,
  { applicationId, ...input }: DecisionInput,
): Promise<void> {
  const { database, clock } = dependencies;
  const { status, lastDay } = input;
  const unlockedApplication = await getApplication(database, actor, applicationId);
  assertBoardView(unlockedApplication);
  assertValidDecision(unlockedApplication, input);
  const isApproved = status === 'approved';
  const decision = { ...input, decidedOn: actor.today };
  const fileId =
    isApproved && unlockedApplication.kind === 'renovation'
      ? await uploadDecision(dependencies, actor, { ...unlockedApplication, ...decision })
      : null;

  await database.transaction().execute(async (transaction) => {
    await lockApartments(transaction, actor.associationId);
    const application = await getApplicationForUpdate(transaction, actor, applicationId);
    if (isRepeatedDecision(application, input)) {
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
    await deliverDecision(transaction, dependencies, decidedApplication, input);
    await recordAuditEvent(transaction, clock, actor, 'application_decided', apartmentNumber);
  });
}
