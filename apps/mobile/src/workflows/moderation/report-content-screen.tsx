import { reportContentEndpoint, reportReasonSchema } from '@brf/contract/workflows/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Notice } from '../../ui/feedback/notice.tsx';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

export function ReportContentScreen(): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave(t('moderation.report.sent'));
  const content = useRouteParams<'ReportContent'>();
  const reportContent = useEndpointMutation(reportContentEndpoint);
  const form = useZodForm(reportContentEndpoint.input, { ...content, note: '' });

  return (
    <FormScreen
      form={form}
      submitLabel={t('moderation.report.send')}
      onSubmit={(report) => closeAfterSave(reportContent(report))}
    >
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('moderation.report.reason')}
        options={reportReasonSchema.options.map((value) => ({
          value,
          label: t(`moderation.reasons.${value}`),
        }))}
      />
      <TextField control={form.control} name="note" label={t('moderation.report.note')} multiline />
      <Notice
        message={t(
          content.contentType === 'message'
            ? 'moderation.report.messageHint'
            : 'moderation.report.hint',
        )}
      />
    </FormScreen>
  );
}
