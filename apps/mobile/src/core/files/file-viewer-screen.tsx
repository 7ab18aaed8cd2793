import FileCheck from 'lucide-react-native/icons/file-check';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/device-services.ts';
import type { LocalFile } from '../../device/files.ts';
import { ScreenHeader } from '../../navigation/screen-header.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { spacing } from '../../ui/theme.ts';
import { ComputerDownloadButton } from '../computer-transfers/computer-download-button.tsx';
import { ZoomableImage } from './zoomable-image.tsx';

function FileContent({ file }: { file: LocalFile }): ReactNode {
  const { t } = useTranslation();
  const { PdfViewer, files } = useDeviceServices();
  const [hasFailed, setHasFailed] = useState(false);
  if (file.contentType.startsWith('image/')) {
    return <ZoomableImage uri={file.uri} label={file.name} />;
  }
  const shareAction = { label: t('files.shareFile'), onPress: () => files.shareFile(file) };
  if (hasFailed) {
    return (
      <EmptyState
        icon={FileX}
        tone="warning"
        title={t('files.cannotDisplay')}
        message={t('files.cannotDisplayHint')}
        action={shareAction}
      />
    );
  }
  if (!file.contentType.startsWith('application/pdf')) {
    return (
      <EmptyState
        icon={FileCheck}
        title={t('files.ready')}
        message={t('files.cannotDisplayHint')}
        action={shareAction}
      />
    );
  }
  return <PdfViewer uri={file.uri} onError={() => setHasFailed(true)} />;
}

export function FileViewerScreen(): ReactNode {
  const { t } = useTranslation();
  const { files } = useDeviceServices();
  const { file, request } = useRouteParams<'FileViewer'>();
  return (
    <Screen>
      <ScreenHeader
        title={file.name}
        action={
          <IconButton
            icon={Share}
            colour="primary"
            label={t('common.share')}
            onPress={() => files.shareFile(file)}
          />
        }
      />
      <Column isFlexible>
        <FileContent file={file} />
      </Column>
      {request && (
        <Column style={{ padding: spacing.lg, paddingTop: spacing.sm }}>
          <ComputerDownloadButton request={request} />
        </Column>
      )}
    </Screen>
  );
}
