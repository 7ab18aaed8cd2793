import type { MenuItem } from '../../navigation/screen-definition.ts';

export const documentsHomeTiles: MenuItem[] = [];

export const documentsAdminItems: MenuItem[] = [];
