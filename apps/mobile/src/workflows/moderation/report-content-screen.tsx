import type { EndpointInput } from '@brf/contract/protocol/endpoint';
import { reportContentEndpoint, reportReasonSchema } from '@brf/contract/workflows/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useDeviceServices } from '../../device/device-services.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { useScreenExit } from '../../navigation/use-screen-exit.ts';
import { Notice } from '../../ui/feedback/notice.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

export function ReportContentScreen(): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { showSuccess } = useFeedback();
  const { system } = useDeviceServices();
  const content = useRouteParams<'ReportContent'>();
  const reportContent = useEndpointMutation(reportContentEndpoint);
  const form = useZodForm(reportContentEndpoint.input, { ...content, note: '' });

  async function sendReport(report: EndpointInput<typeof reportContentEndpoint>): Promise<void> {
    const { hasReviewer } = await reportContent(report);
    if (hasReviewer) {
      showSuccess(t('moderation.report.sent'));
    } else {
      system.showAlert(t('moderation.report.noReviewer'), t('moderation.report.noReviewerHint'));
    }
    closeScreen();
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
