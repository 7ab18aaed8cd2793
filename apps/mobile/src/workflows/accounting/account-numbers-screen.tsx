import { ledgerAccountSchema } from '@brf/contract/core/ledger';
import type { EndpointOutput } from '@brf/contract/protocol/endpoint';
import {
  accountNumberSchema,
  getLedgerSettingsEndpoint,
  updateAccountNumbersEndpoint,
} from '@brf/contract/workflows/accounting/exports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { Notice } from '../../ui/feedback/notice.tsx';
import { VersionedFormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { createIntegerFieldSchema, IntegerField } from '../../ui/form/number-fields.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

const numbersFormSchema = z.record(
  ledgerAccountSchema,
  createIntegerFieldSchema(accountNumberSchema),
);

function AccountNumbersForm({
  accountNumbers,
  version,
}: EndpointOutput<typeof getLedgerSettingsEndpoint>): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const updateNumbers = useEndpointMutation(updateAccountNumbersEndpoint);
  const form = useZodForm(
    numbersFormSchema,
    Object.fromEntries(
      ledgerAccountSchema.options.map((account) => [account, String(accountNumbers[account])]),
    ),
  );
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) => closeAfterSave(updateNumbers({ accountNumbers: values, version }))}
    >
      <Notice message={t('accounting.accountNumbersHint')} />
      {ledgerAccountSchema.options.map((account) => (
        <IntegerField
          key={account}
          control={form.control}
          name={account}
          label={t(`billing.ledgerAccounts.${account}`)}
        />
      ))}
    </FormScreen>
  );
}

export function AccountNumbersScreen(): ReactNode {
  const query = useEndpointQuery(getLedgerSettingsEndpoint, {});
  return (
    <VersionedFormLoader query={query}>
      {(settings) => <AccountNumbersForm {...settings} />}
    </VersionedFormLoader>
  );
}
