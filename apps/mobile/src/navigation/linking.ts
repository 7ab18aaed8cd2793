import { APP_URL_PREFIX } from '@brf/contract/links';
import type { LinkingOptions } from '@react-navigation/native';
import type { LinkQueue } from './link-queue.ts';
import type { ScreenDefinition } from './screen-definition.ts';
import { stackScreens, tabs } from './screens.ts';

function getPathsByScreen(definitions: Record<string, ScreenDefinition>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(definitions).flatMap(([name, { path }]) =>
      path === undefined ? [] : [[name, path]],
    ),
  );
}

export function createLinkingOptions(
  linkQueue: LinkQueue,
): LinkingOptions<ReactNavigation.RootParamList> {
  return {
    prefixes: [APP_URL_PREFIX],
    config: {
      // Puts the tabs below a linked screen, so that it has a back button.
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: getPathsByScreen(tabs) }, ...getPathsByScreen(stackScreens) },
    },
    getInitialURL: () => linkQueue.takePendingUrl(),
    subscribe: (onUrl) => linkQueue.subscribe(onUrl),
  };
}
