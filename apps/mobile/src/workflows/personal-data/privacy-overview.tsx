import { describeFileRequest } from '@brf/contract/core/computer-transfers';
import { PRIVACY_SECTIONS } from '@brf/contract/legal/privacy';
import { exportPersonalDataEndpoint } from '@brf/contract/workflows/personal-data';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointDownload } from '../../api/mutations.ts';
import { ComputerDownloadButton } from '../../core/computer-transfers/computer-download-button.tsx';
import { useDeviceServices } from '../../device/device-services.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { TextSection } from '../../ui/content/text-section.tsx';
import { Text } from '../../ui/content/text.tsx';
import { Card } from '../../ui/layout.tsx';

export function PrivacyOverview({ onDeleteAccount }: { onDeleteAccount: () => void }): ReactNode {
  const { t } = useTranslation();
  const { files } = useDeviceServices();
  const downloadExport = useEndpointDownload(exportPersonalDataEndpoint);

  async function shareExport(): Promise<void> {
    await files.shareFile(await downloadExport({}, t('personalData.export.fileName')));
  }

  return (
    <>
      <Card>
        <Text colour="textMuted">{t('personalData.export.hint')}</Text>
        <Button
          variant="secondary"
          icon={Download}
          label={t('personalData.export.title')}
          onPress={shareExport}
          requiresConnection
        />
        <ComputerDownloadButton request={describeFileRequest(exportPersonalDataEndpoint)} />
        <Button
          variant="danger"
          icon={Trash}
          label={t('personalData.deletion.title')}
          onPress={onDeleteAccount}
        />
      </Card>
      <Card gap="lg">
        {PRIVACY_SECTIONS.map((section) => (
          <TextSection
            key={section}
            title={t(`personalData.privacy.${section}.title`)}
            text={t(`personalData.privacy.${section}.text`)}
          />
        ))}
      </Card>
    </>
  );
}
