import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { AuditLogScreen } from './audit-log-screen.tsx';

export type AuditLogParamList = {
  AuditLog: undefined;
};

export const auditLogScreens: ScreenDefinitions<AuditLogParamList> = {
  AuditLog: {
    component: AuditLogScreen,
    titleKey: 'auditLog.title',
    path: 'admin/audit-log',
    access: 'read_audit_log',
  },
};
