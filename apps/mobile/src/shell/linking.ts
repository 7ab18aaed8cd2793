import { ApiError } from '@brf/contract/errors';
import { hasAccess } from '@brf/contract/protocol/access';
import { APP_URL_PREFIX } from '@brf/contract/protocol/links';
import {
  findFocusedRoute,
  getStateFromPath,
  StackActions,
  type LinkingOptions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useMembership } from '../api/session-context.ts';
import type { LinkQueue } from '../navigation/link-queue.ts';
import type { PathGuard } from '../navigation/path-guard.ts';
import { isScreenAvailable, type ScreenDefinition } from '../navigation/screen-definition.ts';
import { useFeedback } from '../ui/feedback/use-feedback.ts';
import { stackScreens, tabs } from './screens.ts';

function getPathsByScreen(definitions: Record<string, ScreenDefinition>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(definitions).flatMap(([name, { path }]) =>
      path === undefined ? [] : [[name, path]],
    ),
  );
}

const config: LinkingOptions<ReactNavigation.RootParamList>['config'] = {
  // Puts the tabs below a linked screen, so that it has a back button.
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: getPathsByScreen(tabs) }, ...getPathsByScreen(stackScreens) },
};

const screensByName: Record<string, ScreenDefinition> = { ...tabs, ...stackScreens };

function findRoute(path: string): { name: string; params?: object } | undefined {
  const state = getStateFromPath(path, config);
  return state && findFocusedRoute(state);
}

export function usePathGuard(): PathGuard {
  const membership = useMembership();
  const { showError } = useFeedback();
  return (path) => {
    const route = findRoute(path);
    const screen = route && screensByName[route.name];
    if (screen === undefined || isScreenAvailable(screen, membership)) {
      return true;
    }
    showError(new ApiError(hasAccess(screen.access, membership) ? 'MODULE_DISABLED' : 'FORBIDDEN'));
    return false;
  };
}

function getRecordIds({ params = {} }: { params?: object }): string {
  return JSON.stringify(Object.entries(params).filter(([name]) => name.endsWith('Id')));
}

export function useLinkingOptions(
  linkQueue: LinkQueue,
  navigationRef: NavigationContainerRef<ReactNavigation.RootParamList>,
): LinkingOptions<ReactNavigation.RootParamList> {
  const guardPath = usePathGuard();

  // The default navigation replaces the parameters of an open screen, which discards its input.
  // `getId` prevents that too, but it reorders the routes of the native stack.
  function openPath(path: string, navigateByDefault: () => void): void {
    const route = findRoute(path);
    const openRoute = navigationRef.isReady() && navigationRef.getCurrentRoute();
    if (
      route &&
      openRoute &&
      route.name === openRoute.name &&
      getRecordIds(route) !== getRecordIds(openRoute)
    ) {
      navigationRef.dispatch(StackActions.push(route.name, route.params));
    } else {
      navigateByDefault();
    }
  }

  return {
    prefixes: [APP_URL_PREFIX],
    config,
    getInitialURL: () => linkQueue.takePendingUrl(),
    subscribe: (onUrl) =>
      linkQueue.subscribe((url) => {
        const path = url.slice(APP_URL_PREFIX.length);
        // A payment page returns with the empty path. Android delivers that as a link, which would open Home.
        if (path !== '' && guardPath(path)) {
          openPath(path, () => onUrl(url));
        }
      }),
  };
}
