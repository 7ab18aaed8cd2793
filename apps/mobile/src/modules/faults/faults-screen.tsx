import { listCommonFaultsEndpoint, listOwnFaultsEndpoint } from '@brf/contract/modules/faults';
import { CommonActions, useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { SegmentedControl } from '../../ui/inputs/segmented-control.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { CommonFaultCard } from './common-fault-card.tsx';
import { FaultRow } from './fault-row.tsx';
import { useReportAction } from './use-report-action.ts';

const views = ['own', 'common'] as const;

function OwnFaultList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(listOwnFaultsEndpoint, {});
  const reportAction = useReportAction();
  return (
    <PagedList
      query={query}
      layout="rows"
      header={header}
      renderItem={(fault) => <FaultRow fault={fault} />}
      empty={{ icon: Wrench, title: t('faults.noFaults'), message: t('faults.noFaultsHint') }}
      floatingAction={reportAction}
    />
  );
}

function CommonFaultList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(listCommonFaultsEndpoint, {});
  const reportAction = useReportAction();
  return (
    <PagedList
      query={query}
      layout="cards"
      header={header}
      renderItem={(fault) => <CommonFaultCard fault={fault} />}
      empty={{ icon: Building, title: t('faults.noOpenFaults'), message: t('faults.noFaultsHint') }}
      floatingAction={reportAction}
    />
  );
}

export function FaultsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const view = useRouteParams<'Faults'>()?.view ?? 'own';
  const header = (
    <SegmentedControl
      options={views.map((value) => ({ value, label: t(`faults.views.${value}`) }))}
      value={view}
      onChange={(value) => navigation.dispatch(CommonActions.setParams({ view: value }))}
    />
  );
  return (
    <Screen>
      {view === 'common' ? <CommonFaultList header={header} /> : <OwnFaultList header={header} />}
    </Screen>
  );
}
