import {
  approvePayeeChangeEndpoint,
  cancelPayeeChangeEndpoint,
  listPayeeChangesEndpoint,
  type PayeeChange,
} from '@brf/contract/core/payee-changes';
import type { TFunction } from 'i18next';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { translateName } from '../../i18n/translate-name.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { Card } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';

function describeChange(t: TFunction, { kind, bankgiro }: PayeeChange): string {
  return kind === 'bankgiro' && bankgiro === ''
    ? t('payeeChanges.removal')
    : t(getLabelKey(`payeeChanges.kinds.${kind}`), { bankgiro });
}

function PayeeChangeCard({ change }: { change: PayeeChange }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const approveChange = useEndpointMutation(approvePayeeChangeEndpoint);
  const cancelChange = useEndpointMutation(cancelPayeeChangeEndpoint);
  const changeId = change.id;
  return (
    <Card>
      <Text variant="heading">{describeChange(t, change)}</Text>
      <DetailRow
        label={t('payeeChanges.requester')}
        value={translateName(t, change.requesterName)}
      />
      <DetailRow label={t('payeeChanges.dueAt')} value={formatDayAndTime(change.dueAt)} />
      <Caption>{t('payeeChanges.hint')}</Caption>
      {change.canApprove && (
        <ConfirmationButton
          variant="secondary"
          label={t('payeeChanges.approve')}
          question={t('payeeChanges.approveQuestion')}
          message={t('payeeChanges.approveHint')}
          onConfirm={() => approveChange({ changeId })}
        />
      )}
      <Button
        variant="danger"
        label={t('payeeChanges.cancel')}
        onPress={() => cancelChange({ changeId })}
        requiresConnection
      />
    </Card>
  );
}

export function PendingPayeeChanges(): ReactNode {
  const { data: changes = [] } = useEndpointQuery(listPayeeChangesEndpoint, {});
  return changes.map((change) => <PayeeChangeCard key={change.id} change={change} />);
}

export function PayeeChangesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useEndpointQuery(listPayeeChangesEndpoint, {})}>
      {(changes) =>
        changes.length === 0 ? (
          <EmptyState
            icon={ShieldCheck}
            title={t('payeeChanges.empty')}
            message={t('payeeChanges.emptyHint')}
          />
        ) : (
          <PendingPayeeChanges />
        )
      }
    </QueryScreen>
  );
}
