import { ApiError, hasErrorCode } from '@brf/contract/errors';
import { useState } from 'react';
import { useDeviceServices } from '../../device/device-services.ts';

/** The record that an earlier request created with other content, after its response was lost. */
export interface FirstAttempt {
  description: string;
  /** What the next submit does to the record. Null if it can be neither edited nor cancelled. */
  correction: 'edit' | 'replace' | null;
  /** Leaves the record as it is, so that the next submit creates another. */
  keepRecord: () => void;
}

interface NewRecordOptions<Values> {
  /** The id of a stored draft. */
  initialId?: string;
  createRecord: (values: Values, id: string) => Promise<unknown>;
  /** Summarises `storedFields` of `ALREADY_CREATED`. Omit it only if the user cannot change the input. */
  describeRecord?: (storedFields: unknown) => string;
  editRecord?: (values: Values, id: string) => Promise<unknown>;
  /** For a record that cannot be edited. `createRecord` then runs with a new id. */
  cancelRecord?: (id: string) => Promise<unknown>;
}

export interface NewRecord<Values> {
  id: string;
  submitRecord: (values: Values) => Promise<void>;
  firstAttempt: FirstAttempt | undefined;
}

function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'NOT_FOUND')) {
    throw error;
  }
}

/** Creates a record. Its id stays the same until a submit succeeds, so a repeated request creates nothing. */
export function useNewRecord<Values = void>({
  initialId,
  createRecord,
  describeRecord,
  editRecord,
  cancelRecord,
}: NewRecordOptions<Values>): NewRecord<Values> {
  const { system } = useDeviceServices();
  const [id, setId] = useState(initialId ?? system.createUuid);
  const [description, setDescription] = useState<string | null>(null);

  function renewId(): string {
    const newId = system.createUuid();
    setId(newId);
    setDescription(null);
    return newId;
  }

  async function sendValues(values: Values): Promise<unknown> {
    if (description !== null && editRecord) {
      return editRecord(values, id);
    }
    if (description !== null && cancelRecord) {
      // The record is gone if the response to an earlier cancellation was lost.
      await cancelRecord(id).catch(ignoreNotFound);
      return createRecord(values, renewId());
    }
    return createRecord(values, id);
  }

  async function submitRecord(values: Values): Promise<void> {
    try {
      await sendValues(values);
      renewId();
    } catch (error) {
      if (error instanceof ApiError && error.code === 'ALREADY_CREATED') {
        setDescription(describeRecord?.(error.details.storedFields) ?? null);
      }
      if (hasErrorCode(error, 'NO_LONGER_ACTIVE')) {
        renewId();
      }
      throw error;
    }
  }

  const correction = (editRecord && 'edit') ?? (cancelRecord && 'replace') ?? null;
  return {
    id,
    submitRecord,
    firstAttempt:
      description === null ? undefined : { description, correction, keepRecord: renewId },
  };
}
