import { disconnectLockAccountEndpoint, type Door } from '@brf/contract/modules/locks';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { IconButton } from '../../../ui/buttons/icon-button.tsx';
import { Section } from '../../../ui/content/section.tsx';
import { Caption } from '../../../ui/content/text.tsx';
import { useFeedback } from '../../../ui/feedback/use-feedback.ts';
import { ListGroup, ListRow } from '../../../ui/lists/list-row.tsx';
import { ActivationCodeSheet } from '../access/activation-code-sheet.tsx';
import { useConnectAccount } from './use-connect-account.ts';

function ConnectionRow({ connection }: { connection: Door['connections'][number] }): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormatters();
  const { confirmAction } = useFeedback();
  const disconnectAccount = useEndpointMutation(disconnectLockAccountEndpoint);
  const name = connection.lockNames.join(', ');

  async function confirmDisconnect(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('locks.disconnectQuestion', { name }),
      message: t('locks.disconnectHint'),
      confirmLabel: t('locks.disconnect'),
    });
    if (isConfirmed) {
      await disconnectAccount({ connectionId: connection.id });
    }
  }

  if (connection.isEnding) {
    return (
      <ListRow icon={Unlink} tone="warning" title={name} subtitle={t('locks.disconnecting')} />
    );
  }
  return (
    <ListRow
      icon={Link}
      title={name}
      subtitle={t('locks.connectedBy', {
        name: connection.memberName,
        date: formatLocalDate(connection.connectedAt),
      })}
      trailing={
        <IconButton
          icon={Unlink}
          colour="danger"
          label={t('locks.disconnectNamed', { name })}
          onPress={confirmDisconnect}
        />
      }
    />
  );
}

export function ConnectionsSection({ door }: { door: Door }): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState<string | null>(null);
  const connectAccount = useConnectAccount(setCode);
  return (
    <Section title={t('locks.lockAccounts')}>
      {door.connections.length === 0 ? (
        <Caption>{t('locks.connectHint')}</Caption>
      ) : (
        <ListGroup>
          {door.connections.map((connection) => (
            <ConnectionRow key={connection.id} connection={connection} />
          ))}
        </ListGroup>
      )}
      <Button
        variant={door.hasLocks ? 'secondary' : 'primary'}
        label={t('locks.connect')}
        onPress={connectAccount}
        requiresConnection
      />
      {code !== null && (
        <ActivationCodeSheet
          code={code}
          hint={t('locks.connectedHint')}
          onClose={() => setCode(null)}
        />
      )}
    </Section>
  );
}
