import { ApiError } from '@brf/contract/errors';
import type { shortenSubletEndpoint } from '@brf/contract/modules/applications';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { addDays } from '@brf/contract/values/dates';
import { lockApartments } from '../../core/households/apartments/save-apartments.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { addApplicationEvent } from '../../modules/applications/requests/application-status.ts';
import { assertApplicationPeriod } from '../../modules/applications/requests/create-application.ts';
import { getApplicationForUpdate } from '../../modules/applications/requests/read-applications.ts';
import { changeSubletEnd } from '../sublets/record-sublets.ts';

/** The sublet lasts through today at least, so it ends like one whose period has passed. */
export async function shortenSublet(
  dependencies: Dependencies,
  actor: MemberActor,
  { applicationId, lastDay }: ParsedInput<typeof shortenSubletEndpoint>,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    await lockApartments(transaction, actor.associationId);
    const application = await getApplicationForUpdate(transaction, actor, applicationId);
    const { sublet, status, firstDay } = application;
    const endsOn = addDays(lastDay, 1);
    if (!sublet?.isOpen) {
      throw new ApiError('APPLICATION_STATUS_CONFLICT', { applicationId, status });
    }
    if (endsOn === sublet.endsOn) {
      return;
    }
    assertApplicationPeriod({ firstDay, lastDay }, actor.today);
    if (endsOn > sublet.endsOn) {
      throw new ApiError('APPLICATION_PERIOD_INVALID', { lastDay });
    }
    await changeSubletEnd(transaction, dependencies, actor, { subletId: sublet.id, endsOn });
    await addApplicationEvent(transaction, dependencies.clock, actor, application, {
      eventType: 'sublet_end',
      eventValue: lastDay,
    });
  });
}
