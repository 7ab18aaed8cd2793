import type { ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { useFeedback } from '../../ui/use-feedback.ts';

interface ConfirmationButtonProps {
  label: string;
  question: string;
  variant?: 'primary' | 'secondary' | 'danger';
  onConfirm: () => Promise<unknown>;
}

/** Asks `question` before it sends a request that cannot be undone. */
export function ConfirmationButton({
  label,
  question,
  variant,
  onConfirm,
}: ConfirmationButtonProps): ReactNode {
  const { confirmAction } = useFeedback();

  async function confirmAndSend(): Promise<void> {
    if (await confirmAction({ title: question, confirmLabel: label })) {
      await onConfirm();
    }
  }

  return <Button label={label} variant={variant} onPress={confirmAndSend} requiresConnection />;
}
