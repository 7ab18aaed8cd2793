import {
  getDeviceEndpoint,
  listDevicesEndpoint,
  signOutDeviceEndpoint,
  type Device,
} from '@brf/contract/core/accounts';
import { hasErrorCode } from '@brf/contract/errors';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery, usePagedQuery } from '../../api/queries.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Text } from '../../ui/content/text.tsx';
import { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { QueryScreen, ScrollScreen } from '../../ui/screens/scroll-screen.tsx';

function DeviceRow({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormatters();
  const { confirmAction } = useFeedback();
  const signOutDevice = useEndpointMutation(signOutDeviceEndpoint);
  const { id, deviceName, lastUsedAt, isCurrent } = device;

  async function confirmSignOut(): Promise<void> {
    const title = t('accounts.signOutDeviceQuestion', { deviceName });
    if (await confirmAction({ title, confirmLabel: t('accounts.signOut') })) {
      await signOutDevice({ sessionId: id });
    }
  }

  if (isCurrent) {
    return <ListRow title={deviceName} subtitle={t('accounts.thisDevice')} />;
  }
  return (
    <ListRow
      title={deviceName}
      subtitle={t('accounts.lastUsed', { date: formatLocalDate(lastUsedAt) })}
      trailing={<TextButton label={t('accounts.signOut')} onPress={confirmSignOut} />}
    />
  );
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(listDevicesEndpoint, {});
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={<Text colour="textMuted">{t('accounts.devicesHint')}</Text>}
        renderItem={(device) => <DeviceRow device={device} />}
        empty={{
          icon: Smartphone,
          title: t('accounts.devices'),
          message: t('errors.UNAUTHENTICATED'),
        }}
      />
    </Screen>
  );
}

/** The notification of a sign-in opens this. */
export function NewDeviceScreen(): ReactNode {
  const { t } = useTranslation();
  const { sessionId } = useRouteParams<'NewDevice'>();
  const query = useEndpointQuery(getDeviceEndpoint, { sessionId });
  const signOutDevice = useEndpointMutation(signOutDeviceEndpoint);
  if (hasErrorCode(query.error, 'NOT_FOUND')) {
    return (
      <ScrollScreen>
        <EmptyState
          icon={Smartphone}
          title={t('accounts.deviceSignedOut')}
          message={t('accounts.devicesHint')}
        />
      </ScrollScreen>
    );
  }
  return (
    <QueryScreen
      query={query}
      renderFooter={({ isCurrent }) =>
        !isCurrent && (
          <Button
            variant="danger"
            label={t('accounts.signOutDevice')}
            onPress={() => signOutDevice({ sessionId })}
            requiresConnection
          />
        )
      }
    >
      {({ deviceName, isCurrent }) => (
        <EmptyState
          icon={Smartphone}
          title={deviceName}
          message={t(isCurrent ? 'accounts.thisDevice' : 'accounts.newDeviceHint')}
        />
      )}
    </QueryScreen>
  );
}
