import { accountTableRules } from './account-tables.ts';
import { billingTableRules } from './billing-tables.ts';
import { contentTableRules } from './content-tables.ts';
import { fileTableRules } from './file-tables.ts';
import { homeTableRules } from './home-tables.ts';
import type { TableRule } from './table-rule.ts';

/** A rule follows the rules of the tables that its condition reads. */
export const tableRules: TableRule[] = [
  ...accountTableRules,
  ...contentTableRules,
  ...homeTableRules,
  ...billingTableRules,
  ...fileTableRules,
];
