import { forwardFaultEndpoint } from '@brf/contract/modules/faults/handling';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { EmailField } from '../../../core/accounts/email-field.tsx';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';

const formSchema = forwardFaultEndpoint.input.omit({ faultId: true });

export function ForwardFaultScreen(): ReactNode {
  const { t } = useTranslation();
  const { faultId } = useRouteParams<'ForwardFault'>();
  const closeAfterSave = useCloseAfterSave(t('faults.forwarded'));
  const forwardFault = useEndpointMutation(forwardFaultEndpoint);
  const form = useZodForm(formSchema, { name: '', email: '' });

  return (
    <FormScreen
      form={form}
      submitLabel={t('faults.sendLink')}
      onSubmit={(contractor) => closeAfterSave(forwardFault({ faultId, ...contractor }))}
    >
      <Notice message={t('faults.forwardHint')} />
      <TextField
        control={form.control}
        name="name"
        label={t('faults.contractor')}
        autoCapitalize="words"
      />
      <EmailField control={form.control} name="email" />
    </FormScreen>
  );
}
