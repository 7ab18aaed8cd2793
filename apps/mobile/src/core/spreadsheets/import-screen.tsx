import {
  unmatchedColumnsSchema,
  type ColumnAssignments,
  type ImportResult,
  type SpreadsheetImportInput,
  type UnmatchedColumns,
} from '@brf/contract/core/spreadsheets';
import { ApiError } from '@brf/contract/errors';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UploadFunction } from '../../api/mutations.ts';
import { useDeviceServices } from '../../device/device-services.ts';
import type { LocalFile } from '../../device/files.ts';
import { translateError } from '../../i18n/translate-error.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';
import { ComputerUploadButton } from '../computer-transfers/computer-upload-button.tsx';
import { IgnoredRows } from './ignored-rows.tsx';
import { UnrecognisedColumns } from './unrecognised-columns.tsx';

interface ImportScreenProps<Result> {
  title: string;
  instructions: string;
  importFile: UploadFunction<SpreadsheetImportInput, Result>;
  renderPreview: (result: Result) => ReactNode;
}

interface Preview<Result> {
  file: LocalFile;
  assignments: ColumnAssignments;
  columns: UnmatchedColumns;
  /** The COLUMN_MISSING error, until every required column is assigned. */
  result: Result | ApiError;
}

function PreviewNotice({ file, result }: Preview<ImportResult>): ReactNode {
  const { t } = useTranslation();
  if (result instanceof ApiError) {
    return <Notice tone="warning" message={translateError(t, result)} />;
  }
  if (result.changeCount === 0) {
    return (
      <Notice tone="warning" message={t('spreadsheets.nothingToSave', { fileName: file.name })} />
    );
  }
  return <Notice message={t('spreadsheets.previewHint', { fileName: file.name })} />;
}

/** The flow of every file import: choose a file, assign columns, check the preview, save. */
export function ImportScreen<Result extends ImportResult>({
  title,
  instructions,
  importFile,
  renderPreview,
}: ImportScreenProps<Result>): ReactNode {
  const { t } = useTranslation();
  const { pickers } = useDeviceServices();
  const closeAfterSave = useCloseAfterSave(t('spreadsheets.imported'));
  const [preview, setPreview] = useState<Preview<Result> | null>(null);
  const previewResult = preview?.result instanceof ApiError ? undefined : preview?.result;
  const canSave = preview !== null && previewResult !== undefined && previewResult.changeCount > 0;

  async function loadPreview(file: LocalFile, assignments: ColumnAssignments): Promise<void> {
    try {
      const result = await importFile(
        { mode: 'preview', columnAssignments: JSON.stringify(assignments) },
        file,
      );
      setPreview({ file, assignments, columns: result, result });
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'COLUMN_MISSING')) {
        throw error;
      }
      setPreview({
        file,
        assignments,
        columns: unmatchedColumnsSchema.parse(error.details),
        result: error,
      });
    }
  }

  async function previewNewFile(file: LocalFile): Promise<void> {
    setPreview(null);
    await loadPreview(file, {});
  }

  async function chooseFile(): Promise<void> {
    // Devices report many different content types for CSV, so the server detects the type.
    const file = await pickers.pickFile(['*/*']);
    if (file !== null) {
      await previewNewFile(file);
    }
  }

  async function saveFile({ file, assignments }: Preview<Result>): Promise<void> {
    const request = importFile(
      { mode: 'save', columnAssignments: JSON.stringify(assignments) },
      file,
    );
    const result = await request;
    // The same content can have been imported since the preview.
    if (result.changeCount === 0) {
      setPreview({ file, assignments, columns: result, result });
    } else {
      await closeAfterSave(request);
    }
  }

  return (
    <ScrollScreen
      footer={
        <>
          {canSave && (
            <Button
              label={t('spreadsheets.import')}
              onPress={() => saveFile(preview)}
              requiresConnection
            />
          )}
          <Button
            variant={canSave ? 'secondary' : 'primary'}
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
          <PreviewNotice {...preview} />
          <UnrecognisedColumns
            columns={preview.columns}
            assignments={preview.assignments}
            onChange={(assignments) => loadPreview(preview.file, assignments)}
          />
          {previewResult && <IgnoredRows result={previewResult} />}
          {previewResult && renderPreview(previewResult)}
        </>
      )}
      <ComputerUploadButton endpoint={importFile.endpoint} onFile={previewNewFile} />
    </ScrollScreen>
  );
}
