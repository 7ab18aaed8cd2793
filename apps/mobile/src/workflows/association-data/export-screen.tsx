import { describeFileRequest } from '@brf/contract/core/computer-transfers';
import { exportAssociationEndpoint } from '@brf/contract/workflows/association-data';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointDownload } from '../../api/mutations.ts';
import { ComputerDownloadButton } from '../../core/computer-transfers/computer-download-button.tsx';
import { useDeviceServices } from '../../device/device-services.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';

export function ExportAssociationScreen(): ReactNode {
  const { t } = useTranslation();
  const { files } = useDeviceServices();
  const downloadExport = useEndpointDownload(exportAssociationEndpoint);
  return (
    <ScrollScreen
      footer={
        <Button
          label={t('associationData.export')}
          onPress={async () =>
            files.shareFile(await downloadExport({}, t('associationData.fileName')))
          }
          requiresConnection
        />
      }
    >
      <EmptyState
        icon={Archive}
        title={t('associationData.title')}
        message={t('associationData.hint')}
      />
      <ComputerDownloadButton request={describeFileRequest(exportAssociationEndpoint)} />
    </ScrollScreen>
  );
}
