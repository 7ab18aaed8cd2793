import { getMeetingEndpoint } from '@brf/contract/modules/meetings';
import {
  getMeetingNoticesEndpoint,
  sendMeetingNoticeEndpoint,
  withdrawMeetingNoticeEndpoint,
  type SentNotice,
} from '@brf/contract/modules/meetings/notices';
import type { EndpointOutput } from '@brf/contract/protocol/endpoint';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { DeliveryChannels } from '../../../core/delivery/delivery-report.tsx';
import { joinDetails } from '../../../i18n/join-details.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../../ui/buttons/confirmation-button.tsx';
import { Caption } from '../../../ui/content/text.tsx';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { ListGroup, ListRow } from '../../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../../ui/screens/scroll-screen.tsx';
import { describeReach } from './notice-record-screen.tsx';

type NoticeDraft = NonNullable<EndpointOutput<typeof getMeetingNoticesEndpoint>['draft']>;

function NoticeHistory({
  meetingId,
  notices,
}: {
  meetingId: string;
  notices: SentNotice[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLocalDate } = useFormatters();
  return (
    <ListGroup>
      {notices.map(({ id, sentAt, withdrawnAt, recipients }) => (
        <ListRow
          key={id}
          icon={Mail}
          title={t('meetings.notice.recordOf', { date: formatLocalDate(sentAt) })}
          subtitle={joinDetails(
            withdrawnAt !== null && t('meetings.notice.withdrawn'),
            describeReach(t, recipients),
          )}
          onPress={() => navigation.navigate('MeetingNoticeRecord', { meetingId, noticeId: id })}
        />
      ))}
    </ListGroup>
  );
}

function DraftDetails({ draft }: { draft: NoticeDraft }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const period = {
    firstDay: formatDate(draft.noticeFirstDay),
    lastDay: formatDate(draft.noticeLastDay),
  };
  return (
    <>
      <Notice
        tone={draft.isWithinWindow ? undefined : 'warning'}
        message={t(
          draft.isWithinWindow ? 'meetings.notice.window' : 'meetings.notice.outsideWindow',
          period,
        )}
      />
      {draft.ownerlessApartmentNumbers.length > 0 && (
        <Notice
          tone="warning"
          message={t('meetings.notice.ownerless', {
            apartmentNumbers: draft.ownerlessApartmentNumbers.join(', '),
          })}
        />
      )}
      <DeliveryChannels report={draft.preview} isPreview />
      <Caption>
        {t(draft.allowsElectronic ? 'meetings.notice.consentHint' : 'meetings.notice.noResolution')}
      </Caption>
    </>
  );
}

function SendButton({ meetingId, draft }: { meetingId: string; draft: NoticeDraft }): ReactNode {
  const { t } = useTranslation();
  const sendNotice = useEndpointMutation(sendMeetingNoticeEndpoint);
  if (!draft.isWithinWindow || draft.ownerlessApartmentNumbers.length > 0) {
    return (
      <Button
        label={t('meetings.notice.send')}
        onPress={() => sendNotice({ meetingId })}
        isDisabled
      />
    );
  }
  return (
    <ConfirmationButton
      label={t('meetings.notice.send')}
      question={t('meetings.notice.sendQuestion')}
      message={t('meetings.notice.sendHint')}
      onConfirm={() => sendNotice({ meetingId })}
    />
  );
}

function CurrentNoticeActions({
  meetingId,
  notice,
}: {
  meetingId: string;
  notice: SentNotice;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getToday } = useFormatters();
  const { data: meeting } = useEndpointQuery(getMeetingEndpoint, { meetingId });
  const withdrawNotice = useEndpointMutation(withdrawMeetingNoticeEndpoint);
  const letterCount = notice.recipients.filter(
    ({ channel, deliveredAt }) => channel === 'letter' && deliveredAt === null,
  ).length;
  if (meeting?.status !== 'notice_sent' || getToday() >= meeting.date) {
    return null;
  }
  return (
    <>
      {letterCount > 0 && (
        <Button
          icon={Printer}
          label={t('meetings.notice.printLetters', { letterCount })}
          onPress={() => navigation.navigate('PrintQueue')}
        />
      )}
      <ConfirmationButton
        variant="danger"
        label={t('meetings.notice.withdraw')}
        question={t('meetings.notice.withdrawQuestion')}
        message={t('meetings.notice.withdrawHint')}
        onConfirm={() => withdrawNotice({ meetingId })}
      />
    </>
  );
}

export function MeetingNoticeScreen(): ReactNode {
  const { t } = useTranslation();
  const { meetingId } = useRouteParams<'MeetingNotice'>();
  const query = useEndpointQuery(getMeetingNoticesEndpoint, { meetingId });
  return (
    <QueryScreen
      query={query}
      renderFooter={({ draft }) => draft && <SendButton meetingId={meetingId} draft={draft} />}
    >
      {({ draft, notices }) => {
        const currentNotice = notices.find(({ withdrawnAt }) => withdrawnAt === null);
        return (
          <>
            {draft && <DraftDetails draft={draft} />}
            {notices.length > 0 && <NoticeHistory meetingId={meetingId} notices={notices} />}
            {currentNotice && <CurrentNoticeActions meetingId={meetingId} notice={currentNotice} />}
            {draft === null && notices.length === 0 && (
              <Notice message={t('meetings.notice.notSent')} />
            )}
          </>
        );
      }}
    </QueryScreen>
  );
}
