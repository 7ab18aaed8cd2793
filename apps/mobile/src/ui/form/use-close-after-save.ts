import { useTranslation } from 'react-i18next';
import { useScreenExit } from '../../navigation/use-screen-exit.ts';
import { useFeedback } from '../feedback/use-feedback.ts';

/** Returns a function that awaits a form's request, then confirms it and closes the screen. */
export function useCloseAfterSave(
  successMessage?: string,
): (request: Promise<unknown>) => Promise<void> {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { showSuccess } = useFeedback();
  return async (request) => {
    await request;
    showSuccess(successMessage ?? t('common.saved'));
    closeScreen();
  };
}
