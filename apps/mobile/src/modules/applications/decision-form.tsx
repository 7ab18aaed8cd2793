import { decisionSchema, hasRequiredReason } from '@brf/contract/modules/applications';
import { dateSchema } from '@brf/contract/values/fields';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Notice } from '../../ui/feedback/notice.tsx';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

const formSchema = decisionSchema.extend({ lastDay: dateSchema });
type FormValues = z.infer<typeof formSchema>;

interface DecisionFormProps {
  /** The period that an approval can shorten. */
  period?: { firstDay: string; lastDay: string };
  /** Describes the effect of an approval. */
  approvalHint: string;
  onDecide: (values: FormValues) => Promise<unknown>;
}

export function DecisionForm({ period, approvalHint, onDecide }: DecisionFormProps): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const { getToday } = useFormatters();
  const lastDay = period?.lastDay ?? getToday();
  const form = useZodForm(formSchema, { status: 'approved', decisionText: '', lastDay });
  const { control } = form;
  const [status, decisionText] = useWatch({ control, name: ['status', 'decisionText'] });
  const isApproved = status === 'approved';
  return (
    <FormScreen
      form={form}
      submitLabel={t('applications.recordDecision')}
      isSubmitDisabled={!hasRequiredReason({ status, decisionText: decisionText.trim() })}
      onSubmit={(values) => closeAfterSave(onDecide(isApproved ? values : { ...values, lastDay }))}
    >
      <ChoiceField
        control={control}
        name="status"
        label={t('applications.decision')}
        options={decisionSchema.shape.status.options.map((value) => ({
          value,
          label: t(`applications.decisions.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="decisionText"
        label={t(isApproved ? 'applications.conditions' : 'applications.reason')}
        hint={t(isApproved ? 'applications.conditionsHint' : 'applications.reasonHint')}
        multiline
      />
      {isApproved && period && (
        <DateTimeField
          control={control}
          name="lastDay"
          mode="date"
          label={t('sublets.lastDay')}
          minDate={period.firstDay}
          maxDate={period.lastDay}
        />
      )}
      {isApproved && <Notice message={approvalHint} />}
    </FormScreen>
  );
}
