import type { ReactNode } from 'react';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { spacing, type ColourName } from './theme.ts';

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
  return (
    <Row accessible canWrap style={{ columnGap: spacing.md }}>
      <Text variant={isTotal ? 'label' : 'body'} colour={isTotal ? 'text' : 'textMuted'}>
        {label}
      </Text>
      <Text
        role="none"
        variant={isTotal ? 'heading' : 'label'}
        colour={valueColour}
        align="right"
        style={{ flexGrow: 1 }}
      >
        {value}
      </Text>
    </Row>
  );
}
