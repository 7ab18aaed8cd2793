import type { ReactNode } from 'react';
import { Touchable } from '../buttons/touchable.tsx';
import type { Action } from '../buttons/use-action.ts';
import { Caption, Text } from '../content/text.tsx';
import { Column, Divider, Row } from '../layout.tsx';
import { spacing } from '../theme.ts';

/** The badge wraps to the next line if the details would be narrower than this. */
const MIN_DETAILS_WIDTH = '60%';

interface SummaryRowProps {
  /** An icon tile or an avatar. */
  leading: ReactNode;
  title: string;
  body: string;
  maxLineCount?: number;
  /** The last line, beside `badge`. */
  details: string;
  badge: ReactNode;
  onPress: Action;
}

/** A `ListRow` for running text. Its badge is below the text, which keeps the full width. */
export function SummaryRow({
  leading,
  title,
  body,
  maxLineCount,
  details,
  badge,
  onPress,
}: SummaryRowProps): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Divider />
      <Row
        gap="md"
        style={{
          alignItems: 'flex-start',
          paddingHorizontal: spacing.lg,
          paddingVertical: spacing.md,
        }}
      >
        {leading}
        <Column isFlexible gap="xs">
          <Text variant="label">{title}</Text>
          <Caption colour="text" numberOfLines={maxLineCount}>
            {body}
          </Caption>
          <Row canWrap gap="xs">
            <Column isFlexible style={{ minWidth: MIN_DETAILS_WIDTH }}>
              <Caption>{details}</Caption>
            </Column>
            {badge}
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}
