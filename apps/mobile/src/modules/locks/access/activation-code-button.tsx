import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/buttons/button.tsx';
import { useFeedback } from '../../../ui/feedback/use-feedback.ts';
import { useDeviceAuthentication } from '../use-device-authentication.ts';
import { ActivationCodeSheet } from './activation-code-sheet.tsx';

interface ActivationCodeButtonProps {
  label: string;
  /** Shown below the code. */
  hint: string;
  issueCode: () => Promise<{ code: string }>;
}

export function ActivationCodeButton({
  label,
  hint,
  issueCode,
}: ActivationCodeButtonProps): ReactNode {
  const { t } = useTranslation();
  const { confirmAction } = useFeedback();
  const authenticateUser = useDeviceAuthentication();
  const [code, setCode] = useState<string | null>(null);

  async function confirmAndIssue(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('locks.replaceCodeQuestion'),
      message: t('locks.replaceCodeHint'),
      confirmLabel: label,
    });
    // The new code approves any phone, so it needs the same protection as unlocking.
    if (isConfirmed && (await authenticateUser(label))) {
      setCode((await issueCode()).code);
    }
  }

  return (
    <>
      <Button variant="secondary" label={label} onPress={confirmAndIssue} requiresConnection />
      {code !== null && (
        <ActivationCodeSheet code={code} hint={hint} onClose={() => setCode(null)} />
      )}
    </>
  );
}
