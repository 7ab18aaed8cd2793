import { listMeetingsEndpoint } from '@brf/contract/modules/meetings';
import { useNavigation } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { RequiresAccess } from '../../api/requires-access.tsx';
import { useHasAccess } from '../../api/session-context.ts';
import { OwnNoticeConsent } from '../../core/registers/notice-consent.tsx';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';

export function MeetingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const canManage = useHasAccess('manage_registers');
  const query = usePagedQuery(listMeetingsEndpoint, {});
  const planAction = {
    label: t('meetings.plan'),
    icon: Plus,
    onPress: () => navigation.navigate('NewMeeting'),
  };
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={
          <RequiresAccess access="owner_household">
            <OwnNoticeConsent />
          </RequiresAccess>
        }
        floatingAction={canManage ? planAction : undefined}
        renderItem={({ id, kind, status, date }) => (
          <ListRow
            title={t(getLabelKey(`meetings.kinds.${kind}`))}
            subtitle={joinDetails(formatDate(date), t(getLabelKey(`meetings.statuses.${status}`)))}
            onPress={() => navigation.navigate('Meeting', { meetingId: id })}
          />
        )}
        empty={{
          icon: Gavel,
          title: t('meetings.empty'),
          message: t(canManage ? 'meetings.emptyBoardHint' : 'meetings.emptyHint'),
        }}
      />
    </Screen>
  );
}
