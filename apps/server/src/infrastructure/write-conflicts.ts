import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@brf/contract/errors';

/** Has every field of `Fields`, in the form that the request gives it. */
type StoredFields<Fields> = NoInfer<Record<keyof Fields, unknown>>;

function pickStoredFields(storedFields: object, inputFields: object): object {
  return Object.fromEntries(Object.entries(storedFields).filter(([name]) => name in inputFields));
}

/**
 * For a create request whose id exists. The caller has loaded `storedFields` with its access filter,
 * because the error returns the stored value of each input field.
 */
export function assertSameContent<Fields extends object>(
  storedFields: StoredFields<Fields>,
  inputFields: Fields,
): void {
  const comparedFields = pickStoredFields(storedFields, inputFields);
  if (!isDeepStrictEqual(comparedFields, inputFields)) {
    throw new ApiError('ALREADY_CREATED', { storedFields: comparedFields });
  }
}

/** For an update of the locked `record`. An outdated `version` is accepted if the update changes no field. */
export function assertVersion<Fields extends { version: number }>(
  record: StoredFields<Fields>,
  { version, ...inputFields }: Fields,
): void {
  if (
    version !== record.version &&
    !isDeepStrictEqual(pickStoredFields(record, inputFields), inputFields)
  ) {
    throw new ApiError('EDIT_CONFLICT', { version, storedVersion: record.version });
  }
}
