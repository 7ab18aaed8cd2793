import Gavel from 'lucide-react-native/icons/gavel';
import Scale from 'lucide-react-native/icons/scale';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const meetingsMenuItems: GroupedMenuItem[] = [
  { group: 'neighbourhood', screen: 'Meetings', titleKey: 'meetings.shortTitle', icon: Gavel },
  { group: 'meetings', screen: 'BoardMeetings', titleKey: 'meetings.title', icon: Gavel },
  {
    group: 'meetings',
    screen: 'MeetingSettings',
    titleKey: 'meetings.settings.title',
    icon: Scale,
  },
];
