import {
  cancelMeetingEndpoint,
  downloadDraftMinutesEndpoint,
  fileMinutesEndpoint,
  finishMeetingEndpoint,
  setAnnualReportFiledEndpoint,
  type Meeting,
} from '@brf/contract/modules/meetings';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useOpenFile } from '../../core/files/use-open-file.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { Card } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { UploadPdfButton } from './upload-pdf-button.tsx';

const DEADLINE_NAMES = [
  'motionsDueOn',
  'noticeFirstDay',
  'noticeLastDay',
  'documentsDueOn',
  'minutesDueOn',
  'filingDueOn',
] as const;

function DeadlineCard({ meeting: { date, deadlines } }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { meetingDueOn } = deadlines;
  return (
    <>
      {meetingDueOn !== null && date > meetingDueOn && (
        <Notice
          tone="warning"
          message={t('meetings.tooLate', { date: formatDate(meetingDueOn) })}
        />
      )}
      <Card>
        {DEADLINE_NAMES.map((name) => {
          const dueOn = deadlines[name];
          return (
            dueOn && (
              <DetailRow
                key={name}
                label={t(`meetings.deadlines.${name}`)}
                value={formatDate(dueOn)}
              />
            )
          );
        })}
      </Card>
    </>
  );
}

export function BoardSteps({ meeting }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMinutes = useOpenFile(downloadDraftMinutesEndpoint);
  const setFiled = useEndpointMutation(setAnnualReportFiledEndpoint);
  const { id: meetingId, kind, status } = meeting;
  return (
    <>
      {status !== 'cancelled' && <DeadlineCard meeting={meeting} />}
      <ListGroup>
        {status === 'planned' ? (
          <ListRow
            icon={Pencil}
            title={t('meetings.edit')}
            onPress={() => navigation.navigate('EditMeeting', { meetingId })}
          />
        ) : (
          <ListRow
            icon={Mail}
            title={t('meetings.notice.title')}
            subtitle={
              status === 'notice_sent'
                ? t('meetings.comingCount', { count: meeting.comingCount })
                : undefined
            }
            onPress={() => navigation.navigate('MeetingNotice', { meetingId })}
          />
        )}
        {status === 'finished' && (
          <ListRow
            icon={UsersRound}
            title={t('meetings.votingList')}
            onPress={() => navigation.navigate('MeetingCheckIn', { meetingId })}
          />
        )}
        {(status === 'notice_sent' || status === 'finished') && (
          <ListRow
            icon={FileText}
            title={t('meetings.draftMinutes')}
            onPress={() => openMinutes({ meetingId }, `${t('meetings.draftMinutes')}.pdf`)}
          />
        )}
        {status === 'finished' && kind === 'ordinary' && (
          <SwitchRow
            title={t('meetings.annualReportFiled')}
            value={meeting.isAnnualReportFiled}
            onChange={(isAnnualReportFiled) => setFiled({ meetingId, isAnnualReportFiled })}
          />
        )}
      </ListGroup>
    </>
  );
}

export function NextStepButton({
  meeting: { id: meetingId, status, minutes },
}: {
  meeting: Meeting;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const fileMinutes = useEndpointMutation(fileMinutesEndpoint);

  async function saveMinutes(fileId: string): Promise<void> {
    await fileMinutes({ meetingId, fileId });
    showSuccess(t('meetings.minutesFiled'));
  }

  switch (status) {
    case 'planned':
      return (
        <Button
          label={t('meetings.notice.prepare')}
          onPress={() => navigation.navigate('MeetingNotice', { meetingId })}
        />
      );
    case 'notice_sent':
      return (
        <Button
          label={t('meetings.checkIn.open')}
          onPress={() => navigation.navigate('MeetingCheckIn', { meetingId })}
        />
      );
    case 'finished':
      return (
        <UploadPdfButton
          label={t(minutes === null ? 'meetings.uploadMinutes' : 'meetings.replaceMinutes')}
          variant={minutes === null ? 'primary' : 'secondary'}
          onUpload={saveMinutes}
        />
      );
    case 'cancelled':
    case 'unknown':
      return null;
  }
}

export function EndMeetingButtons({
  meeting: { id: meetingId, status, date },
}: {
  meeting: Meeting;
}): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const finishMeeting = useEndpointMutation(finishMeetingEndpoint);
  const cancelMeeting = useEndpointMutation(cancelMeetingEndpoint);
  if (status !== 'planned' && status !== 'notice_sent') {
    return null;
  }
  return (
    <>
      {status === 'notice_sent' && getToday() >= date && (
        <ConfirmationButton
          variant="secondary"
          label={t('meetings.finish')}
          question={t('meetings.finishQuestion')}
          message={t('meetings.finishHint')}
          onConfirm={() => finishMeeting({ meetingId })}
        />
      )}
      <ConfirmationButton
        variant="danger"
        label={t('meetings.cancel')}
        question={t('meetings.cancelQuestion')}
        message={t('meetings.cancelHint')}
        onConfirm={() => cancelMeeting({ meetingId })}
      />
    </>
  );
}
