import { reportRemarkEndpoint } from '@brf/contract/workflows/inspection-faults';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { listCategoryOptions } from '../../modules/faults/list-category-options.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Text } from '../../ui/content/text.tsx';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

const formSchema = reportRemarkEndpoint.input.pick({ category: true });

export function ReportRemarkScreen(): ReactNode {
  const { t } = useTranslation();
  const { visitId } = useRouteParams<'ReportRemark'>();
  const closeAfterSave = useCloseAfterSave();
  const reportRemark = useEndpointMutation(reportRemarkEndpoint);
  const form = useZodForm(formSchema, { category: 'ventilation' });
  return (
    <FormScreen
      form={form}
      submitLabel={t('inspections.reportFault')}
      onSubmit={(values) => closeAfterSave(reportRemark({ ...values, visitId }))}
    >
      <Text>{t('inspections.reportFaultHint')}</Text>
      <ChoiceField
        control={form.control}
        name="category"
        label={t('faults.category')}
        options={listCategoryOptions(t)}
      />
    </FormScreen>
  );
}
