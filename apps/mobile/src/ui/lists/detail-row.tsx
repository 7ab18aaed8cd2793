import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text } from '../content/text.tsx';
import { Row } from '../layout.tsx';
import { spacing, type ColourName } from '../theme.ts';

/** At font scale 1. The value wraps to the next line if a long label would be narrower than this. */
const MIN_LABEL_WIDTH = 104;
const CHARACTER_WIDTH = 11;

interface DetailRowProps {
  label: string;
  value: string;
  valueColour?: ColourName;
  isTotal?: boolean;
}

/** A label and its value, for use in a `Card` or a `Sheet`. */
export function DetailRow({
  label,
  value,
  valueColour,
  isTotal = false,
}: DetailRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const labelWidth = Math.min(label.length * CHARACTER_WIDTH, MIN_LABEL_WIDTH) * fontScale;
  return (
    <Row accessible canWrap style={{ columnGap: spacing.md }}>
      <Text
        variant={isTotal ? 'label' : 'body'}
        colour={isTotal ? 'text' : 'textMuted'}
        style={{ flexGrow: 1, flexShrink: 1, flexBasis: labelWidth }}
      >
        {label}
      </Text>
      <Text
        role="none"
        variant={isTotal ? 'heading' : 'label'}
        colour={valueColour}
        align="right"
        style={{ marginLeft: 'auto' }}
      >
        {value}
      </Text>
    </Row>
  );
}
