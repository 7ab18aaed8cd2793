import { hasErrorCode } from '@brf/contract/errors';
import { use, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/button.tsx';
import { ErrorText } from '../feedback/error-text.tsx';
import { ProgressBar } from '../feedback/progress-bar.tsx';
import { ScrollScreen } from '../screens/scroll-screen.tsx';
import { EditConflictContext } from './edit-conflict.ts';
import { FirstAttemptNotice } from './first-attempt-notice.tsx';
import { useDiscardGuard } from './use-discard-guard.ts';
import type { FirstAttempt } from './use-new-record.ts';

interface FormScreenProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  /** Saves the values and navigates away. If it throws, the form shows the error and keeps its input. */
  onSubmit: (values: Output) => Promise<unknown>;
  /** From `useNewRecord`. */
  firstAttempt?: FirstAttempt;
  /** From `useFileUploader`. */
  uploadProgress?: number | null;
  /**
   * Whether an edited form closes without confirmation. By default it does after a successful
   * submit, so a form whose `onSubmit` can return without saving must set this.
   */
  canLeave?: boolean;
  /** Called when the user confirms leaving an edited form. */
  onDiscard?: () => unknown;
  isSubmitDisabled?: boolean;
  /** Shown above the submit button. */
  footerNote?: ReactNode;
  children: ReactNode;
}

export function FormScreen<Input extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  firstAttempt,
  uploadProgress = null,
  canLeave,
  onDiscard,
  isSubmitDisabled = false,
  footerNote,
  children,
}: FormScreenProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control: form.control,
  });
  useDiscardGuard(isDirty && !isSubmitting && !(canLeave ?? isSubmitSuccessful), onDiscard);
  const conflictState = use(EditConflictContext);

  async function submitForm(): Promise<void> {
    try {
      await form.handleSubmit((values) => onSubmit(values))();
    } catch (error) {
      if (hasErrorCode(error, 'EDIT_CONFLICT')) {
        await conflictState?.reloadRecord();
      }
      throw error;
    }
  }
  return (
    <ScrollScreen
      footer={
        <>
          {uploadProgress !== null && (
            <ProgressBar label={t('common.uploading')} fraction={uploadProgress} />
          )}
          {footerNote}
          {firstAttempt && <FirstAttemptNotice {...firstAttempt} />}
          {Object.keys(errors).length > 0 && <ErrorText message={t('validation.summary')} />}
          <Button
            label={
              firstAttempt?.correction ? t(`firstAttempt.${firstAttempt.correction}`) : submitLabel
            }
            onPress={submitForm}
            isDisabled={isSubmitDisabled}
            requiresConnection
          />
        </>
      }
    >
      {children}
    </ScrollScreen>
  );
}
