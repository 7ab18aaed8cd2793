import { getSellerOnboardingEndpoint } from '@brf/contract/modules/marketplace/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../../api/queries.ts';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { QueryScreen } from '../../../ui/screens/scroll-screen.tsx';
import { SellerOnboardingNotice } from './seller-onboarding-notice.tsx';

export function SellerAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useEndpointQuery(getSellerOnboardingEndpoint, {});
  return (
    <QueryScreen query={query}>
      {({ status }) =>
        status === 'completed' ? (
          <Notice message={t('marketplace.onboarding.completed')} />
        ) : (
          <SellerOnboardingNotice query={query} />
        )
      }
    </QueryScreen>
  );
}
