import type { ActiveMembership } from '@brf/contract/core/accounts';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMembership } from '../api/session-context.ts';
import type { LinkQueue } from '../navigation/link-queue.ts';
import { AvailableScreensContext } from '../navigation/menu.tsx';
import { useHeaderOptions, useNavigationTheme } from '../navigation/navigation-theme.ts';
import { PathGuardContext } from '../navigation/path-guard.ts';
import { isScreenAvailable, type ScreenDefinition } from '../navigation/screen-definition.ts';
import { Icon } from '../ui/content/icon.tsx';
import { spacing, useColours } from '../ui/theme.ts';
import { useBoardTasks } from '../workflows/board/use-board-tasks.ts';
import { useLinkingOptions, usePathGuard } from './linking.ts';
import { stackScreens, tabs } from './screens.ts';

const TAB_BAR_HEIGHT = 58;

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function listAvailableScreens<Definition extends ScreenDefinition>(
  definitions: Record<string, Definition>,
  membership: ActiveMembership,
): [name: string, Definition][] {
  return Object.entries(definitions).filter(([, screen]) => isScreenAvailable(screen, membership));
}

function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const membership = useMembership();
  const availableTabs = listAvailableScreens(tabs, membership);
  const hasTabBar = availableTabs.length > 1;
  const taskCount = useBoardTasks().data?.waitingTasks.length ?? 0;
  const boardBadgeOptions = taskCount > 0 && {
    tabBarBadge: taskCount,
    tabBarAccessibilityLabel: t('board.tabWithTasks', { taskCount }),
  };
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colours.textMuted,
        // The bar has a fixed height. Its icons identify the tabs at any text size.
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: { backgroundColor: colours.danger, color: colours.onPrimary },
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
        // Offsets a tab's fixed padding, which truncates a label when five tabs share 320 points.
        tabBarItemStyle: { marginHorizontal: -spacing.xs },
        tabBarStyle: hasTabBar ? { height: TAB_BAR_HEIGHT + insets.bottom } : { display: 'none' },
        sceneStyle: { paddingBottom: hasTabBar ? 0 : insets.bottom },
      }}
    >
      {availableTabs.map(([name, { component, titleKey, icon }]) => (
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
            ...(name === 'Board' && boardBadgeOptions),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

/** Registers only the screens that the membership's role and the enabled modules allow. */
export function Navigator({ linkQueue }: { linkQueue: LinkQueue }): ReactNode {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  const headerOptions = useHeaderOptions();
  const membership = useMembership();
  const guardPath = usePathGuard();
  const navigationRef = useNavigationContainerRef();
  const linking = useLinkingOptions(linkQueue, navigationRef);
  const screens = listAvailableScreens(stackScreens, membership);
  const screenNames = [...listAvailableScreens(tabs, membership), ...screens].map(([name]) => name);
  return (
    <AvailableScreensContext value={screenNames}>
      <PathGuardContext value={guardPath}>
        <NavigationContainer ref={navigationRef} theme={theme} linking={linking}>
          <Stack.Navigator screenOptions={headerOptions}>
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
      </PathGuardContext>
    </AvailableScreensContext>
  );
}
