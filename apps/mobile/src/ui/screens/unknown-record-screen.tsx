import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../feedback/empty-state.tsx';
import { ScrollScreen } from './scroll-screen.tsx';

/** Replaces a form whose record has a value that this app version can neither show nor save. */
export function UnknownRecordScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <EmptyState
        icon={CircleAlert}
        title={t('common.updateTitle')}
        message={t('common.unknownRecord')}
      />
    </ScrollScreen>
  );
}
