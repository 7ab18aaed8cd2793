import type { ActiveMembership } from '@brf/contract/core/accounts';
import { hasAccess, type Access } from '@brf/contract/protocol/access';
import type { ModuleName } from '@brf/contract/protocol/module-names';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { IconSource } from '../ui/content/icon.tsx';

export interface ScreenDefinition {
  component: ComponentType;
  titleKey: ParseKeys;
  /** The deep link path, without a leading slash. */
  path?: string;
  access: Access;
  /** The screen and its link do not exist while this module is disabled. */
  module?: ModuleName;
}

export type ScreenDefinitions<ParamList> = Record<keyof ParamList, ScreenDefinition>;

export interface TabDefinition extends ScreenDefinition {
  icon: IconSource;
}

type RootParamList = ReactNavigation.RootParamList;
type ScreenWithoutParams = {
  [Name in keyof RootParamList]: undefined extends RootParamList[Name] ? Name : never;
}[keyof RootParamList];

/** A Home tile or a menu row. It is hidden while its screen is unavailable. */
export interface MenuItem {
  screen: ScreenWithoutParams;
  titleKey: ParseKeys;
  icon: IconSource;
}

export function isScreenAvailable(
  { access, module }: ScreenDefinition,
  membership: ActiveMembership,
): boolean {
  return (
    hasAccess(access, membership) &&
    (module === undefined || membership.association.enabledModules.includes(module))
  );
}
