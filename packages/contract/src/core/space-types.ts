import { z } from 'zod';

export const spaceTypeSchema = z.enum(['garage', 'outdoor', 'charging', 'storage']);
export type SpaceType = z.infer<typeof spaceTypeSchema>;
