import { MAX_ATTACHMENT_COUNT } from '@brf/contract/core/files';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/device-services.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { FieldFrame, type FieldProps } from '../../ui/form/field.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import type { DraftFile } from './use-file-uploader.ts';

export function AttachmentsField<Input extends FieldValues, Output>({
  control,
  name,
  maxCount = MAX_ATTACHMENT_COUNT,
}: Pick<FieldProps<Input, Output, DraftFile[]>, 'control' | 'name'> & {
  maxCount?: number;
}): ReactNode {
  const { t } = useTranslation();
  const { pickers } = useDeviceServices();
  const { field } = useController({ control, name });
  const files: DraftFile[] = field.value;

  async function addFile(): Promise<void> {
    const file = await pickers.pickFile(['application/pdf']);
    if (file !== null) {
      field.onChange([...files, file]);
    }
  }

  return (
    <FieldFrame name={name} label={t('files.attachments')}>
      <ListGroup>
        {files.map((file) => (
          <ListRow
            key={file.uri}
            icon={FileText}
            title={file.name}
            trailing={
              <IconButton
                icon={X}
                label={t('files.removeAttachment', { name: file.name })}
                onPress={() => field.onChange(files.filter(({ uri }) => uri !== file.uri))}
              />
            }
          />
        ))}
      </ListGroup>
      {files.length < maxCount && (
        <Button
          variant="secondary"
          icon={Paperclip}
          label={t('files.attachPdf')}
          onPress={addFile}
        />
      )}
    </FieldFrame>
  );
}
