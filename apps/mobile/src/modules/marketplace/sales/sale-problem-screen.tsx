import { reportSaleProblemEndpoint } from '@brf/contract/modules/marketplace/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';

export function SaleProblemScreen(): ReactNode {
  const { t } = useTranslation();
  const { saleId } = useRouteParams<'SaleProblem'>();
  const closeAfterSave = useCloseAfterSave();
  const reportProblem = useEndpointMutation(reportSaleProblemEndpoint);
  const form = useZodForm(reportSaleProblemEndpoint.input, { saleId, problemDescription: '' });
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.send')}
      onSubmit={(values) => closeAfterSave(reportProblem(values))}
    >
      <TextField
        control={form.control}
        name="problemDescription"
        label={t('marketplace.sales.problemLabel')}
        hint={t('marketplace.sales.problemHint')}
        multiline
        autoFocus
      />
    </FormScreen>
  );
}
