import {
  getPaymentSettingsEndpoint,
  replacePayoutAccountEndpoint,
  startAssociationOnboardingEndpoint,
  updateBankgiroEndpoint,
  type OnboardingStatus,
} from '@brf/contract/core/billing';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useScreenExit } from '../../navigation/use-screen-exit.ts';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import { Section } from '../../ui/content/section.tsx';
import { FormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { PendingPayeeChanges } from '../payee-changes/payee-changes-screen.tsx';
import { OnboardingButton } from './onboarding-button.tsx';
import { PayoutAccountActions } from './payout-account-actions.tsx';

interface OnboardingSectionProps {
  status: OnboardingStatus;
  hasPayoutAccount: boolean;
  canStartOnboarding: boolean;
  refetchStatus: () => Promise<unknown>;
}

function OnboardingSection({
  status,
  hasPayoutAccount,
  canStartOnboarding,
  refetchStatus,
}: OnboardingSectionProps): ReactNode {
  const { t } = useTranslation();
  const startOnboarding = useEndpointMutation(startAssociationOnboardingEndpoint);
  const requestAccount = useEndpointMutation(replacePayoutAccountEndpoint);
  const needsOnboarding = status !== 'completed' && status !== 'providerMissing';

  return (
    <Section title={t('billing.settings.inApp')}>
      <ListGroup>
        <ListRow
          icon={status === 'completed' ? CircleCheck : CreditCard}
          tone={status === 'completed' ? 'primary' : 'warning'}
          title={t(`billing.settings.statuses.${status}`)}
          subtitle={t(`billing.settings.hints.${status}`)}
        />
      </ListGroup>
      {needsOnboarding && !canStartOnboarding && (
        <ConfirmationButton
          variant="secondary"
          label={t('payeeChanges.requestAccount')}
          question={t('payeeChanges.requestAccountQuestion')}
          message={t('payeeChanges.waitHint')}
          onConfirm={() => requestAccount({})}
        />
      )}
      {needsOnboarding && canStartOnboarding && (
        <OnboardingButton
          label={t('billing.settings.activate')}
          startOnboarding={() => startOnboarding({})}
          refetchStatus={refetchStatus}
        />
      )}
      {hasPayoutAccount && <PayoutAccountActions />}
    </Section>
  );
}

function BankgiroForm({
  bankgiro,
  children,
}: {
  bankgiro: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { replaceScreen } = useScreenExit();
  const closeAfterSave = useCloseAfterSave();
  const updateBankgiro = useEndpointMutation(updateBankgiroEndpoint);
  const form = useZodForm(updateBankgiroEndpoint.input, { bankgiro });

  async function saveBankgiro(values: { bankgiro: string }): Promise<void> {
    const request = updateBankgiro(values);
    if ((await request).isPending) {
      replaceScreen('PayeeChanges', undefined);
    } else {
      await closeAfterSave(request);
    }
  }

  return (
    <FormScreen form={form} submitLabel={t('common.save')} onSubmit={saveBankgiro}>
      {children}
      <Section title={t('billing.settings.byBank')}>
        <TextField
          control={form.control}
          name="bankgiro"
          label={t('billing.bankgiro')}
          hint={t('billing.settings.bankgiroHint')}
          invalidMessage={t('billing.settings.bankgiroInvalid')}
          inputMode="numeric"
        />
      </Section>
    </FormScreen>
  );
}

export function PaymentSettingsScreen(): ReactNode {
  const query = useEndpointQuery(getPaymentSettingsEndpoint, {});
  return (
    <FormLoader query={query}>
      {({ bankgiro, onboardingStatus, ...account }) => (
        <BankgiroForm bankgiro={bankgiro}>
          <PendingPayeeChanges />
          {onboardingStatus !== 'unknown' && (
            <OnboardingSection
              status={onboardingStatus}
              {...account}
              refetchStatus={query.refetch}
            />
          )}
        </BankgiroForm>
      )}
    </FormLoader>
  );
}
