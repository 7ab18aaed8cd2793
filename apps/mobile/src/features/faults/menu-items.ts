import type { MenuItem } from '../../navigation/screen-definition.ts';

export const faultsHomeTiles: MenuItem[] = [];

export const faultsAdminItems: MenuItem[] = [];
