import { getMeetingEndpoint, type Meeting } from '@brf/contract/modules/meetings';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries.ts';
import { RequiresAccess } from '../../api/requires-access.tsx';
import { useHasAccess } from '../../api/session-context.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Section } from '../../ui/content/section.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Card } from '../../ui/layout.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { BoardSteps, EndMeetingButtons, NextStepButton } from './board-steps.tsx';
import { MeetingFiles } from './meeting-files.tsx';
import { OwnerActions } from './owner-actions.tsx';

function MeetingHeading({ meeting }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { kind, status, date, startTime, location } = meeting;
  return (
    <Card gap="xs">
      <Caption>
        {joinDetails(
          t(getLabelKey(`meetings.kinds.${kind}`)),
          t(getLabelKey(`meetings.statuses.${status}`)),
        )}
      </Caption>
      <Text variant="heading">{`${formatDay(date)} ${startTime}`}</Text>
      <Text>{location}</Text>
    </Card>
  );
}

function AgendaSection({ meeting }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useHasAccess('manage_registers');
  const isOfficer = useHasAccess('read_registers');
  const { id: meetingId, status, items } = meeting;
  const isWholeAgenda = isOfficer || status === 'notice_sent' || status === 'finished';
  const addAction = {
    label: t('meetings.add'),
    onPress: () => navigation.navigate('NewAgendaItem', { meetingId }),
  };
  if (items.length === 0 && !canManage) {
    return null;
  }
  return (
    <Section
      title={t(isWholeAgenda ? 'meetings.agenda' : 'meetings.ownMotions')}
      action={canManage && status === 'planned' ? addAction : undefined}
    >
      <ListGroup>
        {items.map(({ id, title, proposerName, decision }, index) => (
          <ListRow
            key={id}
            title={isWholeAgenda ? `${index + 1}. ${title}` : title}
            subtitle={
              joinDetails(
                proposerName && t('meetings.motionFrom', { name: proposerName }),
                decision?.text,
              ) || undefined
            }
            onPress={() => navigation.navigate('AgendaItem', { meetingId, itemId: id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function PapersSection({ meeting }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation();
  const documents = meeting.items.flatMap((item) => item.documents);
  const files = meeting.minutes === null ? documents : [meeting.minutes, ...documents];
  if (files.length === 0) {
    return null;
  }
  return (
    <Section title={t('meetings.papers')}>
      <MeetingFiles meetingId={meeting.id} files={files} />
    </Section>
  );
}

export function MeetingScreen(): ReactNode {
  const { meetingId } = useRouteParams<'Meeting'>();
  const canManage = useHasAccess('manage_registers');
  const query = useEndpointQuery(getMeetingEndpoint, { meetingId });
  return (
    <QueryScreen
      query={query}
      renderFooter={(meeting) =>
        canManage && meeting.status !== 'cancelled' && <NextStepButton meeting={meeting} />
      }
    >
      {(meeting) => (
        <>
          <MeetingHeading meeting={meeting} />
          {canManage && <BoardSteps meeting={meeting} />}
          <RequiresAccess access="owner_household">
            <OwnerActions meeting={meeting} />
          </RequiresAccess>
          <PapersSection meeting={meeting} />
          <AgendaSection meeting={meeting} />
          {canManage && <EndMeetingButtons meeting={meeting} />}
        </>
      )}
    </QueryScreen>
  );
}
