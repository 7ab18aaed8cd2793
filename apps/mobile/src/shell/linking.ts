import { ApiError } from '@brf/contract/errors';
import { hasAccess } from '@brf/contract/protocol/access';
import { APP_URL_PREFIX } from '@brf/contract/protocol/links';
import { findFocusedRoute, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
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

function findScreen(path: string): ScreenDefinition | undefined {
  const state = getStateFromPath(path, config);
  const route = state && findFocusedRoute(state);
  return route && screensByName[route.name];
}

export function usePathGuard(): PathGuard {
  const membership = useMembership();
  const { showError } = useFeedback();
  return (path) => {
    const screen = findScreen(path);
    if (screen === undefined || isScreenAvailable(screen, membership)) {
      return true;
    }
    showError(new ApiError(hasAccess(screen.access, membership) ? 'MODULE_DISABLED' : 'FORBIDDEN'));
    return false;
  };
}

export function createLinkingOptions(
  linkQueue: LinkQueue,
  guardPath: PathGuard,
): LinkingOptions<ReactNavigation.RootParamList> {
  return {
    prefixes: [APP_URL_PREFIX],
    config,
    getInitialURL: () => linkQueue.takePendingUrl(),
    subscribe: (onUrl) =>
      linkQueue.subscribe((url) => {
        const path = url.slice(APP_URL_PREFIX.length);
        // A payment page returns with the empty path. Android delivers that as a link, which would open Home.
        if (path !== '' && guardPath(path)) {
          onUrl(url);
        }
      }),
  };
}
