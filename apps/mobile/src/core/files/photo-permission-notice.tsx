import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/device-services.ts';
import { Notice } from '../../ui/feedback/notice.tsx';

export function PhotoPermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { links } = useDeviceServices();
  return (
    <Notice
      tone="warning"
      message={t('files.permissionDenied')}
      action={{ label: t('files.openSettings'), onPress: links.openDeviceSettings }}
    />
  );
}
