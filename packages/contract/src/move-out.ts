export type MoveOutTopic = 'move-out';

export const moveOutErrors = {} as const;

export const moveOutAuditActions = [] as const;
