import { TERMS_SECTIONS } from '@brf/contract/legal/terms-of-use';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { TextSection } from '../../ui/content/text-section.tsx';
import { Card, Column } from '../../ui/layout.tsx';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';
import { Sheet } from '../../ui/screens/sheet.tsx';

function TermsOfUse(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      {TERMS_SECTIONS.map((section) => (
        <TextSection
          key={section}
          title={t(`termsOfUse.${section}.title`)}
          text={t(`termsOfUse.${section}.text`)}
        />
      ))}
    </Column>
  );
}

export function TermsOfUseScreen(): ReactNode {
  return (
    <ScrollScreen>
      <Card>
        <TermsOfUse />
      </Card>
    </ScrollScreen>
  );
}

/** Opens the terms in a sheet, which also works outside the navigator. */
export function TermsOfUseButton(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton label={t('termsOfUse.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('termsOfUse.title')} onClose={() => setIsOpen(false)}>
          <TermsOfUse />
        </Sheet>
      )}
    </>
  );
}
