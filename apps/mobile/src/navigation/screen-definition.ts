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
type ScreenAccepting<Params> = {
  [Name in keyof RootParamList]: Params extends RootParamList[Name] ? Name : never;
}[keyof RootParamList];

type TabName = NonNullable<RootParamList['Tabs']['screen']>;

/** A tile or a menu row. It is hidden while its screen is unavailable. */
export interface MenuItem<Params = undefined> {
  screen: ScreenAccepting<Params> | TabName;
  titleKey: ParseKeys;
  icon: IconSource;
}

/** `everyday` is the row of large actions, which has space for four. */
type HomeGroup = 'everyday' | 'myHome' | 'neighbourhood';
export type BoardArea =
  'apartments' | 'finance' | 'information' | 'property' | 'meetings' | 'moderation' | 'settings';

/** An item on Home or under the Board tab. */
export interface GroupedMenuItem extends MenuItem {
  group: HomeGroup | BoardArea;
}

/** A row on an apartment's page. */
export type ApartmentMenuItem = MenuItem<{ apartmentId: string }>;

export function isScreenAvailable(
  { access, module }: ScreenDefinition,
  membership: ActiveMembership,
): boolean {
  return (
    hasAccess(access, membership) &&
    (module === undefined || membership.association.enabledModules.includes(module))
  );
}
