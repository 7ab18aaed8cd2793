import { undoMoveOutEndpoint } from '@brf/contract/workflows/move-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Notice } from '../../ui/feedback/notice.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';

export function ScheduledMoveOutNotice({
  apartmentId,
  date,
}: {
  apartmentId: string;
  date: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { confirmAction } = useFeedback();
  const canUndo = useHasAccess('manage_registers');
  const undoMoveOut = useEndpointMutation(undoMoveOutEndpoint);

  async function confirmUndo(): Promise<void> {
    if (
      await confirmAction({ title: t('moveOut.undoQuestion'), confirmLabel: t('moveOut.undo') })
    ) {
      await undoMoveOut({ apartmentId });
    }
  }

  return (
    <Notice
      tone="warning"
      message={t('moveOut.scheduled', { date: formatDate(date) })}
      action={canUndo ? { label: t('moveOut.undo'), onPress: confirmUndo } : undefined}
    />
  );
}
