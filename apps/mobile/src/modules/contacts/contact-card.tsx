import {
  deleteContactEndpoint,
  editableContactKindSchema,
  type Contact,
} from '@brf/contract/modules/contacts';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Siren from 'lucide-react-native/icons/siren';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { ActionMenu, type MenuAction } from '../../ui/buttons/action-menu.tsx';
import { Avatar } from '../../ui/content/avatar.tsx';
import { EmailLink, PhoneLink } from '../../ui/content/contact-links.tsx';
import { IconTile } from '../../ui/content/icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { spacing } from '../../ui/theme.ts';

function ContactMenu({ contact: { id: contactId, name } }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteContact = useEndpointMutation(deleteContactEndpoint);
  const actions: MenuAction[] = [
    {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditContact', { contactId }),
    },
    {
      label: t('common.delete'),
      icon: Trash,
      confirmation: t('contacts.deleteQuestion', { name }),
      onPress: () => deleteContact({ contactId }),
    },
  ];
  return <ActionMenu title={t('common.optionsFor', { name })} actions={actions} />;
}

export function ContactCard({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { kind, name, description, apartmentNumber, phone, email } = contact;
  const isEditable =
    useHasAccess('manage_content') && editableContactKindSchema.safeParse(kind).success;
  return (
    <ListGroup>
      <ListRow
        leading={
          kind === 'emergency' ? <IconTile icon={Siren} tone="danger" /> : <Avatar name={name} />
        }
        title={name}
        subtitle={
          apartmentNumber === null ? description : t('common.apartment', { apartmentNumber })
        }
        trailing={isEditable && <ContactMenu contact={contact} />}
      />
      <Column style={{ paddingHorizontal: spacing.xl }}>
        {phone !== undefined && <PhoneLink phone={phone} />}
        {email !== undefined && <EmailLink email={email} />}
      </Column>
    </ListGroup>
  );
}
