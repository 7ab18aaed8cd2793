import { revokeInviteEndpoint, type Household } from '@brf/contract/core/households';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Avatar } from '../../ui/content/avatar.tsx';
import { Section } from '../../ui/content/section.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';

export function HouseholdSections({
  household,
  canRevokeInvites,
}: {
  household: Household;
  canRevokeInvites: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormatters();
  const { confirmAction } = useFeedback();
  const revokeInvite = useEndpointMutation(revokeInviteEndpoint);

  async function confirmRevoke(inviteId: string): Promise<void> {
    if (
      await confirmAction({
        title: t('households.revokeQuestion'),
        confirmLabel: t('households.revoke'),
      })
    ) {
      await revokeInvite({ inviteId });
    }
  }

  return (
    <>
      <Section title={t('households.members')}>
        {household.members.length === 0 ? (
          <Notice
            message={t(household.isAbandoned ? 'households.noMembersLeft' : 'households.noMembers')}
          />
        ) : (
          <ListGroup>
            {household.members.map(({ id, name, role }) => (
              <ListRow
                key={id}
                leading={<Avatar name={name} />}
                title={name}
                subtitle={t(getLabelKey(`associations.roles.${role}`))}
              />
            ))}
          </ListGroup>
        )}
      </Section>
      {household.invites.length > 0 && (
        <Section title={t('households.invites')}>
          <ListGroup>
            {household.invites.map(({ id, createdAt, expiresAt }) => (
              <ListRow
                key={id}
                title={t('households.inviteCreated', { date: formatLocalDate(createdAt) })}
                subtitle={t('households.inviteExpires', {
                  date: formatLocalDate(expiresAt),
                })}
                trailing={
                  canRevokeInvites && (
                    <TextButton label={t('households.revoke')} onPress={() => confirmRevoke(id)} />
                  )
                }
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
