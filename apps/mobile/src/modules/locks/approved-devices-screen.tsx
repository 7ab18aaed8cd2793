import {
  listApprovedDevicesEndpoint,
  removeApprovedDeviceEndpoint,
  replaceActivationCodeEndpoint,
} from '@brf/contract/modules/locks';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { Text } from '../../ui/content/text.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { Sheet } from '../../ui/screens/sheet.tsx';
import { useDeviceAuthentication } from './use-device-authentication.ts';

function ReplaceCodeButton(): ReactNode {
  const { t } = useTranslation();
  const { confirmAction } = useFeedback();
  const replaceActivationCode = useEndpointMutation(replaceActivationCodeEndpoint);
  const authenticateUser = useDeviceAuthentication();
  const [code, setCode] = useState<string | null>(null);

  async function confirmReplace(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('locks.replaceCodeQuestion'),
      message: t('locks.replaceCodeHint'),
      confirmLabel: t('locks.replaceCode'),
    });
    // The new code approves any phone, so it needs the same protection as unlocking.
    if (isConfirmed && (await authenticateUser(t('locks.replaceCode')))) {
      setCode((await replaceActivationCode({})).code);
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('locks.replaceCode')}
        onPress={confirmReplace}
        requiresConnection
      />
      {code !== null && (
        <Sheet title={t('locks.activationCode')} onClose={() => setCode(null)}>
          <Text variant="code" align="center" selectable>
            {code}
          </Text>
          <Text colour="textMuted" align="center">
            {t('locks.newCodeHint')}
          </Text>
        </Sheet>
      )}
    </>
  );
}

export function ApprovedDevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { confirmAction } = useFeedback();
  const query = useEndpointQuery(listApprovedDevicesEndpoint, {});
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
    <QueryScreen query={query} renderFooter={() => <ReplaceCodeButton />}>
      {(devices) => (
        <>
          <Text colour="textMuted">{t('locks.approvedDevicesHint')}</Text>
          <ListGroup>
            {devices.map(({ id, deviceName, memberName, approvedAt, isCurrent }) => (
              <ListRow
                key={id}
                icon={Smartphone}
                title={isCurrent ? t('locks.thisPhone') : deviceName}
                subtitle={joinDetails(memberName, formatDayAndTime(approvedAt))}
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
