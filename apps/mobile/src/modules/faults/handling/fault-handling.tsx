import {
  assignFaultEndpoint,
  faultStatusSchema,
  isFaultOpen,
  listFaultAssigneesEndpoint,
  NEXT_FAULT_STATUSES,
  setFaultStatusEndpoint,
  type Fault,
} from '@brf/contract/modules/faults';
import ListChecks from 'lucide-react-native/icons/list-checks';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { AssigneeList } from '../../../core/timelines/assignee-list.tsx';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { RadioList } from '../../../ui/inputs/radio-list.tsx';
import { ListGroup, ListRow } from '../../../ui/lists/list-row.tsx';
import { Sheet } from '../../../ui/screens/sheet.tsx';
import { ContractorRow } from './contractor-row.tsx';
import { MergeRows } from './merge-rows.tsx';

interface FaultSheetProps {
  fault: Fault;
  onClose: () => void;
}

function StatusSheet({ fault, onClose }: FaultSheetProps): ReactNode {
  const { t } = useTranslation();
  const setStatus = useEndpointMutation(setFaultStatusEndpoint);
  const nextStatuses = fault.status === 'unknown' ? [] : NEXT_FAULT_STATUSES[fault.status];
  const statuses = faultStatusSchema.options.filter(
    (status) => status === fault.status || nextStatuses.includes(status),
  );
  return (
    <Sheet title={t('faults.changeStatus')} onClose={onClose}>
      <RadioList
        options={statuses.map((value) => ({
          value,
          label: t(`faults.statuses.${value}`),
        }))}
        value={fault.status}
        onChange={(status) =>
          status !== 'unknown' && setStatus({ faultId: fault.id, status }).then(onClose)
        }
      />
    </Sheet>
  );
}

function AssigneeSheet({ fault, onClose }: FaultSheetProps): ReactNode {
  const { t } = useTranslation();
  const query = useEndpointQuery(listFaultAssigneesEndpoint, {});
  const assignFault = useEndpointMutation(assignFaultEndpoint);
  return (
    <Sheet title={t('faults.assignee')} onClose={onClose}>
      {fault.contractor !== null && (
        <Notice
          tone="warning"
          message={t('faults.reassignHint', { name: fault.contractor.name })}
        />
      )}
      <AssigneeList
        query={query}
        noneLabel={t('faults.noAssignee')}
        value={fault.assigneeMembershipId}
        onChange={(assigneeMembershipId) =>
          assignFault({ faultId: fault.id, assigneeMembershipId }).then(onClose)
        }
      />
    </Sheet>
  );
}

/** The controls with which an admin or a caretaker handles a report. */
export function FaultHandling({ fault }: { fault: Fault }): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'status' | 'assignee' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  if (fault.isMerged) {
    return <MergeRows fault={fault} />;
  }
  return (
    <>
      <ListGroup>
        <ListRow
          icon={ListChecks}
          title={t('faults.changeStatus')}
          onPress={() => setOpenSheet('status')}
        />
        <ListRow
          icon={UserRound}
          title={t('faults.assignee')}
          subtitle={fault.assigneeName ?? t('faults.noAssignee')}
          onPress={() => setOpenSheet('assignee')}
        />
        {(isFaultOpen(fault) || fault.contractor !== null) && <ContractorRow fault={fault} />}
        {openSheet === 'status' && <StatusSheet fault={fault} onClose={closeSheet} />}
        {openSheet === 'assignee' && <AssigneeSheet fault={fault} onClose={closeSheet} />}
      </ListGroup>
      <MergeRows fault={fault} />
    </>
  );
}
