import type { Dependencies } from '../../dependencies.ts';
import { sendInviteMail, sendInviteMailJob } from './invites/personal-invites.ts';

export async function registerHouseholdsJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.registerJob(sendInviteMailJob, ({ inviteId }) =>
    sendInviteMail(dependencies, inviteId),
  );
}
