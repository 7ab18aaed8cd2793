import type { Readable } from 'node:stream';
import { uploadPhotoEndpoint, type Photo } from '@brf/contract/core/files';
import { ApiError } from '@brf/contract/errors';
import { inspectionResultSchema } from '@brf/contract/modules/inspections';
import { createOptionalTextSchema } from '@brf/contract/values/fields';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { uploadPhoto } from '../../../core/files/upload-files.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { parseInput } from '../../../infrastructure/http/parse-input.ts';
import type { Router } from '../../../infrastructure/http/router.ts';
import { spoolToFile } from '../../../infrastructure/http/spool-to-file.ts';
import { readChunks } from '../../../infrastructure/http/upload.ts';
import type { RoundDay } from '../rounds.ts';
import type { VisitRow } from '../visits.ts';
import { announceArrival, recordResult } from './visit-actions.ts';

export const MAX_REMARK_LENGTH = 1000;

const PHOTO_FIELD = 'photo';

const formSchema = z
  .object({
    action: z.enum([...inspectionResultSchema.options, 'clear', 'arrive']),
    // A browser counts a line break as one character, and sends it as two.
    remark: createOptionalTextSchema(2 * MAX_REMARK_LENGTH).default(''),
    keepsPhoto: z.string().optional(),
  })
  .refine(({ action, remark }) => action !== 'remark' || remark !== '');

const filePartSchema = z.object({
  fields: z.record(z.string(), z.object({ value: z.string().optional() })),
});

export interface VisitForm {
  /** Not validated, so that the page can show them again after an error. */
  fields: Record<string, unknown>;
  photo: Readable | null;
}

/** The remark form is multipart, with its photo after the other fields. The other forms are URL-encoded. */
export async function readVisitForm(request: FastifyRequest): Promise<VisitForm> {
  if (!request.isMultipart()) {
    return {
      fields: z.record(z.string(), z.string()).safeParse(request.body).data ?? {},
      photo: null,
    };
  }
  const part = await request.file().catch((cause: unknown) => {
    throw new ApiError('INVALID_INPUT', { issues: ['body: Invalid multipart data'] }, { cause });
  });
  if (part?.fieldname !== PHOTO_FIELD) {
    throw new ApiError('INVALID_INPUT', { issues: [`${PHOTO_FIELD}: Required`] });
  }
  const entries = Object.entries(filePartSchema.safeParse(part).data?.fields ?? {});
  // A browser sends an empty part without a name if no file was chosen.
  if (!part.filename) {
    part.file.resume();
  }
  return {
    fields: Object.fromEntries(entries.map(([name, { value }]) => [name, value])),
    photo: part.filename ? part.file : null,
  };
}

/** Like an upload route, it receives the file before it takes a slot, so a slow client holds none. */
async function storePhoto(
  dependencies: Dependencies,
  router: Router,
  { associationId }: RoundDay,
  content: Readable,
): Promise<Photo> {
  await using upload = await spoolToFile(readChunks(content, uploadPhotoEndpoint.maxUploadBytes));
  return await router.heavyRequestLimiter.runRequest(associationId, () =>
    uploadPhoto(dependencies, { associationId, membershipId: null }, upload),
  );
}

export async function applyVisitForm(
  dependencies: Dependencies,
  router: Router,
  day: RoundDay,
  visit: VisitRow,
  form: VisitForm,
): Promise<'saved' | 'announced'> {
  const { action, remark, keepsPhoto } = parseInput(formSchema, form.fields);
  if (action === 'arrive') {
    await announceArrival(dependencies, day, visit.id);
    return 'announced';
  }
  if (action === 'remark') {
    const existingPhoto = keepsPhoto === undefined ? null : visit.photo;
    const photo =
      form.photo === null ? existingPhoto : await storePhoto(dependencies, router, day, form.photo);
    await recordResult(dependencies, day, visit.id, {
      result: action,
      remark,
      photoId: photo?.id ?? null,
    });
  } else {
    const result = action === 'clear' ? null : action;
    await recordResult(dependencies, day, visit.id, { result, remark: '', photoId: null });
  }
  return 'saved';
}
