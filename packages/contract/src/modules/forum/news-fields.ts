import { z } from 'zod';
import { idSchema, localTimeSchema } from '../../values/fields.ts';

/** The preview takes the ids in its query string. */
export const MAX_AUDIENCE_ID_COUNT = 100;
/** How long Home and the wall screens show news that is not pinned and has no period. */
export const NEWS_LIFETIME_DAYS = 30;

/** `owners` means the owners' households, without subtenants. */
export const audienceTypeSchema = z.enum(['all', 'entrances', 'apartments', 'owners']);
export type AudienceType = z.infer<typeof audienceTypeSchema>;

export function hasAudienceIds(type: AudienceType): type is 'entrances' | 'apartments' {
  return type === 'entrances' || type === 'apartments';
}

/** `ids` are those of the entrances or the apartments. The other types have none. */
export const audienceSchema = z
  .object({ type: audienceTypeSchema, ids: z.array(idSchema).max(MAX_AUDIENCE_ID_COUNT) })
  .refine(({ type, ids }) => hasAudienceIds(type) === ids.length > 0);
export type NewsAudience = z.infer<typeof audienceSchema>;

export const periodSchema = z
  .object({ start: localTimeSchema, end: localTimeSchema })
  .refine(({ start, end }) => `${end.date} ${end.time}` > `${start.date} ${start.time}`, {
    path: ['end', 'time'],
  });
