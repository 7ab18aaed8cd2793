import { decideApartmentTransferEndpoint } from '@brf/contract/modules/applications/apartment-transfers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { getLabelKey } from '../../../i18n/label-key.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { DecisionForm } from '../decision-form.tsx';

export function MembershipDecisionScreen(): ReactNode {
  const { t } = useTranslation();
  const { getToday, formatDate } = useFormatters();
  const {
    id: transferId,
    version,
    kind,
    takeoverDate,
  } = useRouteParams<'MembershipDecision'>().transfer;
  const decideTransfer = useEndpointMutation(decideApartmentTransferEndpoint);
  const hint = t(getLabelKey(`apartmentTransfers.approvalHints.${kind}`), {
    date: formatDate(takeoverDate),
  });
  return (
    <DecisionForm
      approvalHint={
        takeoverDate <= getToday() ? `${hint} ${t('apartmentTransfers.takesEffectNow')}` : hint
      }
      onDecide={({ status, decisionText }) =>
        decideTransfer({ transferId, version, status, decisionText })
      }
    />
  );
}
