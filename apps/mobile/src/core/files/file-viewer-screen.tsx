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
import { Screen } from '../../ui/screens/screen.tsx';
import { ZoomableImage } from './zoomable-image.tsx';

function FileContent({ file }: { file: LocalFile }): ReactNode {
  const { t } = useTranslation();
  const { PdfViewer } = useDeviceServices();
  const [hasFailed, setHasFailed] = useState(false);
  if (file.contentType.startsWith('image/')) {
    return <ZoomableImage uri={file.uri} label={file.name} />;
  }
  if (hasFailed || !file.contentType.startsWith('application/pdf')) {
    return (
      <EmptyState
        icon={FileX}
        tone="warning"
        title={t('files.cannotDisplay')}
        message={t('files.cannotDisplayHint')}
      />
    );
  }
  return <PdfViewer uri={file.uri} onError={() => setHasFailed(true)} />;
}

export function FileViewerScreen(): ReactNode {
  const { t } = useTranslation();
  const { files } = useDeviceServices();
  const { file } = useRouteParams<'FileViewer'>();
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
      <FileContent file={file} />
    </Screen>
  );
}
