import type { HomeFaults } from '@brf/contract/modules/faults';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLabelKey } from '../../i18n/label-key.ts';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { categoryIcons, FaultStatusBadge, formatLocation } from './fault-row.tsx';

export function FaultsHomeRows({ faults }: { faults: HomeFaults }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (faults === null) {
    return null;
  }
  return (
    <>
      {faults.openFaults.map((fault) => (
        <ListRow
          key={fault.id}
          icon={categoryIcons[fault.category]}
          title={t(getLabelKey(`faults.categories.${fault.category}`))}
          subtitle={formatLocation(t, fault)}
          trailing={<FaultStatusBadge status={fault.status} />}
          onPress={() => navigation.navigate('Fault', { faultId: fault.id })}
        />
      ))}
      {faults.newFaultCount > 0 && (
        <ListRow
          icon={ClipboardList}
          tone="warning"
          title={t('faults.newFaults', { count: faults.newFaultCount })}
          onPress={() => navigation.navigate('FaultQueue')}
        />
      )}
    </>
  );
}
