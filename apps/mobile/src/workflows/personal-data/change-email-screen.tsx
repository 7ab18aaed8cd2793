import {
  changeEmailEndpoint,
  requestEmailChangeEndpoint,
} from '@brf/contract/workflows/personal-data';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useSession } from '../../api/session-context.ts';
import { CodeField } from '../../core/accounts/code-field.tsx';
import { EmailField } from '../../core/accounts/email-field.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Text } from '../../ui/content/text.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

function AddressStep({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const requestCode = useEndpointMutation(requestEmailChangeEndpoint);
  const form = useZodForm(requestEmailChangeEndpoint.input, { email: '' });

  async function sendCode({ email }: { email: string }): Promise<void> {
    await requestCode({ email });
    onCodeSent(email);
  }

  return (
    <FormScreen form={form} submitLabel={t('accounts.sendCode')} onSubmit={sendCode}>
      <Text colour="textMuted">{t('personalData.email.hint', { email: user.email })}</Text>
      <EmailField control={form.control} name="email" autoComplete="email" autoFocus />
    </FormScreen>
  );
}

function CodeStep({ email, onRestart }: { email: string; onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const closeAfterSave = useCloseAfterSave();
  const requestCode = useEndpointMutation(requestEmailChangeEndpoint);
  const changeEmail = useEndpointMutation(changeEmailEndpoint);
  const form = useZodForm(changeEmailEndpoint.input, { email, code: '' });

  async function resendCode(): Promise<void> {
    await requestCode({ email });
    form.reset();
    showSuccess(t('accounts.codeResent'));
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t('personalData.email.confirm')}
      onSubmit={(values) => closeAfterSave(changeEmail(values))}
    >
      <Text colour="textMuted">{t('accounts.codeMessage', { email })}</Text>
      <CodeField control={form.control} name="code" />
      <TextButton label={t('accounts.resendCode')} onPress={resendCode} />
      <TextButton label={t('accounts.changeEmail')} onPress={onRestart} />
    </FormScreen>
  );
}

export function ChangeEmailScreen(): ReactNode {
  const [newEmail, setNewEmail] = useState<string | null>(null);
  return newEmail === null ? (
    <AddressStep onCodeSent={setNewEmail} />
  ) : (
    <CodeStep email={newEmail} onRestart={() => setNewEmail(null)} />
  );
}
