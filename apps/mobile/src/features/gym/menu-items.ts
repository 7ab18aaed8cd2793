import type { MenuItem } from '../../navigation/screen-definition.ts';

export const gymHomeTiles: MenuItem[] = [];

export const gymAdminItems: MenuItem[] = [];
