export type GymTopic = 'gym';

export const gymErrors = {} as const;

export const gymAuditActions = [] as const;
