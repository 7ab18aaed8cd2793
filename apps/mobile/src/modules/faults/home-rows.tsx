import type { Fault } from '@brf/contract/modules/faults';
import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { Section } from '../../ui/content/section.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { categoryIcons, FaultRow, FaultStatusBadge, formatLocation } from './fault-row.tsx';

export function FaultsHomeRows({ faults }: { faults: Fault[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return faults.map((fault) => (
    <ListRow
      key={fault.id}
      icon={categoryIcons[fault.category]}
      tone={fault.isUrgent ? 'danger' : 'primary'}
      title={t(getLabelKey(`faults.categories.${fault.category}`))}
      subtitle={joinDetails(fault.isUrgent && t('faults.urgent'), formatLocation(t, fault))}
      trailing={<FaultStatusBadge status={fault.status} />}
      onPress={() => navigation.navigate('Fault', { faultId: fault.id })}
    />
  ));
}

export function HomeFaultQueue({ faults }: { faults: Fault[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section
      title={t('faults.queue')}
      action={{ label: t('common.all'), onPress: () => navigation.navigate('FaultQueue') }}
    >
      <ListGroup>
        {faults.length === 0 && (
          <ListRow
            icon={ClipboardCheck}
            title={t('faults.noOpenFaults')}
            subtitle={t('faults.emptyQueueHint')}
          />
        )}
        {faults.map((fault) => (
          <FaultRow key={fault.id} fault={fault} />
        ))}
      </ListGroup>
    </Section>
  );
}
