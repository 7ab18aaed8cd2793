import {
  BOARD_DOCUMENT_CONTENT_TYPES,
  DOCUMENT_CONTENT_TYPES,
  uploadDocumentFileEndpoint,
} from '@brf/contract/core/files';
import { assertFileSize } from '@brf/contract/uploads';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoPermissionNotice } from '../../core/files/photo-permission-notice.tsx';
import type { DraftFile } from '../../core/files/use-file-uploader.ts';
import { useDeviceServices } from '../../device/device-services.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { FieldFrame, type FieldProps } from '../../ui/form/field.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';

export function DocumentFileField<Input extends FieldValues, Output>({
  control,
  name,
  isForBoard,
  onFileName,
}: Pick<FieldProps<Input, Output, DraftFile>, 'control' | 'name'> & {
  isForBoard: boolean;
  onFileName: (fileName: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { pickers } = useDeviceServices();
  const { field, fieldState } = useController({ control, name });
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const selectedFile: DraftFile | undefined = field.value;

  async function chooseFile(): Promise<void> {
    const file = await pickers.pickFile(
      isForBoard ? BOARD_DOCUMENT_CONTENT_TYPES : DOCUMENT_CONTENT_TYPES,
    );
    if (file !== null) {
      assertFileSize(file.sizeBytes, uploadDocumentFileEndpoint.maxUploadBytes);
      field.onChange(file);
      onFileName(file.name);
    }
  }

  async function choosePhoto(): Promise<void> {
    const result = await pickers.pickPhotos('library', 1);
    setIsPermissionDenied(result === 'permission-denied');
    if (result !== 'permission-denied' && result.length > 0) {
      field.onChange(result[0]);
    }
  }

  return (
    <FieldFrame
      label={t('documents.file')}
      hint={t(isForBoard ? 'documents.boardFileHint' : 'documents.fileHint')}
      errorMessage={fieldState.error && t('documents.fileMissing')}
    >
      <Column gap="sm">
        {selectedFile && (
          <ListGroup>
            <ListRow icon={FileText} title={selectedFile.name} />
          </ListGroup>
        )}
        <Row canWrap gap="sm">
          <Button
            canGrow
            variant="secondary"
            icon={Paperclip}
            label={t('documents.chooseFile')}
            onPress={chooseFile}
          />
          <Button
            canGrow
            variant="secondary"
            icon={Images}
            label={t('documents.choosePhoto')}
            onPress={choosePhoto}
          />
        </Row>
        {isPermissionDenied && <PhotoPermissionNotice />}
      </Column>
    </FieldFrame>
  );
}
