import { z } from 'zod';
import { defineEndpoint } from '../protocol/endpoint.ts';
import { createTextSchema, idSchema } from '../values/fields.ts';

export const filesErrors = {
  FILE_TOO_LARGE: [413, 'The file exceeds the size limit'],
  FILE_TOO_COMPLEX: [413, 'Processing the file exceeds the memory or time limit'],
  UPLOAD_INTERRUPTED: [400, 'The connection closed before the end of the file'],
  PHOTO_INVALID: [415, 'The file is not a readable JPEG, PNG or WebP image'],
  PHOTO_TOO_MANY_PIXELS: [413, 'The image exceeds the pixel limit'],
  PDF_PASSWORD_REQUIRED: [415, 'The PDF needs a password to open'],
  DOCUMENT_TYPE_UNSUPPORTED: [415, 'The file is not a PDF, JPEG, PNG or WebP file'],
  BOARD_DOCUMENT_TYPE_UNSUPPORTED: [
    415,
    'The file is not a PDF, JPEG, PNG, WebP, DOCX or XLSX file',
  ],
} as const;

const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_PHOTO_COUNT = 4;
export const MAX_ATTACHMENT_COUNT = 5;

export const IMAGE_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
export const DOCUMENT_CONTENT_TYPES = ['application/pdf', ...IMAGE_CONTENT_TYPES];

/** Adds Word and Excel files. */
export const BOARD_DOCUMENT_CONTENT_TYPES = [
  ...DOCUMENT_CONTENT_TYPES,
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export const photoSchema = z.object({ id: idSchema, width: z.int(), height: z.int() });
export type Photo = z.infer<typeof photoSchema>;

export const documentFileSchema = z.object({
  id: idSchema,
  name: z.string(),
  contentType: z.string(),
  sizeBytes: z.int(),
});
export type DocumentFile = z.infer<typeof documentFileSchema>;

/** Only photos have a thumbnail. */
export const fileVariantSchema = z.enum(['full', 'thumbnail']);
export type FileVariant = z.infer<typeof fileVariantSchema>;

export function createFileIdsSchema(maxCount: number): z.ZodArray<typeof idSchema> {
  return z
    .array(idSchema)
    .max(maxCount)
    .refine((ids) => new Set(ids).size === ids.length);
}

/** Stores a re-encoded JPEG without metadata, and a thumbnail. */
export const uploadPhotoEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/files/photos',
  access: 'member',
  maxUploadBytes: MAX_FILE_BYTES,
  input: z.object({}),
  output: photoSchema,
});

/** Stores a PDF or an image unchanged. */
export const uploadDocumentFileEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/files/documents',
  access: 'resident',
  maxUploadBytes: MAX_FILE_BYTES,
  input: z.object({ name: createTextSchema(255) }),
  output: documentFileSchema,
});

export const uploadBoardFileEndpoint = defineEndpoint({
  ...uploadDocumentFileEndpoint,
  path: '/v1/files/board-documents',
  access: 'manage_content',
});
