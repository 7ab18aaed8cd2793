import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationButton } from '../buttons/confirmation-button.tsx';
import { useCloseAfterSave } from './use-close-after-save.ts';

interface DeleteButtonProps {
  label?: string;
  question: string;
  /** Shown below `question`. */
  message?: string;
  onDelete: () => Promise<unknown>;
}

/** Deletes the screen's record after a confirmation, and closes the screen. */
export function DeleteButton({ label, onDelete, ...props }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const closeAfterDelete = useCloseAfterSave(t('common.deleted'));
  return (
    <ConfirmationButton
      {...props}
      variant="danger"
      label={label ?? t('common.delete')}
      onConfirm={() => closeAfterDelete(onDelete())}
    />
  );
}
