import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../feedback/use-feedback.ts';

/** Requires confirmation to leave the screen while `hasUnsavedInput` is true. */
export function useDiscardGuard(hasUnsavedInput: boolean, onDiscard?: () => unknown): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useFeedback();

  async function confirmDiscard(leaveScreen: () => void): Promise<void> {
    if (
      await confirmAction({ title: t('common.discardQuestion'), confirmLabel: t('common.discard') })
    ) {
      onDiscard?.();
      leaveScreen();
    }
  }
  usePreventRemove(
    hasUnsavedInput,
    ({ data }) => void confirmDiscard(() => navigation.dispatch(data.action)),
  );
}
