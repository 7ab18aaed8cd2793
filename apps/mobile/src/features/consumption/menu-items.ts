import type { MenuItem } from '../../navigation/screen-definition.ts';

export const consumptionHomeTiles: MenuItem[] = [];

export const consumptionAdminItems: MenuItem[] = [];
