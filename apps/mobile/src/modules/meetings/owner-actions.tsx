import {
  answerMeetingEndpoint,
  downloadProxyFormEndpoint,
  type Meeting,
} from '@brf/contract/modules/meetings';
import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useOpenFile } from '../../core/files/use-open-file.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Section } from '../../ui/content/section.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { RadioList } from '../../ui/inputs/radio-list.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';

function MotionAction({ meeting }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, getToday } = useFormatters();
  const { motionsDueOn } = meeting.deadlines;
  if (getToday() > motionsDueOn) {
    return <Notice message={t('errors.MOTION_DEADLINE_PASSED')} />;
  }
  return (
    <ListGroup>
      <ListRow
        icon={FilePen}
        title={t('meetings.submitMotion')}
        subtitle={t('meetings.motionDeadline', { date: formatDate(motionsDueOn) })}
        onPress={() => navigation.navigate('NewMotion', { meetingId: meeting.id })}
      />
    </ListGroup>
  );
}

function AnswerSection({ meeting: { id: meetingId, isComing } }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation();
  const answerMeeting = useEndpointMutation(answerMeetingEndpoint);
  const openProxyForm = useOpenFile(downloadProxyFormEndpoint);
  return (
    <Section title={t('meetings.willYouCome')}>
      <RadioList<boolean | null>
        options={[
          { value: true, label: t('meetings.coming') },
          { value: false, label: t('meetings.notComing') },
        ]}
        value={isComing}
        onChange={(value) => answerMeeting({ meetingId, isComing: value === true })}
      />
      <ListGroup>
        <ListRow
          icon={Printer}
          title={t('meetings.printProxyForm')}
          subtitle={t('meetings.proxyFormHint')}
          onPress={() => openProxyForm({ meetingId }, `${t('meetings.proxyForm')}.pdf`)}
        />
      </ListGroup>
    </Section>
  );
}

export function OwnerActions({ meeting }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation();
  if (meeting.status !== 'planned' && meeting.status !== 'notice_sent') {
    return null;
  }
  if (!meeting.isOwner) {
    return <Notice message={t('meetings.notOwner')} />;
  }
  return meeting.status === 'planned' ? (
    <MotionAction meeting={meeting} />
  ) : (
    <AnswerSection meeting={meeting} />
  );
}
