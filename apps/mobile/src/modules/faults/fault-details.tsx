import { downloadFaultPhotoEndpoint, type Fault } from '@brf/contract/modules/faults';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasAccess } from '../../api/session-context.ts';
import { PhotoGrid } from '../../core/files/photo-grid.tsx';
import { useFileUrl } from '../../core/files/use-file-url.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { translateName } from '../../i18n/translate-name.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Badge } from '../../ui/content/badge.tsx';
import { PhoneLink } from '../../ui/content/contact-links.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { Card, Column, Row } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { FaultStatusBadge, formatLocation } from './fault-row.tsx';
import { FaultHandling } from './handling/fault-handling.tsx';
import { ServiceKeyPermission } from './service-key-permission.tsx';

function MergeNotice({ targetFault }: Pick<Fault, 'targetFault'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = targetFault && {
    label: t('faults.openTargetFault'),
    onPress: () =>
      navigation.navigate(targetFault.isReadable ? 'Fault' : 'CommonFault', {
        faultId: targetFault.id,
      }),
  };
  return <Notice message={t('faults.mergedHint')} action={action ?? undefined} />;
}

function FaultFacts({ fault, isStaff }: { fault: Fault; isStaff: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { streetAddress, floor, contractor } = fault;
  const address = joinDetails(streetAddress, floor !== null && t('faults.floor', { floor }));
  const facts = [
    { label: t('faults.address'), value: isStaff && address },
    {
      label: t('faults.reporter'),
      value: (isStaff || fault.isStaffReport) && translateName(t, fault.reporterName),
    },
    { label: t('faults.caller'), value: fault.callerName },
    { label: t('faults.assignee'), value: !isStaff && fault.assigneeName },
    { label: t('faults.contractor'), value: !isStaff && contractor?.name },
    {
      label: t('faults.plannedVisit'),
      value: contractor?.visitDate && formatDate(contractor.visitDate),
    },
  ];
  return facts.map(({ label, value }) =>
    value ? <DetailRow key={label} label={label} value={value} /> : null,
  );
}

export function FaultDetails({ fault }: { fault: Fault }): ReactNode {
  const { t } = useTranslation();
  const isStaff = useHasAccess('handle_faults');
  const getPhotoUrl = useFileUrl(downloadFaultPhotoEndpoint);
  return (
    <>
      {fault.isMerged && <MergeNotice targetFault={fault.targetFault} />}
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
        <FaultFacts fault={fault} isStaff={isStaff} />
        {fault.contactPhone !== '' && <PhoneLink phone={fault.contactPhone} />}
      </Card>
      {fault.householdId !== null && fault.status !== 'closed' && (
        <ServiceKeyPermission fault={fault} />
      )}
      {fault.hasApp === false && <Notice message={t('faults.withoutAppHint')} />}
      {isStaff && <FaultHandling fault={fault} />}
    </>
  );
}
