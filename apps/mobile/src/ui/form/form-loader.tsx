import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { QueryState } from '../feedback/query-view.tsx';
import { ScreenLoader } from '../screens/scroll-screen.tsx';
import { EditConflictContext, type ConcurrentEdit } from './edit-conflict.ts';

interface FormLoaderProps<Data> {
  query: QueryState<Data> & { isFetchedAfterMount: boolean };
  children: (data: Data) => ReactNode;
}

/** Waits for the refetch before it renders an edit form, so that cached values do not overwrite newer ones. */
export function FormLoader<Data>({ query, children }: FormLoaderProps<Data>): ReactNode {
  const pendingQuery = { data: undefined, error: null, refetch: query.refetch };
  return (
    <ScreenLoader query={query.isFetchedAfterMount ? query : pendingQuery}>{children}</ScreenLoader>
  );
}

interface VersionedFormLoaderProps<Data> extends FormLoaderProps<Data> {
  query: UseQueryResult<Data>;
}

function VersionedForm<Data>({
  query,
  initialRecord,
  children,
}: VersionedFormLoaderProps<Data> & { initialRecord: Data }): ReactNode {
  const [record, setRecord] = useState(initialRecord);
  const [concurrentEdit, setConcurrentEdit] = useState<ConcurrentEdit | null>(null);

  async function reloadRecord(): Promise<void> {
    const { data } = await query.refetch({ throwOnError: true });
    setRecord(data ?? record);
  }

  return (
    <EditConflictContext value={{ record, reloadRecord, concurrentEdit, setConcurrentEdit }}>
      {children(record)}
    </EditConflictContext>
  );
}

/**
 * Loads a record that has a `version`. A live update does not reach the form, so it saves with the version
 * that the user saw. After an `EDIT_CONFLICT`, the form gets the latest record and merges it.
 */
export function VersionedFormLoader<Data>(props: VersionedFormLoaderProps<Data>): ReactNode {
  return (
    <FormLoader query={props.query}>
      {(record) => <VersionedForm {...props} initialRecord={record} />}
    </FormLoader>
  );
}
