import type { ReactNode } from 'react';
import { QueryView, type QueryState } from '../../ui/feedback/query-view.tsx';
import { RadioList } from '../../ui/inputs/radio-list.tsx';

interface AssigneeListProps {
  query: QueryState<{ id: string; name: string }[]>;
  /** The label of the option that removes the assignee. */
  noneLabel: string;
  value: string | null;
  onChange: (membershipId: string | null) => Promise<unknown>;
}

export function AssigneeList({ query, noneLabel, ...props }: AssigneeListProps): ReactNode {
  return (
    <QueryView query={query}>
      {(assignees) => (
        <RadioList
          {...props}
          options={[
            { value: null, label: noneLabel },
            ...assignees.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
    </QueryView>
  );
}
