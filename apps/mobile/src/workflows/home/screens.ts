import House from 'lucide-react-native/icons/house';
import type { TabDefinition } from '../../navigation/screen-definition.ts';
import { HomeScreen } from './home-screen.tsx';

export const homeTab: TabDefinition = {
  component: HomeScreen,
  titleKey: 'home.title',
  icon: House,
  path: '',
  access: 'member',
};
