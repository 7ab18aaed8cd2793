import { getFaultEndpoint, type Fault } from '@brf/contract/modules/faults';
import {
  createFaultEntryEndpoint,
  downloadFaultEntryFileEndpoint,
  listFaultEntriesEndpoint,
  removeFaultEntryEndpoint,
} from '@brf/contract/modules/faults/timeline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery, useRecordQuery } from '../../api/queries.ts';
import type { TimelineSource } from '../../core/timelines/timeline-entry.tsx';
import { TimelineScreen } from '../../core/timelines/timeline-screen.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Text } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { ScreenLoader } from '../../ui/screens/scroll-screen.tsx';
import { describeFaultEvent } from './describe-fault-event.ts';
import { FaultDetails } from './fault-details.tsx';

function FaultHeader({ fault }: { fault: Fault }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FaultDetails fault={fault} />
      {fault.status === 'resolved' && !fault.isStaffView && (
        <Notice message={t('faults.reopenHint')} />
      )}
      <Text variant="heading">{t('faults.timeline')}</Text>
    </>
  );
}

export function FaultScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { faultId, entryId } = useRouteParams<'Fault'>();
  const faultQuery = useRecordQuery(getFaultEndpoint, { faultId }, faultId);
  const entriesQuery = usePagedQuery(listFaultEntriesEndpoint, { faultId });
  const source: TimelineSource = {
    recordInput: { faultId },
    createEntryEndpoint: createFaultEntryEndpoint,
    removeEntryEndpoint: removeFaultEntryEndpoint,
    downloadFileEndpoint: downloadFaultEntryFileEndpoint,
  };

  return (
    <ScreenLoader query={faultQuery}>
      {(fault) => (
        <TimelineScreen
          key={faultId}
          query={entriesQuery}
          header={<FaultHeader fault={fault} />}
          focusedEntryId={entryId}
          team="staff"
          kinds={fault.isStaffView ? ['message', 'note'] : ['message']}
          closedReason={fault.status === 'closed' ? t('faults.errors.FAULT_CLOSED') : undefined}
          describeEvent={(entry) => describeFaultEvent(t, formatDate, entry)}
          source={source}
        />
      )}
    </ScreenLoader>
  );
}
