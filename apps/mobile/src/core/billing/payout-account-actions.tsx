import {
  openPayoutAccountEndpoint,
  replacePayoutAccountEndpoint,
} from '@brf/contract/core/billing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useDeviceServices } from '../../device/device-services.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';

export function PayoutAccountActions(): ReactNode {
  const { t } = useTranslation();
  const { links } = useDeviceServices();
  const createLink = useEndpointMutation(openPayoutAccountEndpoint);
  const replaceAccount = useEndpointMutation(replacePayoutAccountEndpoint);

  async function openAccount(): Promise<void> {
    const { dashboardUrl } = await createLink({});
    await links.openBrowser(dashboardUrl);
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('billing.settings.openAccount')}
        onPress={openAccount}
        requiresConnection
      />
      <ConfirmationButton
        variant="danger"
        label={t('billing.settings.replaceAccount')}
        question={t('billing.settings.replaceQuestion')}
        message={`${t('payeeChanges.waitHint')} ${t('billing.settings.replaceHint')}`}
        onConfirm={() => replaceAccount({})}
      />
    </>
  );
}
