import {
  getDoorEndpoint,
  listApprovedDevicesEndpoint,
  removeApprovedDeviceEndpoint,
  replaceActivationCodeEndpoint,
} from '@brf/contract/modules/locks';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { joinDetails } from '../../../i18n/join-details.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { IconButton } from '../../../ui/buttons/icon-button.tsx';
import { Text } from '../../../ui/content/text.tsx';
import { useFeedback } from '../../../ui/feedback/use-feedback.ts';
import { ListGroup, ListRow } from '../../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../../ui/screens/scroll-screen.tsx';
import { ActivationCodeButton } from './activation-code-button.tsx';
import { getScopeLabel } from './scope-label.ts';

export function ApprovedDevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { confirmAction } = useFeedback();
  const query = useEndpointQuery(listApprovedDevicesEndpoint, {});
  const scopes = useEndpointQuery(getDoorEndpoint, {}).data?.approvedScopes ?? [];
  const replaceActivationCode = useEndpointMutation(replaceActivationCodeEndpoint);
  const removeDevice = useEndpointMutation(removeApprovedDeviceEndpoint);

  async function confirmRemove(deviceId: string, name: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('locks.removeDeviceQuestion', { name }),
      message: t('locks.removeDeviceHint'),
      confirmLabel: t('locks.remove'),
    });
    if (isConfirmed) {
      await removeDevice({ deviceId });
    }
  }

  return (
    <QueryScreen
      query={query}
      renderFooter={() =>
        scopes.map(({ connectionId }) => (
          <ActivationCodeButton
            key={String(connectionId)}
            label={joinDetails(t('locks.replaceCode'), getScopeLabel(scopes, connectionId))}
            hint={t('locks.newCodeHint')}
            issueCode={() => replaceActivationCode({ connectionId })}
          />
        ))
      }
    >
      {(devices) => (
        <>
          <Text colour="textMuted">{t('locks.approvedDevicesHint')}</Text>
          <ListGroup>
            {devices.map(({ id, connectionId, deviceName, memberName, approvedAt, isCurrent }) => (
              <ListRow
                key={id}
                icon={Smartphone}
                title={isCurrent ? t('locks.thisPhone') : deviceName}
                subtitle={joinDetails(
                  memberName,
                  getScopeLabel(scopes, connectionId),
                  formatDayAndTime(approvedAt),
                )}
                trailing={
                  !isCurrent && (
                    <IconButton
                      icon={Trash}
                      colour="danger"
                      label={t('locks.removeDevice', { name: deviceName })}
                      onPress={() => confirmRemove(id, deviceName)}
                    />
                  )
                }
              />
            ))}
          </ListGroup>
        </>
      )}
    </QueryScreen>
  );
}
