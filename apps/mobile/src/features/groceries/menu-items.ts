import type { MenuItem } from '../../navigation/screen-definition.ts';

export const groceriesHomeTiles: MenuItem[] = [];

export const groceriesAdminItems: MenuItem[] = [];
