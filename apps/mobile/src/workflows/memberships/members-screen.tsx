import { listMembersEndpoint, type Member } from '@brf/contract/core/associations';
import { hasAccess } from '@brf/contract/protocol/access';
import { removeMemberEndpoint } from '@brf/contract/workflows/move-out';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { usePagedQuery } from '../../api/queries.ts';
import { useHasAccess, useMembership } from '../../api/session-context.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ActionMenu, type MenuAction } from '../../ui/buttons/action-menu.tsx';
import { Avatar } from '../../ui/content/avatar.tsx';
import { SearchInput } from '../../ui/inputs/search-input.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';

function MemberRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const membership = useMembership();
  const removeMember = useEndpointMutation(removeMemberEndpoint);
  const { id: membershipId, role, roleEndsOn, apartmentNumber } = member;
  const name = member.email ?? member.name;
  const actions: MenuAction[] = [];
  if (hasAccess('manage_roles', membership) && role !== 'subtenant') {
    actions.push({
      label: t('memberships.changeRole'),
      icon: ShieldCheck,
      onPress: () => navigation.navigate('ChangeRole', member),
    });
  }
  if (hasAccess('manage_registers', membership) && apartmentNumber !== null) {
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
        t(getLabelKey(`associations.roles.${role}`)),
        roleEndsOn && t('memberships.roleEnds', { date: formatDate(roleEndsOn) }),
        apartmentNumber && t('common.apartment', { apartmentNumber }),
        member.email && t('memberships.notSignedIn'),
      )}
      trailing={<ActionMenu title={t('memberships.memberOptions', { name })} actions={actions} />}
    />
  );
}

export function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAppoint = useHasAccess('manage_roles');
  const appointAction = {
    label: t('memberships.appoint'),
    icon: Plus,
    onPress: () => navigation.navigate('AppointOfficer'),
  };
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listMembersEndpoint, { search });
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={<SearchInput onSearch={setSearch} />}
        renderItem={(member) => <MemberRow member={member} />}
        floatingAction={canAppoint ? appointAction : undefined}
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
