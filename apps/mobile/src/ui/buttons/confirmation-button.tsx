import type { ReactNode } from 'react';
import { useFeedback } from '../feedback/use-feedback.ts';
import { Button } from './button.tsx';

interface ConfirmationButtonProps {
  label: string;
  question: string;
  /** Shown below `question`. */
  message?: string;
  variant?: 'primary' | 'secondary' | 'danger';
  onConfirm: () => Promise<unknown>;
}

/** Requires confirmation of `question` before it sends an irreversible request. */
export function ConfirmationButton({
  label,
  question,
  message,
  variant,
  onConfirm,
}: ConfirmationButtonProps): ReactNode {
  const { confirmAction } = useFeedback();

  async function confirmAndSend(): Promise<void> {
    if (await confirmAction({ title: question, message, confirmLabel: label })) {
      await onConfirm();
    }
  }

  return <Button label={label} variant={variant} onPress={confirmAndSend} requiresConnection />;
}
