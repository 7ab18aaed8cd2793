import { createHouseholdInviteEndpoint, getHouseholdEndpoint } from '@brf/contract/households';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { QueryScreen } from '../../ui/scroll-screen.tsx';
import { LeaveHouseholdButton } from '../move-out/leave-household-button.tsx';
import { HouseholdSections } from './household-sections.tsx';
import { InviteButton } from './invite-button.tsx';

export function HouseholdScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useEndpointQuery(getHouseholdEndpoint, {});
  const createInvite = useEndpointMutation(createHouseholdInviteEndpoint);
  return (
    <QueryScreen
      query={query}
      renderFooter={() => (
        <InviteButton
          label={t('households.inviteMember')}
          createInvite={(id) => createInvite({ id })}
        />
      )}
    >
      {(household) => (
        <>
          <HouseholdSections household={household} />
          <LeaveHouseholdButton />
        </>
      )}
    </QueryScreen>
  );
}
