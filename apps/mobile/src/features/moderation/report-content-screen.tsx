import type { ParsedInput } from '@brf/contract/endpoint';
import { reportContentEndpoint, reportReasonSchema } from '@brf/contract/moderation';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { Notice } from '../../ui/notice.tsx';
import { useFeedback } from '../../ui/use-feedback.ts';

export function ReportContentScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const content = useRouteParams<'ReportContent'>();
  const reportContent = useEndpointMutation(reportContentEndpoint);
  const form = useZodForm(reportContentEndpoint.input, { ...content, note: '' });

  async function sendReport(report: ParsedInput<typeof reportContentEndpoint>): Promise<void> {
    await reportContent(report);
    showSuccess(t('moderation.report.sent'));
    navigation.goBack();
  }

  return (
    <FormScreen form={form} submitLabel={t('moderation.report.send')} onSubmit={sendReport}>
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
