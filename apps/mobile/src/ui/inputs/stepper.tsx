import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/icon-button.tsx';
import { Text } from '../content/text.tsx';
import { Row } from '../layout.tsx';
import { radii, useColours } from '../theme.ts';

interface StepperProps {
  /** Names what is counted, for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  return (
    <Row style={{ borderRadius: radii.pill, backgroundColor: colours.primaryMuted }}>
      <IconButton
        icon={Minus}
        label={t('common.decrease', { label })}
        colour="primary"
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="label" aria-live="polite">
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={t('common.increase', { label })}
        colour="primary"
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
