import {
  type downloadOwnVisitPhotoEndpoint,
  type downloadVisitPhotoEndpoint,
  type InspectionAnswer,
  type Visit,
  type VisitPeriod,
} from '@brf/contract/modules/inspections';
import type { TFunction } from 'i18next';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoGrid } from '../../core/files/photo-grid.tsx';
import { useFileUrl } from '../../core/files/use-file-url.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Badge } from '../../ui/content/badge.tsx';
import type { IconSource } from '../../ui/content/icon.tsx';
import { Section } from '../../ui/content/section.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import type { RadioOption } from '../../ui/inputs/radio-list.tsx';
import { Card, Row } from '../../ui/layout.tsx';

const answerIcons: Record<InspectionAnswer, IconSource> = {
  at_home: House,
  phone_unlock: Smartphone,
  service_key: KeyRound,
  unavailable: CalendarX,
};

export function createAnswerOption(
  t: TFunction,
  answer: InspectionAnswer,
): RadioOption<InspectionAnswer> {
  return { value: answer, label: t(`inspections.answers.${answer}`), icon: answerIcons[answer] };
}

export function useFormatPeriod(): (period: VisitPeriod) => string {
  const { formatDay } = useFormatters();
  return ({ date, startTime, endTime }) => `${formatDay(date)} ${startTime}–${endTime}`;
}

export function ResultBadge({ result }: { result: NonNullable<Visit['result']> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(getLabelKey(`inspections.results.${result}`))}
      tone={result === 'done' ? 'primary' : 'warning'}
    />
  );
}

export function VisitCard({ visit, children }: { visit: Visit; children?: ReactNode }): ReactNode {
  const formatPeriod = useFormatPeriod();
  return (
    <Card>
      <Caption>{joinDetails(visit.title, visit.streetAddress)}</Caption>
      <Text variant="heading">{formatPeriod(visit)}</Text>
      {children}
    </Card>
  );
}

interface VisitOutcomeProps {
  visit: Visit;
  photoEndpoint: typeof downloadVisitPhotoEndpoint | typeof downloadOwnVisitPhotoEndpoint;
}

/** The result, or the reason why a visit that can no longer be answered has none. */
export function VisitOutcome({ visit, photoEndpoint }: VisitOutcomeProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getFileUrl = useFileUrl(photoEndpoint);
  const { id: visitId, result, resultOn, remark, photo } = visit;
  if (result === null || resultOn === null) {
    const reason = visit.roundStatus === 'cancelled' ? 'cancelledNotice' : 'noResult';
    return !visit.canAnswer && <Notice message={t(`inspections.${reason}`)} />;
  }
  return (
    <Section title={t('inspections.result')}>
      <Card>
        <Row gap="sm" canWrap>
          <ResultBadge result={result} />
          <Caption>{formatDate(resultOn)}</Caption>
        </Row>
        {remark !== '' && <Text selectable>{remark}</Text>}
        {photo && (
          <PhotoGrid
            photos={[photo]}
            getUrl={(fileId, variant) => getFileUrl({ visitId, fileId, variant })}
          />
        )}
      </Card>
    </Section>
  );
}
