import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useColours } from '../ui/theme.ts';

export function useNavigationTheme(): Theme {
  const { primary, background, surface, text, border, danger } = useColours();
  return {
    dark: useColorScheme() === 'dark',
    fonts: DefaultTheme.fonts,
    colors: { primary, background, card: surface, text, border, notification: danger },
  };
}

export function useHeaderOptions(): NativeStackNavigationOptions {
  const { t } = useTranslation();
  const colours = useColours();
  return {
    headerTitleAlign: 'center',
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerBackTitle: t('common.back'),
    headerStyle: { backgroundColor: colours.background },
    headerTintColor: colours.primary,
    headerTitleStyle: { color: colours.text, fontWeight: '600' },
  };
}
