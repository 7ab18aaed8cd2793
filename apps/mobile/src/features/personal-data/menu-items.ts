import type { MenuItem } from '../../navigation/screen-definition.ts';

export const personalDataSettingsItems: MenuItem[] = [];
