import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useFormState, useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useStoredValue } from '../../api/use-stored-value.ts';
import { useDeviceServices } from '../../device/device-services.ts';
import type { Files } from '../../device/files.ts';
import type { DraftFile } from './use-file-uploader.ts';

interface DraftContent<Values> {
  id: string;
  values: Values;
}

export interface Draft<Values> {
  /** What was stored when the screen opened. */
  restored: DraftContent<Values> | null;
  storeDraft: (content: DraftContent<Values> | null) => Promise<void>;
  /** Deletes the draft and ignores later calls of `storeDraft`. */
  closeDraft: () => Promise<void>;
}

interface DraftLoaderProps<Values> {
  name: string;
  /** Must accept an unfinished form. */
  schema: z.ZodType<Values>;
  children: (draft: Draft<Values>) => ReactNode;
}

function createDraft<Values extends { photos: DraftFile[] }>(
  files: Files,
  content: DraftContent<Values> | null,
  storeContent: Draft<Values>['storeDraft'],
): Draft<Values> {
  let isClosed = false;
  const photos = content?.values.photos.filter(({ uri }) => files.hasFile(uri));
  return {
    restored: content && { id: content.id, values: { ...content.values, photos } },
    storeDraft: async (newContent) => (isClosed ? undefined : storeContent(newContent)),
    closeDraft() {
      isClosed = true;
      return storeContent(null);
    },
  };
}

/** Loads the draft of a form with photos. It includes the record's id, so a draft that is sent twice creates one record. */
export function DraftLoader<Values extends { photos: DraftFile[] }>({
  name,
  schema,
  children,
}: DraftLoaderProps<Values>): ReactNode {
  const { files } = useDeviceServices();
  const contentSchema = useMemo(() => z.object({ id: z.string(), values: schema }), [schema]);
  const { value, storeValue } = useStoredValue<DraftContent<Values>>(name, contentSchema);
  const [draft, setDraft] = useState<Draft<Values>>();
  if (draft === undefined && value !== undefined) {
    setDraft(createDraft(files, value, storeValue));
  }
  return draft && children(draft);
}

/** Stores every change of an edited form in `draft`. */
export function useDraftAutosave<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  id: string,
  draft: (Pick<Draft<NoInfer<Input>>, 'storeDraft'> & { restored: unknown }) | undefined,
): void {
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const values = useWatch({ control, compute: (formValues: Input) => formValues });
  useEffect(() => {
    const hasInput = isDirty || draft?.restored !== null;
    void draft?.storeDraft(hasInput ? { id, values } : null);
  }, [draft, id, isDirty, values]);
}
