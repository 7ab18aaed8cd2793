import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/feedback/notice.tsx';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';

export function RemovedItemScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <Notice message={t('meetings.itemRemoved')} />
    </ScrollScreen>
  );
}
