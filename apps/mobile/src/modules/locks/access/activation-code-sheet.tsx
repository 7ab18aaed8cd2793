import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../ui/content/text.tsx';
import { Sheet } from '../../../ui/screens/sheet.tsx';

interface ActivationCodeSheetProps {
  code: string;
  hint: string;
  onClose: () => void;
}

export function ActivationCodeSheet({ code, hint, onClose }: ActivationCodeSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('locks.activationCode')} onClose={onClose}>
      <Text variant="code" align="center" selectable>
        {code}
      </Text>
      <Text colour="textMuted" align="center">
        {hint}
      </Text>
    </Sheet>
  );
}
