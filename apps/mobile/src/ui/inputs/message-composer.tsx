import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../api/api-context.tsx';
import { useRecordId } from '../../api/use-record-id.ts';
import { IconButton } from '../buttons/icon-button.tsx';
import { useDiscardGuard } from '../form/use-discard-guard.ts';
import { Row } from '../layout.tsx';
import { spacing, useColours } from '../theme.ts';
import { TextInput } from './text-input.tsx';

export interface MessageComposerProps {
  label: string;
  maxLength: number;
  onSend: (message: { id: string; body: string }) => Promise<unknown>;
}

/** The input at the bottom of a thread. It keeps the text if sending fails. */
export function MessageComposer({ label, maxLength, onSend }: MessageComposerProps): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const [id, renewId] = useRecordId();
  const [body, setBody] = useState('');
  const hasText = body.trim() !== '';
  const canSend = !useIsOffline() && hasText;
  useDiscardGuard(hasText);

  async function sendMessage(): Promise<void> {
    await onSend({ id, body });
    // Keeps what was typed while the request was pending.
    setBody((currentBody) => currentBody.replace(body, ''));
    renewId();
  }

  return (
    <Row
      gap="xs"
      style={{
        padding: spacing.sm,
        paddingLeft: spacing.lg,
        borderTopWidth: 1,
        borderTopColor: colours.border,
      }}
    >
      <TextInput
        label={label}
        placeholder={label}
        value={body}
        onChangeText={setBody}
        maxLength={maxLength}
        multiline
        style={{ flex: 1, maxHeight: 140 }}
      />
      <IconButton
        icon={SendHorizontal}
        label={t('common.send')}
        colour={canSend ? 'primary' : 'textMuted'}
        isDisabled={!canSend}
        onPress={sendMessage}
      />
    </Row>
  );
}
