import { associationsAuditActions } from './associations.ts';
import { forumAuditActions } from './forum.ts';
import { householdsAuditActions } from './households.ts';

const auditActions = [
  ...associationsAuditActions,
  ...householdsAuditActions,
  ...forumAuditActions,
] as const;

export type AuditAction = (typeof auditActions)[number];
