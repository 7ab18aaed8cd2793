import {
  isSecurityCategory,
  listNotificationPreferencesEndpoint,
  setNotificationPreferenceEndpoint,
} from '@brf/contract/core/notifications';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useMembership } from '../../api/session-context.ts';
import { useDeviceServices } from '../../device/device-services.ts';
import { Text } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { ListGroup } from '../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { categoryDefinitions, isCategoryInUse } from './categories.ts';
import { useIsPushPermitted } from './push-registration.ts';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { links } = useDeviceServices();
  const membership = useMembership();
  const isPushPermitted = useIsPushPermitted();
  const query = useEndpointQuery(listNotificationPreferencesEndpoint, {});
  const setPreference = useEndpointMutation(setNotificationPreferenceEndpoint);
  return (
    <QueryScreen query={query}>
      {(preferences) => (
        <>
          {isPushPermitted === false && (
            <Notice
              tone="warning"
              icon={BellOff}
              message={t('notifications.pushDisabled')}
              action={{ label: t('notifications.enablePush'), onPress: links.openDeviceSettings }}
            />
          )}
          <Text colour="textMuted">{t('notifications.settingsHint')}</Text>
          <ListGroup>
            {preferences.map(
              ({ category, isEnabled }) =>
                category !== 'unknown' &&
                isCategoryInUse(category, membership) && (
                  <SwitchRow
                    key={category}
                    icon={categoryDefinitions[category].icon}
                    title={t(`notifications.categories.${category}`)}
                    subtitle={
                      isSecurityCategory(category) ? t('notifications.alwaysOn') : undefined
                    }
                    value={isEnabled}
                    isDisabled={isSecurityCategory(category)}
                    onChange={(value) => setPreference({ category, isEnabled: value })}
                  />
                ),
            )}
          </ListGroup>
        </>
      )}
    </QueryScreen>
  );
}
