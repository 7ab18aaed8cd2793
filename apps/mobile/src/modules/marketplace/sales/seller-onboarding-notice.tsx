import type { OnboardingStatus } from '@brf/contract/core/billing';
import { startSellerOnboardingEndpoint } from '@brf/contract/modules/marketplace/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { OnboardingButton } from '../../../core/billing/onboarding-button.tsx';
import { Notice } from '../../../ui/feedback/notice.tsx';
import type { QueryState } from '../../../ui/feedback/query-view.tsx';
import { Column } from '../../../ui/layout.tsx';

export type SellerOnboardingQuery = QueryState<{ status: OnboardingStatus | 'unknown' }>;

/** Renders nothing once the member can be paid. */
export function SellerOnboardingNotice({ query }: { query: SellerOnboardingQuery }): ReactNode {
  const { t } = useTranslation();
  const startOnboarding = useEndpointMutation(startSellerOnboardingEndpoint);
  const status = query.data?.status;

  if (status === undefined || status === 'unknown' || status === 'completed') {
    return null;
  }
  return (
    <Column gap="sm">
      <Notice tone="warning" message={t(`marketplace.onboarding.${status}`)} />
      {status !== 'providerMissing' && (
        <OnboardingButton
          label={t('marketplace.onboarding.start')}
          startOnboarding={() => startOnboarding({})}
          refetchStatus={query.refetch}
        />
      )}
    </Column>
  );
}
