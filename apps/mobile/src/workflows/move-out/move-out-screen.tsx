import type { IssuedInvite } from '@brf/contract/core/households';
import { addDays } from '@brf/contract/values/dates';
import { formatNumber } from '@brf/contract/values/numbers';
import {
  previewMoveOutEndpoint,
  scheduleMoveOutEndpoint,
  undoMoveOutEndpoint,
} from '@brf/contract/workflows/move-out';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { ApartmentHeading } from '../../core/households/apartment-heading.tsx';
import { InviteSheet } from '../../core/households/invite-button.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { useScreenExit } from '../../navigation/use-screen-exit.ts';
import { Section } from '../../ui/content/section.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { QueryView } from '../../ui/feedback/query-view.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { useNewRecord } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { Card } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';

const COUNT_NAMES = [
  'bookingCount',
  'listingCount',
  'orderCount',
  'tradeCount',
  'openFeeCount',
  'paidFeeCount',
] as const;

function MoveOutPreview(input: { apartmentId: string; moveOutDate: string }): ReactNode {
  const { t } = useTranslation();
  const query = useEndpointQuery(previewMoveOutEndpoint, input);
  return (
    <Section title={t('moveOut.consequences')}>
      <QueryView query={query}>
        {(preview) => (
          <Card>
            <DetailRow label={t('moveOut.members')} value={preview.memberNames.join(', ') || '–'} />
            {COUNT_NAMES.map((name) => (
              <DetailRow
                key={name}
                label={t(`moveOut.${name}`)}
                value={formatNumber(preview[name])}
              />
            ))}
            <Caption>{t('moveOut.privacyNote')}</Caption>
          </Card>
        )}
      </QueryView>
    </Section>
  );
}

export function MoveOutScreen(): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { confirmAction } = useFeedback();
  const { getToday, formatDate } = useFormatters();
  const today = getToday();
  const { apartmentId } = useRouteParams<'MoveOut'>();
  const undoMoveOut = useEndpointMutation(undoMoveOutEndpoint);
  const scheduleMoveOut = useEndpointMutation(scheduleMoveOutEndpoint);
  const [invite, setInvite] = useState<IssuedInvite | null>(null);
  // Tomorrow is the earliest date that can be undone.
  const form = useZodForm(previewMoveOutEndpoint.input, {
    apartmentId,
    moveOutDate: addDays(today, 1),
  });
  const moveOutDate = useWatch({ control: form.control, name: 'moveOutDate' });

  const { submitRecord, firstAttempt } = useNewRecord({
    createRecord: async (_values, id) =>
      setInvite(await scheduleMoveOut({ id, apartmentId, moveOutDate })),
    cancelRecord: () => undoMoveOut({ apartmentId }),
    describeRecord: (storedFields) =>
      formatDate(previewMoveOutEndpoint.input.parse(storedFields).moveOutDate),
  });

  async function confirmMoveOut(): Promise<void> {
    if (
      await confirmAction({
        title: t('moveOut.confirmQuestion'),
        confirmLabel: t('moveOut.confirm'),
      })
    ) {
      await submitRecord();
    }
  }

  function closeInvite(): void {
    setInvite(null);
    closeScreen();
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t('moveOut.confirm')}
      onSubmit={confirmMoveOut}
      firstAttempt={firstAttempt}
      canLeave={invite !== null}
    >
      <ApartmentHeading apartmentId={apartmentId} />
      <DateTimeField
        control={form.control}
        name="moveOutDate"
        mode="date"
        label={t('moveOut.date')}
        hint={t('moveOut.dateHint')}
      />
      {moveOutDate <= today && <Notice tone="danger" message={t('moveOut.immediateWarning')} />}
      <MoveOutPreview apartmentId={apartmentId} moveOutDate={moveOutDate} />
      {invite && (
        <InviteSheet title={t('moveOut.buyerInvite')} invite={invite} onClose={closeInvite} />
      )}
    </FormScreen>
  );
}
