import type { MenuItem } from '../../navigation/screen-definition.ts';

export const serviceOrdersHomeTiles: MenuItem[] = [];
