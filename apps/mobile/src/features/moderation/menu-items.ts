import type { MenuItem } from '../../navigation/screen-definition.ts';

export const moderationAdminItems: MenuItem[] = [];

export const moderationSettingsItems: MenuItem[] = [];
