import type { ImportMode } from '@brf/contract/core/spreadsheets';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/device-services.ts';
import type { LocalFile } from '../../device/files.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';

interface ImportScreenProps<Result> {
  title: string;
  instructions: string;
  importFile: (file: LocalFile, mode: ImportMode) => Promise<Result>;
  renderPreview: (result: Result) => ReactNode;
}

/** The flow of every file import: choose a file, check the preview, save. */
export function ImportScreen<Result>({
  title,
  instructions,
  importFile,
  renderPreview,
}: ImportScreenProps<Result>): ReactNode {
  const { t } = useTranslation();
  const { pickers } = useDeviceServices();
  const closeAfterSave = useCloseAfterSave(t('spreadsheets.imported'));
  const [preview, setPreview] = useState<{ file: LocalFile; result: Result } | null>(null);

  async function chooseFile(): Promise<void> {
    // Devices report many different content types for CSV, so the server detects the type.
    const file = await pickers.pickFile(['*/*']);
    if (file !== null) {
      setPreview(null);
      setPreview({ file, result: await importFile(file, 'preview') });
    }
  }

  return (
    <ScrollScreen
      footer={
        <>
          {preview && (
            <Button
              label={t('spreadsheets.import')}
              onPress={() => closeAfterSave(importFile(preview.file, 'save'))}
              requiresConnection
            />
          )}
          <Button
            variant={preview ? 'secondary' : 'primary'}
            label={t(preview ? 'spreadsheets.chooseAnotherFile' : 'spreadsheets.chooseFile')}
            onPress={chooseFile}
            requiresConnection
          />
        </>
      }
    >
      {preview === null ? (
        <EmptyState icon={FileSpreadsheet} title={title} message={instructions} />
      ) : (
        <>
          <Notice message={t('spreadsheets.previewHint', { fileName: preview.file.name })} />
          {renderPreview(preview.result)}
        </>
      )}
    </ScrollScreen>
  );
}
