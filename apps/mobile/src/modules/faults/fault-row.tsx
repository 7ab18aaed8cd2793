import type { Fault } from '@brf/contract/modules/faults';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Bug from 'lucide-react-native/icons/bug';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Thermometer from 'lucide-react-native/icons/thermometer';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Badge } from '../../ui/content/badge.tsx';
import { IconTile, type IconSource } from '../../ui/content/icon.tsx';
import { SummaryRow } from '../../ui/lists/summary-row.tsx';
import type { Tone } from '../../ui/theme.ts';

export const categoryIcons: Record<Fault['category'], IconSource> = {
  plumbing: Droplets,
  heating: Thermometer,
  ventilation: Fan,
  electricity: Lightbulb,
  appliances: WashingMachine,
  doors: DoorClosed,
  lift: ArrowUpDown,
  pests: Bug,
  other: Wrench,
  unknown: Wrench,
};

const statusTones: Record<Fault['status'], Tone> = {
  new: 'neutral',
  unknown: 'neutral',
  in_progress: 'warning',
  resolved: 'primary',
  closed: 'neutral',
};

export function FaultStatusBadge({ status }: Pick<Fault, 'status'>): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(getLabelKey(`faults.statuses.${status}`))} tone={statusTones[status]} />;
}

export function formatLocation(t: TFunction, { apartmentNumber, locationDetail }: Fault): string {
  const apartment = apartmentNumber && t('common.apartment', { apartmentNumber });
  return joinDetails(apartment, locationDetail) || t('faults.locations.common');
}

export function FaultRow({ fault }: { fault: Fault }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useFormatters();
  return (
    <SummaryRow
      leading={
        <IconTile
          icon={categoryIcons[fault.category]}
          tone={fault.isUrgent ? 'danger' : 'primary'}
        />
      }
      title={joinDetails(
        fault.isUrgent && t('faults.urgent'),
        t(getLabelKey(`faults.categories.${fault.category}`)),
      )}
      body={fault.description}
      maxLineCount={2}
      details={joinDetails(
        formatLocation(t, fault),
        formatAge(fault.updatedAt),
        fault.contractor?.name ?? fault.assigneeName,
      )}
      badge={<FaultStatusBadge status={fault.status} />}
      onPress={() => navigation.navigate('Fault', { faultId: fault.id })}
    />
  );
}
