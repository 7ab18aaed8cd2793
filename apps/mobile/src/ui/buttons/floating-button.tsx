import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from '../content/icon.tsx';
import { Text } from '../content/text.tsx';
import { radii, spacing, useColours } from '../theme.ts';
import type { LabelledAction } from './text-button.tsx';
import { Touchable } from './touchable.tsx';

export function FloatingButton({
  label,
  icon,
  onPress,
}: LabelledAction & { icon: IconSource }): ReactNode {
  const colours = useColours();
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colours.primary, boxShadow: `0 3px 10px ${colours.scrim}` },
      ]}
    >
      <Icon icon={icon} colour="onPrimary" size={20} />
      <Text variant="label" colour="onPrimary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    maxWidth: '90%',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
  },
});
