import type { ReactNode } from 'react';
import type { QueryState } from '../feedback/query-view.tsx';
import { ScreenLoader } from '../screens/scroll-screen.tsx';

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
