import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE } from '../theme.ts';
import { useAction, type Action } from './use-action.ts';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: Action;
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable element: minimum size, pressed state and double-tap protection. */
export function Touchable({ onPress, style, ...props }: TouchableProps): ReactNode {
  const { runAction } = useAction(onPress);
  return (
    <Pressable
      role="button"
      onPress={() => runAction()}
      style={({ pressed }) => [
        { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
        style,
        pressed && { opacity: 0.6 },
      ]}
      {...props}
    />
  );
}
