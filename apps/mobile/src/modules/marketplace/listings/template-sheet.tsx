import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../ui/lists/list-row.tsx';
import { Sheet } from '../../../ui/screens/sheet.tsx';
import {
  listingTemplateNames,
  listingTemplates,
  type ListingTemplate,
} from './listing-templates.ts';

export function TemplateSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openForm(template: ListingTemplate): void {
    onClose();
    navigation.navigate('NewListing', { template });
  }

  return (
    <Sheet title={t('marketplace.newListing')} onClose={onClose}>
      <ListGroup>
        {listingTemplateNames.map((template) => (
          <ListRow
            key={template}
            icon={listingTemplates[template].icon}
            title={t(`marketplace.templates.${template}.title`)}
            subtitle={t(`marketplace.templates.${template}.hint`)}
            onPress={() => openForm(template)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
