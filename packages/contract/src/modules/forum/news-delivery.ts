import { z } from 'zod';
import { deliveryReportSchema } from '../../core/delivery.ts';
import { defineEndpoint } from '../../protocol/endpoint.ts';
import { idSchema } from '../../values/fields.ts';
import { postSchema } from '../forum.ts';
import { audienceSchema, audienceTypeSchema } from './news-fields.ts';

const newsDetailsSchema = postSchema.extend({
  /** The chosen entrances or apartments, named by street address or apartment number. */
  audienceChoices: z.array(z.object({ id: idSchema, name: z.string() })),
  isOnWallScreen: z.boolean(),
  /** It counts no household unless the news is important and published. */
  report: deliveryReportSchema,
});
export type NewsDetails = z.infer<typeof newsDetailsSchema>;

/** The news with what only the board may see. */
export const getNewsDetailsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/news/:postId',
  access: 'manage_content',
  topics: ['news', 'deliveries'],
  input: z.object({ postId: idSchema }),
  output: newsDetailsSchema,
});

/** How important news would reach the audience if it were published now. */
export const previewAudienceEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/news-audience',
  access: 'manage_content',
  topics: ['apartments', 'registers'],
  input: z.object({
    type: audienceTypeSchema,
    /** Separated by commas. */
    ids: z
      .string()
      .default('')
      .transform((ids) => ids.split(',').filter(Boolean))
      .pipe(audienceSchema.shape.ids),
  }),
  output: z.object({
    report: deliveryReportSchema,
    /** Empty unless the audience is `owners`. */
    apartmentNumbersWithoutOwner: z.array(z.string()),
  }),
});

export const downloadPosterEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/news/:postId/poster',
  access: 'manage_content',
  input: z.object({ postId: idSchema }),
  output: 'file',
});
