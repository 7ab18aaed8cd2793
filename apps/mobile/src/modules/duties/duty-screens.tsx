import {
  deleteDutyEndpoint,
  downloadDutyProtocolEndpoint,
  getDutyEndpoint,
  listDutiesEndpoint,
  listDutyCompletionsEndpoint,
  undoDutyCompletionEndpoint,
  type Duty,
  type DutyCompletion,
} from '@brf/contract/modules/duties';
import { useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { usePagedQuery, useRecordQuery } from '../../api/queries.ts';
import { useOpenAttachment } from '../../core/files/use-open-file.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { ActionMenu, type MenuAction } from '../../ui/buttons/action-menu.tsx';
import { Badge } from '../../ui/content/badge.tsx';
import { Text } from '../../ui/content/text.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { Card, Column, Row } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { ScreenLoader } from '../../ui/screens/scroll-screen.tsx';
import { formatInterval } from './format-interval.ts';

export function DutiesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, getToday } = useFormatters();
  const query = usePagedQuery(listDutiesEndpoint, {});
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        renderItem={({ id, title, dueOn, responsibleName }) => (
          <ListRow
            icon={CalendarSync}
            title={title}
            subtitle={joinDetails(
              t('duties.by', { date: formatDate(dueOn) }),
              responsibleName ?? t('duties.nobodyResponsible'),
            )}
            trailing={
              dueOn < getToday() ? <Badge label={t('duties.overdue')} tone="warning" /> : undefined
            }
            onPress={() => navigation.navigate('Duty', { dutyId: id })}
          />
        )}
        empty={{ icon: CalendarSync, title: t('duties.empty'), message: t('duties.emptyHint') }}
        floatingAction={{
          icon: Plus,
          label: t('duties.add'),
          onPress: () => navigation.navigate('DutyTemplates'),
        }}
      />
    </Screen>
  );
}

function DutyCard({ duty }: { duty: Duty }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, getToday } = useFormatters();
  const closeAfterDelete = useCloseAfterSave(t('common.deleted'));
  const deleteDuty = useEndpointMutation(deleteDutyEndpoint);
  const { id: dutyId, title, dueOn, lastDoneOn } = duty;
  const actions: MenuAction[] = [
    {
      icon: Pencil,
      label: t('common.edit'),
      onPress: () => navigation.navigate('EditDuty', { dutyId }),
    },
    {
      icon: Trash,
      label: t('common.delete'),
      confirmation: t('duties.deleteQuestion'),
      onPress: () => closeAfterDelete(deleteDuty({ dutyId })),
    },
  ];
  return (
    <Card>
      <Row gap="sm">
        <Column isFlexible>
          <Text variant="heading">{title}</Text>
        </Column>
        <ActionMenu title={title} actions={actions} />
      </Row>
      <DetailRow
        label={t('duties.dueOn')}
        value={joinDetails(formatDate(dueOn), dueOn < getToday() && t('duties.overdue'))}
      />
      {lastDoneOn !== null && (
        <DetailRow label={t('duties.lastDoneOn')} value={formatDate(lastDoneOn)} />
      )}
      <DetailRow label={t('duties.interval')} value={formatInterval(t, duty.intervalMonthCount)} />
      <DetailRow
        label={t('duties.responsible')}
        value={duty.responsibleName ?? t('duties.nobody')}
      />
      {duty.note !== '' && <Text selectable>{duty.note}</Text>}
    </Card>
  );
}

function CompletionRow({
  completion,
  isLatest,
}: {
  completion: DutyCompletion;
  isLatest: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openProtocol = useOpenAttachment(downloadDutyProtocolEndpoint);
  const undoCompletion = useEndpointMutation(undoDutyCompletionEndpoint);
  const { id: completionId, protocol } = completion;
  const title = t('duties.doneOnDate', { date: formatDate(completion.doneOn) });
  const actions: (MenuAction | false)[] = [
    protocol !== null && {
      icon: FileText,
      label: t('duties.openProtocol'),
      onPress: () => openProtocol({ completionId }, protocol),
    },
    isLatest && {
      icon: Undo2,
      label: t('duties.undo'),
      confirmation: t('duties.undoQuestion'),
      onPress: () => undoCompletion({ completionId }),
    },
  ];
  const availableActions = actions.filter((action) => action !== false);
  return (
    <ListRow
      icon={protocol === null ? Check : FileText}
      title={title}
      subtitle={protocol?.name}
      trailing={
        availableActions.length > 0 ? (
          <ActionMenu title={title} actions={availableActions} />
        ) : undefined
      }
    />
  );
}

export function DutyScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dutyId } = useRouteParams<'Duty'>();
  const dutyQuery = useRecordQuery(getDutyEndpoint, { dutyId }, dutyId);
  const completionsQuery = usePagedQuery(listDutyCompletionsEndpoint, { dutyId });
  return (
    <ScreenLoader query={dutyQuery}>
      {(duty) => (
        <Screen>
          <PagedList
            query={completionsQuery}
            layout="rows"
            header={<DutyCard duty={duty} />}
            renderItem={(completion) => (
              <CompletionRow
                completion={completion}
                isLatest={completion.id === completionsQuery.data?.[0]?.id}
              />
            )}
            empty={{
              icon: FileText,
              title: t('duties.noCompletions'),
              message: t('duties.noCompletionsHint'),
            }}
            floatingAction={{
              icon: Check,
              label: t('duties.complete'),
              onPress: () => navigation.navigate('CompleteDuty', { dutyId }),
            }}
          />
        </Screen>
      )}
    </ScreenLoader>
  );
}
