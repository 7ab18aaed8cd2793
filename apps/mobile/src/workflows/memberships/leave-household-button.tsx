import { leaveHouseholdEndpoint } from '@brf/contract/workflows/move-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';

export function LeaveHouseholdButton(): ReactNode {
  const { t } = useTranslation();
  const leaveHousehold = useEndpointMutation(leaveHouseholdEndpoint);

  return (
    <ConfirmationButton
      variant="danger"
      label={t('memberships.leave')}
      question={t('memberships.leaveQuestion')}
      message={t('memberships.leaveMessage')}
      onConfirm={() => leaveHousehold({})}
    />
  );
}
