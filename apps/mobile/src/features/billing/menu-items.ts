import type { MenuItem } from '../../navigation/screen-definition.ts';

export const billingHomeTiles: MenuItem[] = [];

export const billingAdminItems: MenuItem[] = [];
