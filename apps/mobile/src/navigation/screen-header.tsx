import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';

interface ScreenHeaderProps {
  /** Replaces the title in the screen's definition. */
  title: string;
  /** A control at the end of the header. */
  action?: ReactNode;
}

/** Sets the native header of the enclosing screen. */
export function ScreenHeader({ title, action }: ScreenHeaderProps): null {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ title, headerRight: action ? () => action : undefined });
  }, [navigation, title, action]);
  return null;
}
