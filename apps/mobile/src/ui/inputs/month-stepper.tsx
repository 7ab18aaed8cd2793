import { addMonths } from '@brf/contract/values/dates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { IconButton } from '../buttons/icon-button.tsx';
import { Text } from '../content/text.tsx';
import { Card, Row } from '../layout.tsx';

interface MonthStepperProps {
  month: string;
  minMonth?: string;
  maxMonth?: string;
  onChange: (month: string) => void;
}

export function MonthStepper({
  month,
  minMonth,
  maxMonth,
  onChange,
}: MonthStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonthAndYear } = useFormatters();
  const hasPrevious = minMonth === undefined || month > minMonth;
  const hasNext = maxMonth === undefined || month < maxMonth;
  return (
    <Card style={{ padding: 0 }}>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t('time.previousMonth')}
          colour="primary"
          isDisabled={!hasPrevious}
          onPress={() => onChange(addMonths(month, -1))}
        />
        <Text variant="label" align="center" aria-live="polite" style={{ flex: 1 }}>
          {formatMonthAndYear(month)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('time.nextMonth')}
          colour="primary"
          isDisabled={!hasNext}
          onPress={() => onChange(addMonths(month, 1))}
        />
      </Row>
    </Card>
  );
}
