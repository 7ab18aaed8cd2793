import { z } from 'zod';

export type FaultsTopic = 'faults';

export const faultsErrors = {} as const;

export const faultsAuditActions = [] as const;

export const homeFaultsSchema = z.null();
export type HomeFaults = z.infer<typeof homeFaultsSchema>;
