import type { MenuItem } from '../../navigation/screen-definition.ts';

export const contactsHomeTiles: MenuItem[] = [];

export const contactsAdminItems: MenuItem[] = [];
