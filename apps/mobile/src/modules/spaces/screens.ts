import type { SpaceType } from '@brf/contract/core/space-types';
import { ownSpacesLink, spaceLink } from '@brf/contract/modules/spaces';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { AssignSpaceScreen, ContractEndScreen } from './contract-form-screens.tsx';
import { ImportSpaceQueueScreen, ImportSpacesScreen } from './import-screens.tsx';
import { OwnSpacesScreen } from './own-spaces-screen.tsx';
import { QueueEntryScreen, SpaceQueuesScreen } from './queue-screens.tsx';
import { EditSpaceScreen, NewSpaceScreen } from './space-form-screens.tsx';
import { SpaceScreen, SpacesScreen } from './space-screens.tsx';
import { SpaceSettingsScreen } from './space-settings-screen.tsx';

export type SpacesParamList = {
  OwnSpaces: undefined;
  Spaces: { apartmentId?: string } | undefined;
  NewSpace: undefined;
  Space: { spaceId: string };
  EditSpace: { spaceId: string };
  AssignSpace: { spaceId: string };
  ContractEnd: { contractId: string; startsOn: string; endsOn: string | null };
  SpaceQueues: undefined;
  QueueEntry: {
    type: SpaceType;
    entry?: { apartmentId: string; apartmentNumber: string; joinedOn: string };
  };
  SpaceSettings: undefined;
  ImportSpaces: undefined;
  ImportSpaceQueue: undefined;
};

export const spacesScreens: ScreenDefinitions<SpacesParamList> = {
  OwnSpaces: {
    component: OwnSpacesScreen,
    titleKey: 'spaces.title',
    path: ownSpacesLink.pattern,
    access: 'owner_household',
    module: 'spaces',
  },
  Spaces: {
    component: SpacesScreen,
    titleKey: 'spaces.title',
    path: 'admin/spaces',
    access: 'manage_registers',
    module: 'spaces',
  },
  NewSpace: {
    component: NewSpaceScreen,
    titleKey: 'spaces.add',
    access: 'manage_registers',
    module: 'spaces',
  },
  Space: {
    component: SpaceScreen,
    titleKey: 'spaces.space',
    path: spaceLink.pattern,
    access: 'manage_registers',
    module: 'spaces',
  },
  EditSpace: {
    component: EditSpaceScreen,
    titleKey: 'spaces.space',
    access: 'manage_registers',
    module: 'spaces',
  },
  AssignSpace: {
    component: AssignSpaceScreen,
    titleKey: 'spaces.assign',
    access: 'manage_registers',
    module: 'spaces',
  },
  ContractEnd: {
    component: ContractEndScreen,
    titleKey: 'spaces.changeEnd',
    access: 'manage_registers',
    module: 'spaces',
  },
  SpaceQueues: {
    component: SpaceQueuesScreen,
    titleKey: 'spaces.queues',
    path: 'admin/space-queues',
    access: 'manage_registers',
    module: 'spaces',
  },
  QueueEntry: {
    component: QueueEntryScreen,
    titleKey: 'spaces.queueEntry',
    access: 'manage_registers',
    module: 'spaces',
  },
  SpaceSettings: {
    component: SpaceSettingsScreen,
    titleKey: 'spaces.settings',
    path: 'admin/space-settings',
    access: 'manage_registers',
    module: 'spaces',
  },
  ImportSpaces: {
    component: ImportSpacesScreen,
    titleKey: 'spaces.importSpaces',
    path: 'admin/space-import',
    access: 'manage_registers',
    module: 'spaces',
  },
  ImportSpaceQueue: {
    component: ImportSpaceQueueScreen,
    titleKey: 'spaces.importQueue',
    access: 'manage_registers',
    module: 'spaces',
  },
};
