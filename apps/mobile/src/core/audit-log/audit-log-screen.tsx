import { listAuditEventsEndpoint } from '@brf/contract/audit-log';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { translateName } from '../../i18n/translate-name.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { formatSubject } from './format-subject.ts';

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const query = usePagedQuery(listAuditEventsEndpoint, {});

  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        renderItem={({ action, subject, actorName, createdAt }) => {
          const byline = joinDetails(
            translateName(t, actorName ?? t('auditLog.operator')),
            formatDayAndTime(createdAt),
          );
          return (
            <ListRow
              title={t(getLabelKey(`auditActions.${action}`))}
              subtitle={`${formatSubject(t, action, subject)}\n${byline}`.trim()}
            />
          );
        }}
        empty={{
          icon: ScrollText,
          title: t('auditLog.empty'),
          message: t('auditLog.emptyHint'),
        }}
      />
    </Screen>
  );
}
