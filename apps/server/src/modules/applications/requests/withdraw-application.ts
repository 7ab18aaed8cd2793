import { deliverNotices } from '../../../core/delivery/deliver-notices.ts';
import type { EndedHousehold } from '../../../core/households/household-succession.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Clock } from '../../../infrastructure/clock.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { applicationsTranslations } from '../translations.ts';
import { saveApplicationStatus } from './application-status.ts';
import { createApplicantNotice, notifyHandlers } from './notifications.ts';
import { getApplicationForUpdate, OPEN_STATUSES } from './read-applications.ts';

export async function withdrawApplication(
  dependencies: Dependencies,
  actor: MemberActor,
  applicationId: string,
): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction().execute(async (transaction) => {
    const application = await getApplicationForUpdate(transaction, actor, applicationId);
    if (application.status === 'withdrawn') {
      return;
    }
    await saveApplicationStatus(transaction, clock, actor, application, { status: 'withdrawn' });
    if (application.isBoardView) {
      await deliverNotices(transaction, dependencies, [
        createApplicantNotice(
          application,
          'withdrawnTitle',
          (language) => applicationsTranslations[language].withdrawnByBoard,
        ),
      ]);
    } else {
      await notifyHandlers(transaction, dependencies, actor, application, 'withdrawnTitle');
    }
  });
}

export async function withdrawHouseholdApplications(
  transaction: Transaction,
  clock: Clock,
  household: EndedHousehold,
): Promise<void> {
  const applications = await transaction
    .selectFrom('applications')
    .selectAll()
    .where('householdId', '=', household.id)
    .where('status', 'in', OPEN_STATUSES)
    .forNoKeyUpdate()
    .execute();
  for (const application of applications) {
    await saveApplicationStatus(
      transaction,
      clock,
      { ...household, membershipId: null },
      { ...application, isBoardView: true },
      { status: 'withdrawn' },
    );
  }
}
