export type ModerationTopic = 'moderation';

export const moderationErrors = {} as const;

export const moderationAuditActions = [] as const;
