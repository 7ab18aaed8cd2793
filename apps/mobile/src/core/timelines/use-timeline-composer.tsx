import { MAX_ATTACHMENT_COUNT, MAX_PHOTO_COUNT } from '@brf/contract/core/files';
import {
  MAX_TIMELINE_TEXT_LENGTH,
  type TimelineText,
  type TimelineTextKind,
} from '@brf/contract/core/timelines';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/device-services.ts';
import type { LocalFile } from '../../device/files.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { ActionMenu, type MenuAction } from '../../ui/buttons/action-menu.tsx';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { Text } from '../../ui/content/text.tsx';
import { ProgressBar } from '../../ui/feedback/progress-bar.tsx';
import type { MessageComposerProps } from '../../ui/inputs/message-composer.tsx';
import { SegmentedControl } from '../../ui/inputs/segmented-control.tsx';
import { Row } from '../../ui/layout.tsx';
import { spacing } from '../../ui/theme.ts';
import { PhotoPermissionNotice } from '../files/photo-permission-notice.tsx';
import { useFileUploader } from '../files/use-file-uploader.ts';
import { usePhotoPicker } from '../files/use-photo-picker.ts';
import type { TimelineTeam } from './timeline-entry.tsx';

export interface TimelineComposerOptions {
  /** What the user may write. The first kind is the default. With none, there is no composer. */
  kinds: TimelineTextKind[];
  /** Why the record accepts no message. Notes are not affected. */
  closedReason?: string;
  onSend: (text: TimelineText) => Promise<unknown>;
}

/** Adds attachments and the choice between a message and a note to the message composer. */
export function useTimelineComposer({
  kinds,
  closedReason,
  team,
  onSend,
}: TimelineComposerOptions & { team: TimelineTeam }): MessageComposerProps | undefined {
  const { t } = useTranslation();
  const { pickers } = useDeviceServices();
  const [chosenKind, setChosenKind] = useState<TimelineTextKind>();
  const [photos, setPhotos] = useState<LocalFile[]>([]);
  const [documents, setDocuments] = useState<LocalFile[]>([]);
  const { uploadPhotos, uploadDocuments, uploadProgress } = useFileUploader();
  const { pickPhotos, isPermissionDenied } = usePhotoPicker(
    MAX_PHOTO_COUNT - photos.length,
    (newPhotos) => setPhotos([...photos, ...newPhotos]),
  );

  const kind = kinds.find((candidate) => candidate === chosenKind) ?? kinds[0];
  if (kind === undefined) {
    return undefined;
  }

  async function pickDocument(): Promise<void> {
    const file = await pickers.pickFile(['application/pdf']);
    if (file !== null) {
      setDocuments([...documents, file]);
    }
  }

  // Keeps the files that were added while a request was pending.
  function removeFiles(): void {
    setPhotos((files) => files.filter((file) => !photos.includes(file)));
    setDocuments((files) => files.filter((file) => !documents.includes(file)));
  }

  const attachActions: MenuAction[] = [];
  if (photos.length < MAX_PHOTO_COUNT) {
    attachActions.push(
      { label: t('files.choosePhotos'), icon: Images, onPress: () => pickPhotos('library') },
      { label: t('files.takePhoto'), icon: Camera, onPress: () => pickPhotos('camera') },
    );
  }
  if (documents.length < MAX_ATTACHMENT_COUNT) {
    attachActions.push({ label: t('files.attachPdf'), icon: FileText, onPress: pickDocument });
  }
  const fileSummary = joinDetails(
    photos.length > 0 && t('timelines.photoCount', { count: photos.length }),
    ...documents.map(({ name }) => name),
  );

  return {
    label: t(kind === 'note' ? `timelines.teams.${team}.writeNote` : 'timelines.writeMessage'),
    closedReason: kind === 'message' ? closedReason : undefined,
    maxLength: MAX_TIMELINE_TEXT_LENGTH,
    leading: <ActionMenu icon={Paperclip} title={t('timelines.attach')} actions={attachActions} />,
    header: (
      <>
        {kinds.length > 1 && (
          <SegmentedControl
            options={kinds.map((value) => ({ value, label: t(`timelines.kinds.${value}`) }))}
            value={kind}
            onChange={setChosenKind}
          />
        )}
        {isPermissionDenied && <PhotoPermissionNotice />}
        {fileSummary !== '' && (
          <Row style={{ paddingLeft: spacing.md }}>
            <Text variant="captionLabel" numberOfLines={2} style={{ flex: 1 }}>
              {fileSummary}
            </Text>
            <IconButton icon={X} label={t('timelines.removeFiles')} onPress={removeFiles} />
          </Row>
        )}
        {uploadProgress !== null && (
          <ProgressBar label={t('common.uploading')} fraction={uploadProgress} />
        )}
      </>
    ),
    async onSend({ id, body }) {
      const photoIds = await uploadPhotos(photos, id);
      const attachmentIds = await uploadDocuments(documents, id);
      await onSend({ id, kind, body, photoIds, attachmentIds });
      removeFiles();
    },
  };
}
