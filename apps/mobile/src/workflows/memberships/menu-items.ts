import UsersRound from 'lucide-react-native/icons/users-round';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const membershipsMenuItems: GroupedMenuItem[] = [
  { group: 'myHome', screen: 'Household', titleKey: 'households.household', icon: UsersRound },
  { group: 'apartments', screen: 'Members', titleKey: 'memberships.members', icon: UsersRound },
];
