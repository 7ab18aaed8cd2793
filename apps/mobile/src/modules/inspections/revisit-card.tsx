import {
  createRoundEndpoint,
  type Round,
  type VisitPeriod,
} from '@brf/contract/modules/inspections';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { useNewRecord } from '../../ui/form/use-new-record.ts';
import { Card } from '../../ui/layout.tsx';
import { proposeRevisitPeriod } from './revisit-period.ts';
import { useFormatPeriod } from './visit-parts.tsx';

interface RevisitCardProps {
  round: Round;
  /** The first window with a missed apartment. */
  missedPeriod: VisitPeriod;
}

export function RevisitCard({ round, missedPeriod }: RevisitCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const formatPeriod = useFormatPeriod();
  const createRound = useEndpointMutation(createRoundEndpoint);
  const { id: roundId, title, instructions, inspectorEmail } = round;
  const period = proposeRevisitPeriod(missedPeriod, round, useFormatters().getToday());
  const missedWindows = round.windows.filter((window) => window.missedCount > 0);
  const missedCount = missedWindows.reduce((sum, window) => sum + window.missedCount, 0);
  const windows = missedWindows.map(({ entranceId }) => ({ entranceId, ...period }));
  const { submitRecord } = useNewRecord({
    createRecord: (_values, id) =>
      createRound({ id, previousRoundId: roundId, title, instructions, inspectorEmail, windows }),
  });

  async function planRevisit(): Promise<void> {
    await submitRecord();
    showSuccess(t('inspections.revisitPlanned', { period: formatPeriod(period) }));
  }

  return (
    <Card>
      <Text variant="heading">{t('inspections.missedCount', { count: missedCount })}</Text>
      <Caption>{t('inspections.revisitProposal', { period: formatPeriod(period) })}</Caption>
      <Button
        variant="secondary"
        label={t('inspections.planRevisit')}
        onPress={planRevisit}
        requiresConnection
      />
      <TextButton
        label={t('inspections.chooseRevisitTime')}
        onPress={() => navigation.navigate('Revisit', { roundId })}
      />
    </Card>
  );
}
