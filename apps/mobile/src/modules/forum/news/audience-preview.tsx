import { previewAudienceEndpoint } from '@brf/contract/modules/forum/news-delivery';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../../api/queries.ts';
import { DeliveryChannels } from '../../../core/delivery/delivery-report.tsx';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { QueryView } from '../../../ui/feedback/query-view.tsx';
import { getAudience, type NewsFormValues } from './news-form-values.ts';

const MAX_NAMED_APARTMENT_COUNT = 10;

export function MissingOwnersNotice(): ReactNode {
  const { t } = useTranslation();
  const { data } = useEndpointQuery(previewAudienceEndpoint, { type: 'owners', ids: '' });
  const numbers = data?.apartmentNumbersWithoutOwner ?? [];
  if (numbers.length === 0) {
    return null;
  }
  const names =
    numbers.length > MAX_NAMED_APARTMENT_COUNT
      ? [...numbers.slice(0, MAX_NAMED_APARTMENT_COUNT), '…']
      : numbers;
  return (
    <Notice
      tone="warning"
      message={t('forum.audience.missingOwners', {
        count: numbers.length,
        names: names.join(', '),
      })}
    />
  );
}

/** Shows how important news would reach the audience that the form has now. */
export function DeliveryPreview({ control }: { control: Control<NewsFormValues> }): ReactNode {
  const [audienceType, entrances, apartments] = useWatch({
    control,
    name: ['audienceType', 'entrances', 'apartments'],
  });
  const { type, ids } = getAudience({ audienceType, entrances, apartments });
  const query = useEndpointQuery(previewAudienceEndpoint, { type, ids: ids.join() });
  return (
    <QueryView query={query}>
      {({ report }) => <DeliveryChannels report={report} isPreview />}
    </QueryView>
  );
}
