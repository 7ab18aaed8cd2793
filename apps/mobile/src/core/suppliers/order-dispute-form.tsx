import { orderDisputeSchema } from '@brf/contract/core/suppliers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

interface OrderDisputeFormProps {
  orderId: string;
  hint: string;
  onSubmit: (dispute: z.infer<typeof orderDisputeSchema>) => Promise<void>;
}

export function OrderDisputeForm({ orderId, hint, onSubmit }: OrderDisputeFormProps): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const form = useZodForm(orderDisputeSchema, { orderId, message: '' });
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.send')}
      onSubmit={(values) => closeAfterSave(onSubmit(values))}
    >
      <TextField
        control={form.control}
        name="message"
        label={t('suppliers.disputeLabel')}
        hint={hint}
        multiline
        autoFocus
      />
    </FormScreen>
  );
}
