import {
  faultAssigneeFilterSchema,
  faultStatusFilterSchema,
  listFaultQueueEndpoint,
  type FaultAssigneeFilter,
  type FaultStatusFilter,
} from '@brf/contract/modules/faults';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../api/queries.ts';
import { FilterChips } from '../../../ui/inputs/chips.tsx';
import { SearchInput } from '../../../ui/inputs/search-input.tsx';
import { SegmentedControl } from '../../../ui/inputs/segmented-control.tsx';
import { PagedList } from '../../../ui/lists/paged-list.tsx';
import { Screen } from '../../../ui/screens/screen.tsx';
import { FaultRow } from '../fault-row.tsx';
import { useReportAction } from '../use-report-action.ts';

export function FaultQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<FaultStatusFilter>('open');
  const [assignee, setAssignee] = useState<FaultAssigneeFilter>('all');
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listFaultQueueEndpoint, { status, assignee, search });
  const reportAction = useReportAction('NewStaffFault');

  const header = (
    <>
      <SegmentedControl
        options={faultAssigneeFilterSchema.options.map((value) => ({
          value,
          label: t(`faults.assigneeFilters.${value}`),
        }))}
        value={assignee}
        onChange={setAssignee}
      />
      <SearchInput onSearch={setSearch} />
      <FilterChips
        options={faultStatusFilterSchema.options.map((value) => ({
          value,
          label: t(`faults.statusFilters.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
    </>
  );

  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={header}
        renderItem={(fault) => <FaultRow fault={fault} />}
        isFiltered={status !== 'open' || assignee !== 'all' || search !== ''}
        empty={{
          icon: ClipboardCheck,
          title: t('faults.noOpenFaults'),
          message: t('faults.emptyQueueHint'),
        }}
        floatingAction={reportAction}
      />
    </Screen>
  );
}
