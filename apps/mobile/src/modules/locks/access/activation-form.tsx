import { approveDeviceEndpoint } from '@brf/contract/modules/locks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { IconTile } from '../../../ui/content/icon.tsx';
import { Caption, Text } from '../../../ui/content/text.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';
import { Card, Row } from '../../../ui/layout.tsx';

export function ActivationForm({ hint }: { hint: string }): ReactNode {
  const { t } = useTranslation();
  const approveDevice = useEndpointMutation(approveDeviceEndpoint);
  const form = useZodForm(approveDeviceEndpoint.input, { code: '' });
  return (
    <Card gap="lg">
      <Row gap="md">
        <IconTile icon={ShieldCheck} />
        <Text variant="heading">{t('locks.approvePhone')}</Text>
      </Row>
      <Text colour="textMuted">{hint}</Text>
      <TextField
        control={form.control}
        name="code"
        label={t('locks.activationCode')}
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        label={t('locks.approve')}
        onPress={form.handleSubmit((values) => approveDevice(values))}
        requiresConnection
      />
      <Caption>{t('locks.lostCodeHint')}</Caption>
    </Card>
  );
}
