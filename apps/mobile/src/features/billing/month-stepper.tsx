import { addMonths } from '@brf/contract/dates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { capitaliseText } from '../../i18n/formatters.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Card, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

interface MonthStepperProps {
  month: string;
  minMonth?: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, minMonth = '', onChange }: MonthStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateWith } = useFormatters();
  return (
    <Card style={{ padding: 0 }}>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t('billing.previousMonth')}
          colour={month > minMonth ? 'primary' : 'border'}
          isDisabled={month <= minMonth}
          onPress={() => onChange(addMonths(month, -1))}
        />
        <Text variant="label" align="center" aria-live="polite" style={{ flex: 1 }}>
          {capitaliseText(formatDateWith(`${month}-01`, { month: 'long', year: 'numeric' }))}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('billing.nextMonth')}
          colour="primary"
          onPress={() => onChange(addMonths(month, 1))}
        />
      </Row>
    </Card>
  );
}
