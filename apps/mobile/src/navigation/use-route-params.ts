import { useRoute, type Route } from '@react-navigation/native';

type RootParamList = ReactNavigation.RootParamList;

/** Returns the parameters of the current screen, whose name is the type argument. */
export function useRouteParams<Name extends keyof RootParamList>(): RootParamList[Name] {
  return useRoute<Route<Name> & { params: RootParamList[Name] }>().params;
}
