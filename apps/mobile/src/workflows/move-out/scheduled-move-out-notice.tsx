import { undoMoveOutEndpoint } from '@brf/contract/workflows/move-out';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { RequiresAccess } from '../../api/requires-access.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';

export function ScheduledMoveOutNotice({
  apartmentId,
  date,
}: {
  apartmentId: string;
  date: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const undoMoveOut = useEndpointMutation(undoMoveOutEndpoint);

  return (
    <>
      <Notice tone="warning" message={t('moveOut.scheduled', { date: formatDate(date) })} />
      <RequiresAccess access="manage_registers">
        <Button
          variant="secondary"
          label={t('moveOut.changeDate')}
          onPress={() => navigation.navigate('TakeoverDate', { apartmentId })}
        />
        <ConfirmationButton
          variant="danger"
          label={t('moveOut.undo')}
          question={t('moveOut.undoQuestion')}
          onConfirm={() => undoMoveOut({ apartmentId })}
        />
      </RequiresAccess>
    </>
  );
}
