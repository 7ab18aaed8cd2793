import Megaphone from 'lucide-react-native/icons/megaphone';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const forumMenuItems: GroupedMenuItem[] = [
  { group: 'neighbourhood', screen: 'News', titleKey: 'forum.news', icon: Megaphone },
  { group: 'information', screen: 'News', titleKey: 'forum.news', icon: Megaphone },
];
