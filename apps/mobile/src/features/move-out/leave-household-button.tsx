import { leaveHouseholdEndpoint } from '@brf/contract/move-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { Button } from '../../ui/button.tsx';
import { useFeedback } from '../../ui/use-feedback.ts';

export function LeaveHouseholdButton(): ReactNode {
  const { t } = useTranslation();
  const { confirmAction } = useFeedback();
  const leaveHousehold = useEndpointMutation(leaveHouseholdEndpoint);

  async function confirmLeaving(): Promise<void> {
    if (
      await confirmAction({
        title: t('moveOut.leaveQuestion'),
        message: t('moveOut.leaveMessage'),
        confirmLabel: t('moveOut.leave'),
      })
    ) {
      await leaveHousehold({});
    }
  }

  return (
    <Button
      variant="danger"
      label={t('moveOut.leave')}
      onPress={confirmLeaving}
      requiresConnection
    />
  );
}
