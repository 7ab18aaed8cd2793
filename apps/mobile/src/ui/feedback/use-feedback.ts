import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useDeviceServices } from '../../device/device-services.ts';
import type { Confirmation } from '../../device/system.ts';
import { translateError } from '../../i18n/translate-error.ts';

interface Feedback {
  showSuccess: (message: string) => void;
  showError: (error: unknown) => void;
  /** Shows a confirmation dialog for a destructive action. */
  confirmAction: (confirmation: Omit<Confirmation, 'cancelLabel'>) => Promise<boolean>;
}

export function useFeedback(): Feedback {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  return {
    showSuccess(message) {
      system.playHaptic('success');
      toast.success(message);
    },
    showError(error) {
      system.playHaptic('error');
      toast.error(translateError(t, error));
    },
    confirmAction: (confirmation) =>
      system.showConfirmation({ ...confirmation, cancelLabel: t('common.cancel') }),
  };
}
