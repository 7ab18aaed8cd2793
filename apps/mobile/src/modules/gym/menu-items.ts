import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const gymMenuItems: GroupedMenuItem[] = [
  { group: 'neighbourhood', screen: 'Gym', titleKey: 'gym.title', icon: Dumbbell },
  { group: 'finance', screen: 'GymAdmin', titleKey: 'gym.title', icon: Dumbbell },
];
