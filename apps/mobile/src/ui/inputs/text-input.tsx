import type { ComponentProps, ReactNode } from 'react';
import { TextInput as NativeTextInput, type ViewStyle } from 'react-native';
import { radii, spacing, textVariants, useColours } from '../theme.ts';

export type TextInputProps = ComponentProps<typeof NativeTextInput> & {
  label: string;
  hasError?: boolean;
};

export function useInputStyle(hasError: boolean): ViewStyle {
  const colours = useColours();
  return {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: hasError ? 2 : 1,
    borderColor: hasError ? colours.danger : colours.textMuted,
    backgroundColor: colours.surface,
  };
}

/** An input whose label is for screen readers only. Forms use `TextField`. */
export function TextInput({ label, hasError = false, style, ...props }: TextInputProps): ReactNode {
  const colours = useColours();
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colours.textMuted}
      cursorColor={colours.primary}
      style={[
        useInputStyle(hasError),
        { fontSize: textVariants.body.fontSize, color: colours.text },
        style,
      ]}
      {...props}
    />
  );
}
