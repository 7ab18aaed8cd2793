import { getHomeEndpoint } from '@brf/contract/workflows/home';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries.ts';
import { useMembership, useSession } from '../../api/session-context.ts';
import { InvoicesHomeRows } from '../../core/billing/home-rows.tsx';
import { InboxButton } from '../../core/notifications/inbox-button.tsx';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { BookingRows } from '../../modules/bookings/booking-rows.tsx';
import { FaultsHomeRows } from '../../modules/faults/home-rows.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { QueryView } from '../../ui/feedback/query-view.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListGroup } from '../../ui/lists/list-row.tsx';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';
import { HomeNews } from './home-news.tsx';
import { HomeTiles } from './home-tiles.tsx';
import { SetupChecklist } from './setup-checklist.tsx';

function getDayPeriod(localTime: string): 'morning' | 'day' | 'evening' {
  if (localTime >= '18:00') {
    return 'evening';
  }
  return localTime >= '05:00' && localTime < '10:00' ? 'morning' : 'day';
}

function Greeting(): ReactNode {
  const { t } = useTranslation();
  const { getCurrentTime } = useFormatters();
  const { user } = useSession();
  const { association, apartmentNumber } = useMembership();
  const dayPeriod = getDayPeriod(getCurrentTime());
  return (
    <Column isFlexible>
      <Caption>
        {joinDetails(
          association.name,
          apartmentNumber && t('common.apartment', { apartmentNumber }),
        )}
      </Caption>
      <Text variant="title">
        {t(`home.greetings.${dayPeriod}`, { name: user.name.split(' ')[0] })}
      </Text>
    </Column>
  );
}

export function HomeScreen(): ReactNode {
  const query = useEndpointQuery(getHomeEndpoint, {});
  return (
    <ScrollScreen onRefresh={query.refetch}>
      <Row gap="sm">
        <Greeting />
        <InboxButton unreadCount={query.data?.unreadNotificationCount ?? 0} />
      </Row>
      <QueryView query={query}>
        {(home) => (
          <>
            {home.setupProgress && <SetupChecklist progress={home.setupProgress} />}
            <HomeNews news={home.news} />
            <ListGroup>
              <BookingRows bookings={home.bookings} />
              <InvoicesHomeRows invoices={home.invoices} />
              <FaultsHomeRows faults={home.faults} />
            </ListGroup>
          </>
        )}
      </QueryView>
      <HomeTiles />
    </ScrollScreen>
  );
}
