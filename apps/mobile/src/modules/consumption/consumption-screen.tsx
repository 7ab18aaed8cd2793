import {
  getConsumptionEndpoint,
  meterKindSchema,
  type MeterKind,
} from '@brf/contract/modules/consumption';
import { useNavigation } from '@react-navigation/native';
import Droplets from 'lucide-react-native/icons/droplets';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries.ts';
import { useIsModuleEnabled } from '../../api/session-context.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { QueryView } from '../../ui/feedback/query-view.tsx';
import { SegmentedControl } from '../../ui/inputs/segmented-control.tsx';
import { Row } from '../../ui/layout.tsx';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';
import { ConsumptionCard } from './consumption-card.tsx';
import { LeaderboardSection } from './leaderboard-section.tsx';

function LeakNotice({ month }: { month: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonthAndYear } = useFormatters();
  const canReportFault = useIsModuleEnabled('faults');
  const reportAction = {
    label: t('consumption.reportFault'),
    onPress: () => navigation.navigate('NewFault'),
  };
  return (
    <Notice
      tone="warning"
      icon={Droplets}
      message={t('consumption.possibleLeak', { month: formatMonthAndYear(month) })}
      action={canReportFault ? reportAction : undefined}
    />
  );
}

export function ConsumptionScreen(): ReactNode {
  const { t } = useTranslation();
  const [yearsBack, setYearsBack] = useState(0);
  const query = useEndpointQuery(getConsumptionEndpoint, { yearsBack });
  const [kind, setKind] = useState<MeterKind>('water');
  const kindOptions = meterKindSchema.options.map((value) => ({
    value,
    label: t(`consumption.kinds.${value}`),
  }));
  return (
    <ScrollScreen onRefresh={query.refetch}>
      <QueryView query={query}>
        {(consumption) => (
          <>
            {consumption.possibleLeakMonth !== null && (
              <LeakNotice month={consumption.possibleLeakMonth} />
            )}
            <SegmentedControl options={kindOptions} value={kind} onChange={setKind} />
            <ConsumptionCard key={yearsBack} kind={kind} months={consumption[kind]} />
            <Row canWrap style={{ justifyContent: 'space-between' }}>
              {consumption.hasEarlierReadings && (
                <TextButton
                  label={t('consumption.earlierYear')}
                  onPress={() => setYearsBack(yearsBack + 1)}
                />
              )}
              {yearsBack > 0 && (
                <TextButton
                  label={t('consumption.laterYear')}
                  onPress={() => setYearsBack(yearsBack - 1)}
                />
              )}
            </Row>
          </>
        )}
      </QueryView>
      <LeaderboardSection />
    </ScrollScreen>
  );
}
