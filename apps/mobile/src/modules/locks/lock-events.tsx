import { listLockEventsEndpoint, type LockEvent } from '@brf/contract/modules/locks';
import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Section } from '../../ui/content/section.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { QueryView, type QueryState } from '../../ui/feedback/query-view.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';

const RECENT_EVENT_COUNT = 3;

function LockEventRow({ event }: { event: LockEvent }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { action, method, result, requesterName } = event;
  const name = event.isGuest ? t('locks.namedGuest', { name: requesterName }) : requesterName;
  const details = joinDetails(
    formatDayAndTime(event.createdAt),
    event.lockName,
    method && t(getLabelKey(`locks.methods.${method}`)),
  );
  if (result === 'ok') {
    return (
      <ListRow
        icon={action === 'lock' ? LockKeyhole : LockKeyholeOpen}
        title={
          method === null || event.isGuest
            ? t(getLabelKey(`locks.completedActions.${action}`), { name })
            : t(getLabelKey(`locks.reportedActions.${action}`))
        }
        subtitle={details}
      />
    );
  }
  const subtitle = joinDetails(
    t(getLabelKey(`locks.attemptedActions.${action}`), { name }),
    details,
  );
  return result === 'pending' ? (
    <ListRow
      icon={Hourglass}
      tone="neutral"
      title={t('locks.states.pending')}
      subtitle={subtitle}
    />
  ) : (
    <ListRow
      icon={TriangleAlert}
      tone="warning"
      title={t(result === 'unknown' ? 'locks.states.unknown' : `locks.failures.${result}`)}
      subtitle={subtitle}
    />
  );
}

export function RecentEventsSection({ query }: { query: QueryState<LockEvent[]> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasMore = (query.data?.length ?? 0) > RECENT_EVENT_COUNT;
  const showAllAction = {
    label: t('locks.showAll'),
    onPress: () => navigation.navigate('LockEvents'),
  };
  return (
    <Section title={t('locks.recentEvents')} action={hasMore ? showAllAction : undefined}>
      <QueryView query={query}>
        {(events) =>
          events.length === 0 ? (
            <Caption>{t('locks.noEventsHint')}</Caption>
          ) : (
            <ListGroup>
              {events.slice(0, RECENT_EVENT_COUNT).map((event) => (
                <LockEventRow key={event.id} event={event} />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
    </Section>
  );
}

export function LockEventsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(listLockEventsEndpoint, {});
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        renderItem={(event) => <LockEventRow event={event} />}
        empty={{ icon: LockKeyhole, title: t('locks.noEvents'), message: t('locks.noEventsHint') }}
      />
    </Screen>
  );
}
