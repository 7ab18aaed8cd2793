import FilePen from 'lucide-react-native/icons/file-pen';
import Handshake from 'lucide-react-native/icons/handshake';
import Settings from 'lucide-react-native/icons/settings';
import type { ApartmentMenuItem, GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const applicationsMenuItems: GroupedMenuItem[] = [
  { group: 'myHome', screen: 'OwnApplications', titleKey: 'applications.title', icon: FilePen },
  {
    group: 'apartments',
    screen: 'ApplicationQueue',
    titleKey: 'applications.title',
    icon: FilePen,
  },
  {
    group: 'apartments',
    screen: 'ApartmentTransfers',
    titleKey: 'apartmentTransfers.title',
    icon: Handshake,
  },
  {
    group: 'settings',
    screen: 'ApplicationSettings',
    titleKey: 'applications.settings.title',
    icon: Settings,
  },
];

export const applicationsApartmentItems: ApartmentMenuItem[] = [
  { screen: 'ApplicationQueue', titleKey: 'applications.title', icon: FilePen },
  { screen: 'ApartmentTransfers', titleKey: 'apartmentTransfers.withStatement', icon: Handshake },
];
