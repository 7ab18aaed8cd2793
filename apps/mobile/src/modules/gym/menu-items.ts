import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { MenuItem } from '../../navigation/screen-definition.ts';

export const gymHomeTiles: MenuItem[] = [{ screen: 'Gym', titleKey: 'gym.title', icon: Dumbbell }];

export const gymAdminItems: MenuItem[] = [
  { screen: 'GymAdmin', titleKey: 'gym.title', icon: Dumbbell },
];
