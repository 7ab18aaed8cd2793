import {
  addMeetingDocumentEndpoint,
  deleteAgendaItemEndpoint,
  deleteMeetingDocumentEndpoint,
  getMeetingEndpoint,
  moveAgendaItemEndpoint,
  type AgendaItem,
  type Meeting,
} from '@brf/contract/modules/meetings';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { useHasAccess } from '../../../api/session-context.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../../ui/buttons/confirmation-button.tsx';
import { TextSection } from '../../../ui/content/text-section.tsx';
import { Caption, Text } from '../../../ui/content/text.tsx';
import { DeleteButton } from '../../../ui/form/delete-button.tsx';
import { Card, Row } from '../../../ui/layout.tsx';
import { ScreenLoader, ScrollScreen } from '../../../ui/screens/scroll-screen.tsx';
import { MeetingFiles } from '../meeting-files.tsx';
import { DecisionSummary } from '../minutes/decision-summary.tsx';
import { RemovedItemScreen } from '../removed-item-screen.tsx';
import { UploadPdfButton } from '../upload-pdf-button.tsx';

interface ItemProps {
  meeting: Meeting;
  item: AgendaItem;
}

function DocumentActions({ meeting: { id: meetingId }, item }: ItemProps): ReactNode {
  const { t } = useTranslation();
  const addDocument = useEndpointMutation(addMeetingDocumentEndpoint);
  const deleteDocument = useEndpointMutation(deleteMeetingDocumentEndpoint);
  return (
    <>
      <UploadPdfButton
        variant="secondary"
        label={t('files.attachPdf')}
        onUpload={(fileId) => addDocument({ meetingId, itemId: item.id, fileId })}
      />
      {item.documents.map(({ id, name }) => (
        <ConfirmationButton
          key={id}
          variant="secondary"
          label={t('files.removeAttachment', { name })}
          question={t('meetings.removeDocumentQuestion')}
          onConfirm={() => deleteDocument({ meetingId, fileId: id })}
        />
      ))}
    </>
  );
}

function MoveButtons({ meeting: { id: meetingId, items }, item }: ItemProps): ReactNode {
  const { t } = useTranslation();
  const moveItem = useEndpointMutation(moveAgendaItemEndpoint);
  const index = items.indexOf(item);
  const moveBy = (offset: number): Promise<void> =>
    moveItem({ meetingId, itemId: item.id, index: index + offset });
  return (
    <>
      <Caption>{t('meetings.itemNumber', { number: index + 1, itemCount: items.length })}</Caption>
      <Row gap="sm" canWrap>
        <Button
          variant="secondary"
          label={t('meetings.moveUp')}
          isDisabled={index === 0}
          onPress={() => moveBy(-1)}
          canGrow
        />
        <Button
          variant="secondary"
          label={t('meetings.moveDown')}
          isDisabled={index === items.length - 1}
          onPress={() => moveBy(1)}
          canGrow
        />
      </Row>
    </>
  );
}

function DeleteItemButton({ meeting, item }: ItemProps): ReactNode {
  const { t } = useTranslation();
  const deleteItem = useEndpointMutation(deleteAgendaItemEndpoint);
  return (
    <DeleteButton
      label={t(item.isOwn ? 'meetings.withdrawMotion' : 'common.delete')}
      question={t('meetings.deleteItemQuestion')}
      onDelete={() => deleteItem({ meetingId: meeting.id, itemId: item.id })}
    />
  );
}

function ItemFooter({ meeting, item }: ItemProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { meetingId: meeting.id, itemId: item.id };
  if (meeting.status === 'planned') {
    return (
      <Button
        label={t(item.isTextFixed ? 'meetings.writeReply' : 'common.edit')}
        onPress={() => navigation.navigate('EditAgendaItem', params)}
      />
    );
  }
  return (
    <Button
      label={t('meetings.decision.record')}
      onPress={() => navigation.navigate('MeetingDecision', params)}
    />
  );
}

function ItemDetails({ meeting, item }: ItemProps): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const canManage = useHasAccess('manage_registers');
  const { status, date, minutes } = meeting;
  const isPlanned = status === 'planned';
  const canRecordDecision = status !== 'cancelled' && getToday() >= date && minutes === null;
  return (
    <ScrollScreen
      footer={
        canManage &&
        (isPlanned || canRecordDecision) && <ItemFooter meeting={meeting} item={item} />
      }
    >
      <Card gap="xs">
        {item.proposerName !== '' && (
          <Caption>{t('meetings.motionFrom', { name: item.proposerName })}</Caption>
        )}
        <Text variant="heading">{item.title}</Text>
        {item.description !== '' && <Text>{item.description}</Text>}
      </Card>
      {item.reply !== '' && <TextSection title={t('meetings.boardReply')} text={item.reply} />}
      {item.decision !== null && <DecisionSummary decision={item.decision} />}
      {item.documents.length > 0 && <MeetingFiles meetingId={meeting.id} files={item.documents} />}
      {canManage && (isPlanned || status === 'notice_sent') && (
        <DocumentActions meeting={meeting} item={item} />
      )}
      {canManage && isPlanned && <MoveButtons meeting={meeting} item={item} />}
      {(canManage || item.isOwn) && isPlanned && <DeleteItemButton meeting={meeting} item={item} />}
    </ScrollScreen>
  );
}

export function AgendaItemScreen(): ReactNode {
  const { meetingId, itemId } = useRouteParams<'AgendaItem'>();
  const query = useEndpointQuery(getMeetingEndpoint, { meetingId });
  return (
    <ScreenLoader query={query}>
      {(meeting) => {
        const item = meeting.items.find(({ id }) => id === itemId);
        return item === undefined ? (
          <RemovedItemScreen />
        ) : (
          <ItemDetails meeting={meeting} item={item} />
        );
      }}
    </ScreenLoader>
  );
}
