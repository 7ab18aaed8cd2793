import {
  downloadFaultPhotoEndpoint,
  setServiceKeyPermissionEndpoint,
  type Fault,
} from '@brf/contract/modules/faults';
import { hasAccess } from '@brf/contract/protocol/access';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useMembership } from '../../api/session-context.ts';
import { PhotoGrid } from '../../core/files/photo-grid.tsx';
import { useFileUrl } from '../../core/files/use-file-url.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { translateName } from '../../i18n/translate-name.ts';
import { Badge } from '../../ui/content/badge.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { Card, Column, Row } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { ListGroup } from '../../ui/lists/list-row.tsx';
import { FaultHandling } from './fault-handling.tsx';
import { FaultStatusBadge, formatLocation } from './fault-row.tsx';

/** The household can change its permission. The staff only read it. */
function ServiceKeyPermission({ fault }: { fault: Fault }): ReactNode {
  const { t } = useTranslation();
  const { householdId } = useMembership();
  const setPermission = useEndpointMutation(setServiceKeyPermissionEndpoint);
  if (fault.householdId !== householdId) {
    return (
      <Notice
        icon={KeyRound}
        tone={fault.allowsServiceKey ? 'primary' : 'warning'}
        message={t(
          fault.allowsServiceKey ? 'faults.serviceKeyAllowed' : 'faults.serviceKeyRefused',
        )}
      />
    );
  }
  return (
    <ListGroup>
      <SwitchRow
        title={t('faults.allowServiceKey')}
        value={fault.allowsServiceKey}
        onChange={(allowsServiceKey) => setPermission({ faultId: fault.id, allowsServiceKey })}
      />
    </ListGroup>
  );
}

export function FaultDetails({ fault }: { fault: Fault }): ReactNode {
  const { t } = useTranslation();
  const isStaff = hasAccess('handle_faults', useMembership());
  const getPhotoUrl = useFileUrl(downloadFaultPhotoEndpoint);
  return (
    <>
      <Card>
        <Row canWrap gap="sm">
          <FaultStatusBadge status={fault.status} />
          {fault.isUrgent && <Badge tone="danger" label={t('faults.urgent')} />}
        </Row>
        <Column>
          <Text variant="heading">{t(getLabelKey(`faults.categories.${fault.category}`))}</Text>
          <Caption>{formatLocation(t, fault)}</Caption>
        </Column>
        <Text selectable>{fault.description}</Text>
        <PhotoGrid
          photos={fault.photos}
          getUrl={(fileId, variant) => getPhotoUrl({ faultId: fault.id, fileId, variant })}
        />
        {isStaff && (
          <DetailRow label={t('faults.reporter')} value={translateName(t, fault.reporterName)} />
        )}
        {!isStaff && fault.assigneeName !== null && (
          <DetailRow label={t('faults.assignee')} value={fault.assigneeName} />
        )}
      </Card>
      {fault.householdId !== null && fault.status !== 'closed' && (
        <ServiceKeyPermission fault={fault} />
      )}
      {isStaff && <FaultHandling fault={fault} />}
    </>
  );
}
