import { downloadOwnExtractEndpoint } from '@brf/contract/core/registers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons/button.tsx';
import { useOpenFile } from '../files/use-open-file.ts';

export function OwnExtractButton(): ReactNode {
  const { t } = useTranslation();
  const openExtract = useOpenFile(downloadOwnExtractEndpoint);
  return (
    <Button
      variant="secondary"
      label={t('registers.extract')}
      onPress={() => openExtract({}, `${t('registers.extract')}.pdf`)}
      requiresConnection
    />
  );
}
