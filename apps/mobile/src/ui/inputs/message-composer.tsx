import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useIsOffline } from '../../api/api-context.tsx';
import { Button } from '../buttons/button.tsx';
import { IconButton } from '../buttons/icon-button.tsx';
import { Notice } from '../feedback/notice.tsx';
import { FirstAttemptNotice } from '../form/first-attempt-notice.tsx';
import { useDiscardGuard } from '../form/use-discard-guard.ts';
import { useNewRecord } from '../form/use-new-record.ts';
import { Column, Row } from '../layout.tsx';
import { spacing, useColours } from '../theme.ts';
import { TextInput } from './text-input.tsx';

const storedMessageSchema = z.object({ body: z.string() });

export interface MessageComposerProps {
  label: string;
  maxLength: number;
  /** Shown above the input, such as the attached files. */
  header?: ReactNode;
  /** A button before the input. */
  leading?: ReactNode;
  /** Why nothing can be sent. Text that is already typed stays, so that it can be copied. */
  closedReason?: string;
  onSend: (message: { id: string; body: string }) => Promise<unknown>;
  /** Replaces the text of a message that an earlier request stored. */
  onEdit?: (message: { id: string; body: string }) => Promise<unknown>;
}

/** The input at the bottom of a thread. It keeps the text if sending fails. */
export function MessageComposer({
  label,
  maxLength,
  header,
  leading,
  closedReason,
  onSend,
  onEdit,
}: MessageComposerProps): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const { submitRecord, firstAttempt } = useNewRecord<string>({
    createRecord: (text, id) => onSend({ id, body: text }),
    editRecord: onEdit && ((text, id) => onEdit({ id, body: text })),
    describeRecord: (storedFields) => storedMessageSchema.parse(storedFields).body,
  });
  const [body, setBody] = useState('');
  const hasText = body.trim() !== '';
  const canSend =
    !useIsOffline() && hasText && firstAttempt === undefined && closedReason === undefined;
  useDiscardGuard(hasText);

  async function sendMessage(): Promise<void> {
    await submitRecord(body);
    // Keeps what was typed while the request was pending.
    setBody((currentBody) => currentBody.replace(body, ''));
  }

  return (
    <>
      {firstAttempt && (
        <Column gap="sm" style={{ padding: spacing.md }}>
          <FirstAttemptNotice {...firstAttempt} />
          {onEdit && (
            <Button
              label={t('firstAttempt.edit')}
              isDisabled={!hasText}
              onPress={sendMessage}
              requiresConnection
            />
          )}
        </Column>
      )}
      <Column
        gap="sm"
        style={{ padding: spacing.sm, borderTopWidth: 1, borderTopColor: colours.border }}
      >
        {header}
        {closedReason !== undefined && <Notice message={closedReason} />}
        {(closedReason === undefined || hasText) && (
          <Row gap="xs" style={{ paddingLeft: leading ? 0 : spacing.sm }}>
            {leading}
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
              colour="primary"
              isDisabled={!canSend}
              onPress={sendMessage}
            />
          </Row>
        )}
      </Column>
    </>
  );
}
