import { ApiError } from '@brf/contract/errors';
import { addDays } from '@brf/contract/values/dates';
import { blockMemberWrites } from '../../core/accounts/member-writes.ts';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { withdrawDocument } from '../../core/binder/save-documents.ts';
import { replaceNotices } from '../../core/delivery/deliver-notices.ts';
import { lockApartments } from '../../core/households/apartments/save-apartments.ts';
import { deleteNotifications } from '../../core/notifications/notification-sources.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { saveApplicationStatus } from '../../modules/applications/requests/application-status.ts';
import { createApplicantNotice } from '../../modules/applications/requests/notifications.ts';
import {
  assertBoardView,
  getApplicationForUpdate,
  OPEN_STATUSES,
} from '../../modules/applications/requests/read-applications.ts';
import { syncSubletFees } from '../../modules/applications/requests/sublet-fees.ts';
import { applicationsTranslations } from '../../modules/applications/translations.ts';
import { changeSubletEnd } from '../sublets/record-sublets.ts';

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
    await replaceNotices(transaction, dependencies, associationId, [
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
