import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOffline } from '../../api/api-context.tsx';
import { translateError } from '../../i18n/translate-error.ts';
import { Icon, type IconSource } from '../content/icon.tsx';
import { Caption, Text } from '../content/text.tsx';
import { ErrorText } from '../feedback/error-text.tsx';
import { Column } from '../layout.tsx';
import { radii, spacing, tones, useColours } from '../theme.ts';
import { Touchable } from './touchable.tsx';
import { useAction, type Action } from './use-action.ts';

const variants = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: tones.primary,
  danger: tones.danger,
} as const;

interface ButtonProps {
  label: string;
  /** The button shows a spinner while this is pending, and its error if it throws. */
  onPress: Action;
  variant?: keyof typeof variants;
  icon?: IconSource;
  isDisabled?: boolean;
  /** Disables the button while offline, and shows the reason. */
  requiresConnection?: boolean;
  /** In a `Row`, takes a share of the free width. */
  canGrow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  requiresConnection = false,
  canGrow = false,
}: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const lacksConnection = useIsOffline() && requiresConnection;
  const [errorMessage, setErrorMessage] = useState<string>();
  const { runAction, isPending } = useAction(onPress, (error) =>
    setErrorMessage(translateError(t, error)),
  );
  const isUnavailable = isDisabled || lacksConnection;
  const { foreground, background } = isUnavailable ? tones.neutral : variants[variant];

  function handlePress(): void {
    setErrorMessage(undefined);
    runAction();
  }

  return (
    <Column gap="sm" style={canGrow && { flexGrow: 1 }}>
      <ErrorText message={errorMessage} />
      <Touchable
        aria-label={label}
        aria-busy={isPending}
        disabled={isUnavailable}
        onPress={handlePress}
        style={[styles.button, { backgroundColor: colours[background] }]}
      >
        {isPending ? (
          <ActivityIndicator color={colours[foreground]} />
        ) : (
          icon && <Icon icon={icon} colour={foreground} size={20} />
        )}
        <Text variant="label" colour={foreground} align="center">
          {label}
        </Text>
      </Touchable>
      {lacksConnection && <Caption align="center">{t('common.requiresConnection')}</Caption>}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
