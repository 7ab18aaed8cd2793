import {
  changeRoleEndpoint,
  listMembersEndpoint,
  type Member,
} from '@brf/contract/core/associations';
import { removeMemberEndpoint } from '@brf/contract/workflows/move-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { usePagedQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { ActionMenu, type MenuAction } from '../../ui/buttons/action-menu.tsx';
import { Avatar } from '../../ui/content/avatar.tsx';
import { SearchInput } from '../../ui/inputs/search-input.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';

function MemberRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const changeRole = useEndpointMutation(changeRoleEndpoint);
  const removeMember = useEndpointMutation(removeMemberEndpoint);
  const { id: membershipId, name, role, apartmentNumber } = member;
  const grantAction: MenuAction = {
    label: t('memberships.grantAdmin'),
    icon: ShieldCheck,
    confirmation: t('memberships.grantAdminQuestion', { name }),
    onPress: () => changeRole({ membershipId, role: 'admin' }),
  };
  const revokeAction: MenuAction = {
    label: t('memberships.revokeAdmin'),
    icon: ShieldOff,
    confirmation: t(
      apartmentNumber === null
        ? 'memberships.revokeExternalAdminQuestion'
        : 'memberships.revokeAdminQuestion',
      { name },
    ),
    onPress: () => changeRole({ membershipId, role: 'resident' }),
  };
  const actions = [role === 'admin' ? revokeAction : grantAction];
  if (apartmentNumber !== null) {
    actions.push({
      label: t('memberships.removeMember'),
      icon: UserMinus,
      confirmation: t('memberships.removeMemberQuestion', { name }),
      onPress: () => removeMember({ membershipId }),
    });
  }
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(
        t(`associations.roles.${role}`),
        apartmentNumber && t('common.apartment', { apartmentNumber }),
      )}
      trailing={<ActionMenu title={t('memberships.memberOptions', { name })} actions={actions} />}
    />
  );
}

export function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listMembersEndpoint, { search });
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={<SearchInput onSearch={setSearch} />}
        renderItem={(member) => <MemberRow member={member} />}
        isFiltered={search !== ''}
        empty={{
          icon: UsersRound,
          title: t('memberships.noMembers'),
          message: t('memberships.noMembersHint'),
        }}
      />
    </Screen>
  );
}
