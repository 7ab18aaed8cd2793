import { apartmentLink } from '@brf/contract/core/households';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type {
  BoardArea,
  ScreenDefinitions,
  TabDefinition,
} from '../../navigation/screen-definition.ts';
import { ApartmentScreen } from './apartment-screen.tsx';
import { BoardAreaScreen } from './board-areas.tsx';
import { BoardScreen } from './board-screen.tsx';
import { BoardSearchScreen } from './board-search-screen.tsx';

export const boardTab: TabDefinition = {
  component: BoardScreen,
  titleKey: 'board.title',
  icon: ClipboardList,
  path: 'admin',
  access: 'open_board_area',
};

export type BoardParamList = {
  BoardArea: { area: BoardArea };
  BoardSearch: undefined;
  Apartment: { apartmentId: string };
};

export const boardScreens: ScreenDefinitions<BoardParamList> = {
  BoardArea: { component: BoardAreaScreen, titleKey: 'board.title', access: 'open_board_area' },
  BoardSearch: {
    component: BoardSearchScreen,
    titleKey: 'common.search',
    path: 'admin/search',
    access: 'read_registers',
  },
  Apartment: {
    component: ApartmentScreen,
    titleKey: 'households.apartment',
    path: apartmentLink.pattern,
    access: 'read_registers',
  },
};
