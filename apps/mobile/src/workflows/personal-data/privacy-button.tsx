import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Sheet } from '../../ui/screens/sheet.tsx';
import { AccountDeletion } from './account-deletion.tsx';
import { PrivacyOverview } from './privacy-overview.tsx';

/** Opens the privacy page in a sheet, for a screen outside the navigator. */
export function PrivacyButton(): ReactNode {
  const { t } = useTranslation();
  const [page, setPage] = useState<'privacy' | 'deletion' | null>(null);
  return (
    <>
      <TextButton label={t('personalData.privacy.title')} onPress={() => setPage('privacy')} />
      {page !== null && (
        <Sheet title={t(`personalData.${page}.title`)} onClose={() => setPage(null)}>
          {page === 'privacy' ? (
            <PrivacyOverview onDeleteAccount={() => setPage('deletion')} />
          ) : (
            <AccountDeletion />
          )}
        </Sheet>
      )}
    </>
  );
}
