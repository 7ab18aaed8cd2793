export type LocksTopic = 'locks';

export const locksErrors = {} as const;

export const locksAuditActions = [] as const;
