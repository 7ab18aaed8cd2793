import type { ReactNode } from 'react';
import { Icon, type IconSource } from '../content/icon.tsx';
import { Text } from '../content/text.tsx';
import { spacing, type ColourName } from '../theme.ts';
import { Touchable } from './touchable.tsx';
import type { Action } from './use-action.ts';

interface IconButtonProps {
  icon: IconSource;
  /** For screen readers. */
  label: string;
  onPress: Action;
  colour?: ColourName;
  count?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  colour = 'textMuted',
  count,
  isFilled,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={count === undefined ? label : `${label}, ${count}`}
      disabled={isDisabled}
      onPress={onPress}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
        opacity: isDisabled ? 0.35 : 1,
      }}
    >
      <Icon icon={icon} colour={colour} isFilled={isFilled} />
      {count !== undefined && <Text colour={colour}>{count}</Text>}
    </Touchable>
  );
}
