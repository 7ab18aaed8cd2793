import { updateNameEndpoint } from '@brf/contract/core/accounts';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useSession, useSignOut } from '../../api/session-context.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';
import { StepHeading } from './step-heading.tsx';

export function NameScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const signOut = useSignOut();
  const updateName = useEndpointMutation(updateNameEndpoint);
  const form = useZodForm(updateNameEndpoint.input, { name: user.suggestedName });
  return (
    <ScrollScreen
      footer={
        <Button
          label={t('common.continue')}
          onPress={form.handleSubmit(updateName)}
          requiresConnection
        />
      }
    >
      <StepHeading
        icon={UserRound}
        title={t('accounts.nameTitle')}
        message={t('accounts.nameMessage')}
      />
      <TextField
        control={form.control}
        name="name"
        label={t('accounts.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
      <TextButton label={t('accounts.signOut')} onPress={signOut} />
    </ScrollScreen>
  );
}
