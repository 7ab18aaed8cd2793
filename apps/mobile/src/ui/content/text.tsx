import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { textVariants, useColours, type ColourName } from '../theme.ts';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  colour?: ColourName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  colour = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colours = useColours();
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      style={[
        textVariants[variant],
        { color: colours[colour], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}

export function Caption(props: TextProps): ReactNode {
  return <Text variant="caption" colour="textMuted" {...props} />;
}
