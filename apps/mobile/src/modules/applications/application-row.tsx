import type { Application } from '@brf/contract/modules/applications';
import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import Hammer from 'lucide-react-native/icons/hammer';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Badge } from '../../ui/content/badge.tsx';
import { IconTile, type IconSource } from '../../ui/content/icon.tsx';
import { SummaryRow } from '../../ui/lists/summary-row.tsx';
import type { Tone } from '../../ui/theme.ts';

export const kindIcons: Record<Application['kind'], IconSource> = {
  sublet: KeyRound,
  renovation: Hammer,
  unknown: FilePen,
};

const statusTones: Record<Application['status'], Tone> = {
  submitted: 'neutral',
  needs_information: 'warning',
  approved: 'primary',
  refused: 'danger',
  withdrawn: 'neutral',
  unknown: 'neutral',
};

export function ApplicationBadge({ status }: Pick<Application, 'status'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge label={t(getLabelKey(`applications.statuses.${status}`))} tone={statusTones[status]} />
  );
}

export function ApplicationRow({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange, formatAge } = useFormatters();
  const { id, kind, partyName, firstDay, lastDay, apartmentNumber } = application;
  return (
    <SummaryRow
      leading={<IconTile icon={kindIcons[kind]} />}
      title={t(getLabelKey(`applications.kinds.${kind}`))}
      body={joinDetails(partyName, formatDateRange(firstDay, lastDay))}
      details={joinDetails(
        application.isBoardView && t('common.apartment', { apartmentNumber }),
        formatAge(application.createdAt),
      )}
      badge={<ApplicationBadge status={application.status} />}
      onPress={() => navigation.navigate('Application', { applicationId: id })}
    />
  );
}
