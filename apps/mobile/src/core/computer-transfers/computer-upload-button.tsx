import {
  describeFileRequest,
  downloadComputerUploadEndpoint,
} from '@brf/contract/core/computer-transfers';
import type { UploadEndpoint } from '@brf/contract/protocol/endpoint';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useEndpointDownload } from '../../api/mutations.ts';
import type { LocalFile } from '../../device/files.ts';
import { translateError } from '../../i18n/translate-error.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { useAction } from '../../ui/buttons/use-action.ts';
import { ErrorText } from '../../ui/feedback/error-text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { ComputerTransferButton, type CompletedTransfer } from './computer-transfer-button.tsx';

/** An error that it throws is shown in the sheet. */
type FileHandler = (file: LocalFile) => Promise<void>;

function ReceivedFile({
  transferId,
  fileName,
  closeTransfer,
  createCode,
  onFile,
}: CompletedTransfer & { onFile: FileHandler }): ReactNode {
  const { t } = useTranslation();
  const downloadUpload = useEndpointDownload(downloadComputerUploadEndpoint);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function fetchFile(): Promise<void> {
    await onFile(await downloadUpload({ transferId }, fileName));
    closeTransfer();
  }

  const { runAction, isPending } = useAction(fetchFile, (error) =>
    setErrorMessage(translateError(t, error)),
  );
  const startFetch = useEffectEvent(runAction);
  useEffect(() => startFetch(), []);

  return (
    <>
      <Notice message={t('computerTransfers.received', { fileName })} />
      {isPending || errorMessage === undefined ? (
        <ActivityIndicator aria-label={t('common.loading')} />
      ) : (
        <>
          <ErrorText message={errorMessage} />
          <Button
            label={t('computerTransfers.sendAnother')}
            onPress={createCode}
            requiresConnection
          />
          <Button variant="secondary" label={t('common.retry')} onPress={runAction} />
        </>
      )}
    </>
  );
}

export function ComputerUploadButton({
  endpoint,
  onFile,
}: {
  endpoint: UploadEndpoint;
  onFile: FileHandler;
}): ReactNode {
  return (
    <ComputerTransferButton
      request={describeFileRequest(endpoint)}
      renderCompleted={(transfer) => <ReceivedFile {...transfer} onFile={onFile} />}
    />
  );
}
