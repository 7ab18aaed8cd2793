import { getHomeEndpoint } from '@brf/contract/workflows/home';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries.ts';
import { useHasAccess, useMembership, useSession } from '../../api/session-context.ts';
import { BankIdNotice } from '../../core/bank-id/bank-id-notice.tsx';
import { InboxButton } from '../../core/notifications/inbox-button.tsx';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { HomeFaultQueue } from '../../modules/faults/home-rows.tsx';
import { TileMenu, useMenuEntries } from '../../navigation/menu.tsx';
import { LargeActions } from '../../ui/buttons/tiles.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { QueryView } from '../../ui/feedback/query-view.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';
import { listMenuItems } from '../menu-items.ts';
import { AttentionList } from './attention-list.tsx';
import { HomeNews } from './home-news.tsx';
import { HomeTasks } from './home-tasks.tsx';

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

function HomeGroups(): ReactNode {
  const { t } = useTranslation();
  const hasHousehold = useHasAccess('household');
  const homeItems = listMenuItems('myHome');
  const neighbourhoodItems = listMenuItems('neighbourhood');
  if (!hasHousehold) {
    return (
      <TileMenu
        title={t('home.groups.association')}
        items={[...homeItems, ...neighbourhoodItems]}
      />
    );
  }
  return (
    <>
      <TileMenu title={t('home.groups.myHome')} items={homeItems} />
      <TileMenu title={t('home.groups.neighbourhood')} items={neighbourhoodItems} />
    </>
  );
}

export function HomeScreen(): ReactNode {
  const query = useEndpointQuery(getHomeEndpoint, {});
  const everydayActions = useMenuEntries(listMenuItems('everyday'));
  return (
    <ScrollScreen onRefresh={query.refetch}>
      <Row gap="sm">
        <Greeting />
        <InboxButton unreadCount={query.data?.unreadNotificationCount ?? 0} />
      </Row>
      <BankIdNotice />
      <QueryView query={query}>
        {(home) => (
          <>
            <HomeNews news={home.news} />
            {home.faults?.queue ? (
              <>
                <HomeTasks tasks={home.tasks} />
                <HomeFaultQueue faults={home.faults.queue} />
              </>
            ) : (
              <AttentionList home={home} />
            )}
          </>
        )}
      </QueryView>
      {everydayActions.length > 0 && <LargeActions tiles={everydayActions} />}
      <HomeGroups />
    </ScrollScreen>
  );
}
