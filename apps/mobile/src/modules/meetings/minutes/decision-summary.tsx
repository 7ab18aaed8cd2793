import type { Majority, MeetingDecision } from '@brf/contract/modules/meetings';
import { getMajorityResult, type VoteCounts } from '@brf/contract/modules/meetings/majority';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../i18n/join-details.ts';
import { getLabelKey } from '../../../i18n/label-key.ts';
import { Section } from '../../../ui/content/section.tsx';
import { Caption, Text } from '../../../ui/content/text.tsx';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { Card } from '../../../ui/layout.tsx';

export function MajorityNotice({
  majority,
  counts,
}: {
  majority: Majority;
  counts: VoteCounts;
}): ReactNode {
  const { t } = useTranslation();
  const result = getMajorityResult(majority, counts);
  return (
    <Notice
      tone={result === 'reached' ? 'primary' : 'warning'}
      message={t(`meetings.results.${result}`)}
    />
  );
}

export function DecisionSummary({ decision }: { decision: MeetingDecision }): ReactNode {
  const { t } = useTranslation();
  const { text, isCounted, majority, yesCount, noCount, abstentionCount } = decision;
  return (
    <Section title={t('meetings.decision.title')}>
      <Card gap="xs">
        <Text>{text}</Text>
        <Caption>
          {isCounted
            ? joinDetails(
                t('meetings.decision.counts', { yesCount, noCount, abstentionCount }),
                t(getLabelKey(`meetings.majorities.${majority}`)),
              )
            : t('meetings.byAcclamation')}
        </Caption>
      </Card>
      {isCounted && majority !== 'unknown' && (
        <MajorityNotice majority={majority} counts={decision} />
      )}
    </Section>
  );
}
