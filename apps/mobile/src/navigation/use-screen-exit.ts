import {
  StackActions,
  useNavigation,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';

type RootParamList = ReactNavigation.RootParamList;

interface ScreenExit {
  closeScreen: () => void;
  replaceScreen: <Name extends keyof RootParamList>(
    name: Name,
    params: RootParamList[Name],
  ) => void;
}

/**
 * Leaves the calling screen after a request. `goBack` would close the top screen, which is another one
 * if the user has left or opened a link in the meantime.
 */
export function useScreenExit(): ScreenExit {
  const navigation = useNavigation();
  const { key } = useRoute();

  function dispatchToOwnRoute(action: NavigationAction): void {
    const state = navigation.getState();
    if (state?.routes.some((route) => route.key === key)) {
      navigation.dispatch({ ...action, source: key, target: state.key });
    }
  }

  return {
    closeScreen: () => dispatchToOwnRoute(StackActions.pop()),
    replaceScreen: (name, params) => dispatchToOwnRoute(StackActions.replace(name, params)),
  };
}
