import type { FileRequest } from '@brf/contract/core/computer-transfers';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/feedback/notice.tsx';
import { ComputerTransferButton } from './computer-transfer-button.tsx';

export function ComputerDownloadButton({ request }: { request: FileRequest }): ReactNode {
  const { t } = useTranslation();
  return (
    <ComputerTransferButton
      request={request}
      renderCompleted={({ fileName }) => (
        <Notice
          tone="primary"
          icon={CircleCheck}
          message={t('computerTransfers.downloaded', { fileName })}
        />
      )}
    />
  );
}
