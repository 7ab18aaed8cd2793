import { listApartmentFaultsEndpoint } from '@brf/contract/modules/faults';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { ApartmentHeading } from '../../core/households/apartment-heading.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { FaultRow } from './fault-row.tsx';

export function ApartmentFaultsScreen(): ReactNode {
  const { t } = useTranslation();
  const { apartmentId } = useRouteParams<'ApartmentFaults'>();
  const query = usePagedQuery(listApartmentFaultsEndpoint, { apartmentId });
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={<ApartmentHeading apartmentId={apartmentId} />}
        renderItem={(fault) => <FaultRow fault={fault} />}
        empty={{
          icon: ClipboardCheck,
          title: t('faults.noApartmentFaults'),
          message: t('faults.noApartmentFaultsHint'),
        }}
      />
    </Screen>
  );
}
