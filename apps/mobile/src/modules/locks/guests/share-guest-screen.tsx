import type { IssuedGuestAccess } from '@brf/contract/modules/locks';
import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../../device/device-services.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { Caption, Text } from '../../../ui/content/text.tsx';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { Card, Divider } from '../../../ui/layout.tsx';
import { DetailRow } from '../../../ui/lists/detail-row.tsx';
import { ScrollScreen } from '../../../ui/screens/scroll-screen.tsx';

export function ShareGuestScreen({ access }: { access: IssuedGuestAccess }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useDeviceServices();
  const { formatTime, formatLocalDate } = useFormatters();

  // The guest may read the message on another day, so it has an absolute date.
  function formatDateAndTime(timestamp: string): string {
    return `${formatLocalDate(timestamp)} ${formatTime(timestamp)}`;
  }

  const start = formatDateAndTime(access.validFrom);
  const end = formatDateAndTime(access.validTo);
  const { keypadCode } = access;
  const linkMessage = t('locks.guestMessage', { ...access, start, end });
  const message =
    keypadCode === null
      ? linkMessage
      : `${linkMessage}\n\n${t('locks.keypadMessage', { keypadCode })}`;
  return (
    <ScrollScreen
      footer={
        <>
          <Button
            label={t('common.share')}
            icon={Share}
            onPress={() => system.shareText(message)}
          />
          <Button variant="secondary" label={t('locks.done')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      {keypadCode !== null && (
        <Card>
          <Caption align="center">{t('locks.keypadCode')}</Caption>
          <Text variant="code" align="center" selectable>
            {keypadCode}
          </Text>
          <Caption align="center">{t('locks.keypadCodeHint')}</Caption>
        </Card>
      )}
      <Card>
        <Caption align="center">{t('locks.guestCode', { name: access.guestName })}</Caption>
        <Text variant="code" align="center" selectable>
          {access.code}
        </Text>
        <Divider />
        <DetailRow label={t('locks.title')} value={access.lockName} />
        <DetailRow label={t('locks.starts')} value={start} />
        <DetailRow label={t('locks.ends')} value={end} />
      </Card>
      <Notice message={t('locks.shareHint')} />
    </ScrollScreen>
  );
}
