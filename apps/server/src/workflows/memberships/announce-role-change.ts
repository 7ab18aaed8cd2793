import { meLink } from '@brf/contract/core/accounts';
import type { Office } from '@brf/contract/protocol/access';
import { sendNotifications } from '../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { membershipsTranslations } from './translations.ts';

interface RoleChange {
  membershipId: string;
  name: string;
  role: Office | 'resident';
  /** An appointee, who gets a notification of their own. */
  excludedUserId?: string;
}

/** It reaches the current officers, so call it before ending an office. */
export async function announceRoleChange(
  transaction: Transaction,
  dependencies: Dependencies,
  associationId: string,
  { membershipId, name, role, excludedUserId }: RoleChange,
): Promise<void> {
  await sendNotifications(transaction, dependencies, [
    {
      associationId,
      recipients: { access: 'open_board_area' },
      excludedUserId,
      category: 'account',
      path: meLink.buildPath({}),
      subjectMembershipId: membershipId,
      sendsMail: true,
      getText: (language) => ({
        title: membershipsTranslations[language].roleChangeTitle,
        body: `${name} ${membershipsTranslations[language].roleChanges[role]}`,
      }),
    },
  ]);
}
