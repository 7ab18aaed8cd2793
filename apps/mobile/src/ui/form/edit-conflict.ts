import { hashKey } from '@tanstack/react-query';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';

/** The stored record as form values, before and after the other person's save. */
export interface ConcurrentEdit {
  previousValues: FieldValues;
  latestValues: FieldValues;
}

interface EditConflictState {
  /** The record that the form is based on. Only `reloadRecord` replaces it. */
  record: unknown;
  reloadRecord: () => Promise<void>;
  concurrentEdit: ConcurrentEdit | null;
  setConcurrentEdit: (concurrentEdit: ConcurrentEdit) => void;
}

/** Provided by `VersionedFormLoader`, and null in any other form. */
export const EditConflictContext = createContext<EditConflictState | null>(null);

export function isSameValue(first: unknown, second: unknown): boolean {
  return hashKey([first]) === hashKey([second]);
}

/** After a reload of the record, takes `latestValues` for each top-level field that the user has not changed. */
export function useConflictMerge<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  latestValues: DefaultValues<Input>,
): void {
  const conflictState = use(EditConflictContext);
  const record = conflictState?.record;

  const mergeValues = useEffectEvent(() => {
    const previousValues: FieldValues = form.formState.defaultValues ?? {};
    if (conflictState === null || isSameValue(previousValues, latestValues)) {
      return;
    }
    const ownChanges = Object.entries(form.getValues()).filter(
      ([name, value]) => !isSameValue(value, previousValues[name]),
    );
    form.reset(latestValues);
    form.reset(Object.assign({}, latestValues, Object.fromEntries(ownChanges)), {
      keepDefaultValues: true,
    });
    conflictState.setConcurrentEdit({ previousValues, latestValues });
  });
  useEffect(() => {
    if (record !== undefined) {
      mergeValues();
    }
  }, [record]);
}
