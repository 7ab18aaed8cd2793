import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMembership } from '../api/session-context.ts';
import { Icon } from '../ui/icon.tsx';
import { useColours } from '../ui/theme.ts';
import type { LinkQueue } from './link-queue.ts';
import { createLinkingOptions } from './linking.ts';
import { AvailableScreensContext } from './menu.tsx';
import { isScreenAvailable } from './screen-definition.ts';
import { stackScreens, tabs } from './screens.ts';

const TAB_BAR_HEIGHT = 58;

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function useNavigationTheme(): Theme {
  const { primary, background, surface, text, border, danger } = useColours();
  return {
    dark: useColorScheme() === 'dark',
    fonts: DefaultTheme.fonts,
    colors: { primary, background, card: surface, text, border, notification: danger },
  };
}

function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const membership = useMembership();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colours.textMuted,
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {Object.entries(tabs)
        .filter(([, tab]) => isScreenAvailable(tab, membership))
        .map(([name, { component, titleKey, icon }]) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: t(titleKey),
              tabBarAccessibilityLabel: t(titleKey),
              tabBarIcon: ({ focused }) => (
                <Icon icon={icon} colour={focused ? 'primary' : 'textMuted'} size={24} />
              ),
            }}
          />
        ))}
    </Tab.Navigator>
  );
}

/** Registers only the screens that the membership's role and the enabled modules allow. */
export function Navigator({ linkQueue }: { linkQueue: LinkQueue }): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const theme = useNavigationTheme();
  const membership = useMembership();
  const linking = useMemo(() => createLinkingOptions(linkQueue), [linkQueue]);
  const screens = Object.entries(stackScreens).filter(([, screen]) =>
    isScreenAvailable(screen, membership),
  );
  return (
    <AvailableScreensContext value={screens.map(([name]) => name)}>
      <NavigationContainer theme={theme} linking={linking}>
        <Stack.Navigator
          screenOptions={{
            headerTitleAlign: 'center',
            headerShadowVisible: false,
            headerBackButtonDisplayMode: 'minimal',
            headerBackTitle: t('common.back'),
            headerStyle: { backgroundColor: colours.background },
            headerTintColor: colours.primary,
            headerTitleStyle: { color: colours.text, fontWeight: '600' },
          }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
          {screens.map(([name, { component, titleKey }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={{ title: t(titleKey) }}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AvailableScreensContext>
  );
}
