import { getFaultEndpoint, type Fault } from '@brf/contract/modules/faults';
import {
  createFaultEntryEndpoint,
  downloadFaultEntryFileEndpoint,
  listFaultEntriesEndpoint,
  removeFaultEntryEndpoint,
} from '@brf/contract/modules/faults/timeline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { usePagedQuery, useRecordQuery } from '../../api/queries.ts';
import { useFileUrl } from '../../core/files/use-file-url.ts';
import { useOpenAttachment } from '../../core/files/use-open-file.ts';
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
  const createEntry = useEndpointMutation(createFaultEntryEndpoint);
  const removeEntry = useEndpointMutation(removeFaultEntryEndpoint);
  const getFileUrl = useFileUrl(downloadFaultEntryFileEndpoint);
  const openAttachment = useOpenAttachment(downloadFaultEntryFileEndpoint);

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
          getFileUrl={(fileId, variant) => getFileUrl({ faultId, fileId, variant })}
          onOpenAttachment={(file) =>
            openAttachment({ faultId, fileId: file.id, variant: 'full' }, file)
          }
          onSend={(text) => createEntry({ ...text, faultId })}
          onRemove={(id) => removeEntry({ faultId, entryId: id })}
        />
      )}
    </ScreenLoader>
  );
}
