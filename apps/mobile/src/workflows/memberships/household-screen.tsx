import { createHouseholdInviteEndpoint, getHouseholdEndpoint } from '@brf/contract/core/households';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { RequiresAccess } from '../../api/requires-access.tsx';
import { HouseholdSections } from '../../core/households/household-sections.tsx';
import { InviteButton } from '../../core/households/invite-button.tsx';
import { JoinRequestsSection } from '../../core/households/join-requests.tsx';
import { OwnExtractButton } from '../../core/registers/own-extract-button.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { OwnSubletsSection } from '../sublets/sublet-sections.tsx';
import { LeaveHouseholdButton } from './leave-household-button.tsx';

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
          <JoinRequestsSection />
          <HouseholdSections household={household} canRevokeInvites />
          <RequiresAccess access="owner_household">
            <OwnSubletsSection />
            <OwnExtractButton />
          </RequiresAccess>
          <LeaveHouseholdButton />
        </>
      )}
    </QueryScreen>
  );
}
