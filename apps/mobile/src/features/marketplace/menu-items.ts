import type { MenuItem } from '../../navigation/screen-definition.ts';

export const marketplaceHomeTiles: MenuItem[] = [];

export const marketplaceAdminItems: MenuItem[] = [];
