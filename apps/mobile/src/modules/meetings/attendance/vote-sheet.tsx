import type { Meeting } from '@brf/contract/modules/meetings';
import {
  deleteProxyEndpoint,
  setAttendanceEndpoint,
  setVoteRulingEndpoint,
  type Vote,
} from '@brf/contract/modules/meetings/attendance';
import type { EndpointInput } from '@brf/contract/protocol/endpoint';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../../ui/buttons/confirmation-button.tsx';
import { TextButton } from '../../../ui/buttons/text-button.tsx';
import { Caption, Text } from '../../../ui/content/text.tsx';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { RadioList } from '../../../ui/inputs/radio-list.tsx';
import { DetailRow } from '../../../ui/lists/detail-row.tsx';
import { Sheet } from '../../../ui/screens/sheet.tsx';
import { formatApartments, formatMemberName, formatOwnerNames } from '../member-texts.ts';

interface VoteProps {
  meeting: Meeting;
  vote: Vote;
  onClose: () => void;
}

interface AttendeeButtonsProps {
  attendee: Omit<EndpointInput<typeof setAttendanceEndpoint>, 'status'>;
  name: string;
  isPresent: boolean;
  onDone: () => void;
}

function AttendeeButtons({ attendee, name, isPresent, onDone }: AttendeeButtonsProps): ReactNode {
  const { t } = useTranslation();
  const setAttendance = useEndpointMutation(setAttendanceEndpoint);

  async function saveStatus(status: 'present' | 'left' | 'absent'): Promise<void> {
    await setAttendance({ ...attendee, status });
    onDone();
  }

  if (!isPresent) {
    return (
      <Button
        label={t('meetings.checkIn.arrive', { name })}
        onPress={() => saveStatus('present')}
        requiresConnection
      />
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        label={t('meetings.checkIn.leave', { name })}
        onPress={() => saveStatus('left')}
        requiresConnection
      />
      <TextButton
        label={t('meetings.checkIn.undo', { name })}
        onPress={() => saveStatus('absent')}
      />
    </>
  );
}

function AttendanceActions({ meeting: { id: meetingId }, vote, onClose }: VoteProps): ReactNode {
  const { t } = useTranslation();
  const setRuling = useEndpointMutation(setVoteRulingEndpoint);
  return (
    <>
      {vote.owners.map(({ entryId, name, isPresent }) => (
        <AttendeeButtons
          key={entryId}
          attendee={{ meetingId, entryId, isProxy: false }}
          name={formatMemberName(t, name)}
          isPresent={isPresent}
          onDone={onClose}
        />
      ))}
      {vote.proxy && (
        <AttendeeButtons
          attendee={{ meetingId, entryId: vote.id, isProxy: true }}
          name={t('meetings.proxy.asProxy', { name: formatMemberName(t, vote.proxy.name) })}
          isPresent={vote.proxy.isPresent}
          onDone={onClose}
        />
      )}
      {vote.isFlagged && (
        <>
          <Notice tone="warning" message={t('meetings.checkIn.flaggedHint')} />
          <RadioList<boolean | null>
            options={[
              { value: true, label: t('meetings.ruledIn') },
              { value: false, label: t('meetings.ruledOut') },
            ]}
            value={vote.isEntitled}
            onChange={(value) =>
              setRuling({ meetingId, entryId: vote.id, isEntitled: value === true })
            }
          />
        </>
      )}
    </>
  );
}

function ProxyActions({ meeting, vote }: Omit<VoteProps, 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const deleteProxy = useEndpointMutation(deleteProxyEndpoint);
  const input = { meetingId: meeting.id, entryId: vote.id };
  if (vote.owners.some(({ isPresent }) => isPresent)) {
    return null;
  }
  if (vote.proxy === null) {
    return (
      <Button
        variant="secondary"
        label={t('meetings.proxy.record')}
        onPress={() => navigation.navigate('MeetingProxy', input)}
      />
    );
  }
  return (
    <>
      <Caption>
        {t('meetings.proxy.seen', {
          name: formatMemberName(t, vote.proxy.name),
          date: formatDate(vote.proxy.signedOn),
        })}
      </Caption>
      <ConfirmationButton
        variant="danger"
        label={t('meetings.proxy.delete')}
        question={t('meetings.proxy.deleteQuestion')}
        onConfirm={() => deleteProxy(input)}
      />
    </>
  );
}

export function VoteSheet({ meeting, vote, onClose }: VoteProps): ReactNode {
  const { t } = useTranslation();
  const { getToday, formatTime } = useFormatters();
  const isOpen = meeting.status === 'notice_sent';
  const hasStarted = getToday() >= meeting.date;
  return (
    <Sheet title={formatApartments(t, vote.apartmentNumbers)} onClose={onClose}>
      <Text>{formatOwnerNames(t, vote)}</Text>
      {vote.attendances.map(({ name, arrivedAt, leftAt }) => (
        <DetailRow
          key={name + arrivedAt}
          label={formatMemberName(t, name)}
          value={`${formatTime(arrivedAt)}–${leftAt === null ? '' : formatTime(leftAt)}`}
        />
      ))}
      {isOpen && !hasStarted && <Notice message={t('errors.MEETING_NOT_STARTED')} />}
      {isOpen && hasStarted && (
        <AttendanceActions meeting={meeting} vote={vote} onClose={onClose} />
      )}
      {isOpen && <ProxyActions meeting={meeting} vote={vote} />}
    </Sheet>
  );
}
