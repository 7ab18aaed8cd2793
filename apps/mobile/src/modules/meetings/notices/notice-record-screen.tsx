import { getMeetingNoticesEndpoint, type SentNotice } from '@brf/contract/modules/meetings/notices';
import type { TFunction } from 'i18next';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../../api/queries.ts';
import { joinDetails } from '../../../i18n/join-details.ts';
import { getLabelKey } from '../../../i18n/label-key.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { Badge } from '../../../ui/content/badge.tsx';
import { Text } from '../../../ui/content/text.tsx';
import { ListRow } from '../../../ui/lists/list-row.tsx';
import { PagedList } from '../../../ui/lists/paged-list.tsx';
import { Screen } from '../../../ui/screens/screen.tsx';
import { formatApartments, formatMemberName } from '../member-texts.ts';
import { useLocalPages } from '../use-local-pages.ts';

export function describeReach(t: TFunction, recipients: SentNotice['recipients']): string {
  const reachedCount = recipients.filter(({ deliveredAt }) => deliveredAt !== null).length;
  return t('meetings.notice.reached', { reachedCount, ownerCount: recipients.length });
}

export function NoticeRecordScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormatters();
  const { meetingId, noticeId } = useRouteParams<'MeetingNoticeRecord'>();
  const query = useEndpointQuery(getMeetingNoticesEndpoint, { meetingId });
  const recipients = query.data?.notices.find(({ id }) => id === noticeId)?.recipients;
  const pagedQuery = useLocalPages(query, recipients);
  return (
    <Screen>
      <PagedList
        query={pagedQuery}
        layout="rows"
        header={recipients && <Text variant="heading">{describeReach(t, recipients)}</Text>}
        renderItem={({ name, apartmentNumbers, channel, deliveredAt }) => (
          <ListRow
            title={formatMemberName(t, name)}
            subtitle={joinDetails(
              formatApartments(t, apartmentNumbers),
              t(getLabelKey(`meetings.notice.channels.${channel}`)),
            )}
            trailing={
              deliveredAt === null ? (
                <Badge tone="warning" label={t('meetings.notice.undelivered')} />
              ) : (
                <Badge label={formatLocalDate(deliveredAt)} />
              )
            }
          />
        )}
        empty={{
          icon: Mail,
          title: t('meetings.checkIn.empty'),
          message: t('meetings.notice.notSent'),
        }}
      />
    </Screen>
  );
}
