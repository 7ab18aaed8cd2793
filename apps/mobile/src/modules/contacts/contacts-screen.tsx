import { listContactsEndpoint, type Contact } from '@brf/contract/modules/contacts';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { Menu } from '../../navigation/menu.tsx';
import { Section } from '../../ui/content/section.tsx';
import { SearchInput } from '../../ui/inputs/search-input.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { ContactCard } from './contact-card.tsx';
import { contactsSettingsItems } from './menu-items.ts';

export function ContactsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useHasAccess('manage_content');
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listContactsEndpoint, { search });
  const addAction = {
    label: t('common.add'),
    icon: Plus,
    onPress: () => navigation.navigate('NewContact'),
  };

  function renderContact(contact: Contact): ReactElement {
    const card = <ContactCard contact={contact} />;
    const isFirstOfKind = query.data?.find(({ kind }) => kind === contact.kind)?.id === contact.id;
    return isFirstOfKind ? (
      <Section title={t(getLabelKey(`contacts.kinds.${contact.kind}`))}>{card}</Section>
    ) : (
      card
    );
  }

  return (
    <Screen>
      <PagedList
        query={query}
        layout="cards"
        header={
          <>
            <SearchInput onSearch={setSearch} />
            {search === '' && <Menu items={contactsSettingsItems} />}
          </>
        }
        renderItem={renderContact}
        isFiltered={search !== ''}
        empty={{
          icon: UsersRound,
          title: t('contacts.noContacts'),
          message: t(canManage ? 'contacts.noContactsAdminHint' : 'contacts.noContactsHint'),
        }}
        floatingAction={canManage ? addAction : undefined}
      />
    </Screen>
  );
}
