import {
  getNewsDetailsEndpoint,
  type NewsDetails,
} from '@brf/contract/modules/forum/news-delivery';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../../api/queries.ts';
import { DeliveryReportView } from '../../../core/delivery/delivery-report.tsx';
import { LetterQueue } from '../../../core/delivery/print-queue-screen.tsx';
import { getLabelKey } from '../../../i18n/label-key.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { EmptyState } from '../../../ui/feedback/empty-state.tsx';
import { ScreenLoader, ScrollScreen } from '../../../ui/screens/scroll-screen.tsx';

export function NewsDeliveryScreen(): ReactNode {
  const { t } = useTranslation();
  const { postId } = useRouteParams<'NewsDelivery'>();
  const query = useEndpointQuery(getNewsDetailsEndpoint, { postId });

  function describeAudience({ audienceType, audienceChoices }: NewsDetails): string {
    return (
      audienceChoices.map(({ name }) => name).join(', ') ||
      t(getLabelKey(`forum.audience.types.${audienceType}`))
    );
  }

  return (
    <ScreenLoader query={query}>
      {(news) =>
        news.report.householdCount === 0 ? (
          <ScrollScreen>
            <EmptyState
              icon={Send}
              title={t('forum.notDelivered')}
              message={t('forum.notDeliveredHint')}
            />
          </ScrollScreen>
        ) : (
          <LetterQueue
            sourceId={postId}
            onRefresh={query.refetch}
            header={
              <DeliveryReportView
                report={news.report}
                audienceLabel={describeAudience(news)}
                title={news.title ?? ''}
              />
            }
          />
        )
      }
    </ScreenLoader>
  );
}
