import type { StatementRow } from '@brf/contract/core/ledger';
import type { EndpointOutput } from '@brf/contract/protocol/endpoint';
import {
  downloadStatementEndpoint,
  getHouseholdAccountEndpoint,
  listStatementEndpoint,
} from '@brf/contract/workflows/accounting/household-accounts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery, usePagedQuery } from '../../../api/queries.ts';
import { RequiresAccess } from '../../../api/requires-access.tsx';
import { BalanceRow, StatementList } from '../../../core/billing/statement-parts.tsx';
import { useOpenFile } from '../../../core/files/use-open-file.ts';
import { joinDetails } from '../../../i18n/join-details.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { TextButton } from '../../../ui/buttons/text-button.tsx';
import { Text } from '../../../ui/content/text.tsx';
import { QueryView } from '../../../ui/feedback/query-view.tsx';
import { Card } from '../../../ui/layout.tsx';
import { DetailRow } from '../../../ui/lists/detail-row.tsx';
import { Screen } from '../../../ui/screens/screen.tsx';
import { CollectionSection } from './collection-section.tsx';

function AccountCard({
  id: householdId,
  apartmentNumber,
  names,
  balanceOre,
  creditOre,
  ocr,
}: EndpointOutput<typeof getHouseholdAccountEndpoint>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openStatement = useOpenFile(downloadStatementEndpoint);
  return (
    <Card>
      <Text variant="heading">
        {joinDetails(t('common.apartment', { apartmentNumber }), names.join(', '))}
      </Text>
      <BalanceRow balanceOre={balanceOre} />
      <DetailRow label={t('billing.permanentOcr')} value={ocr} />
      <RequiresAccess access="manage_finance">
        {creditOre > 0 && (
          <Button
            label={t('accounting.accounts.recordRepayment')}
            onPress={() =>
              navigation.navigate('HouseholdPayment', { householdId, repaymentOre: creditOre })
            }
          />
        )}
        <Button
          variant="secondary"
          label={t('accounting.recordPayment')}
          onPress={() => navigation.navigate('HouseholdPayment', { householdId })}
        />
      </RequiresAccess>
      <TextButton
        label={t('billing.printStatement')}
        onPress={() => openStatement({ householdId }, `${t('billing.statement')}.pdf`)}
      />
    </Card>
  );
}

export function HouseholdAccountScreen(): ReactNode {
  const navigation = useNavigation();
  const { householdId } = useRouteParams<'HouseholdAccount'>();
  const accountQuery = useEndpointQuery(getHouseholdAccountEndpoint, { householdId });
  const query = usePagedQuery(listStatementEndpoint, { householdId });

  function getRowAction({ paymentId, invoiceId }: StatementRow): (() => void) | undefined {
    if (paymentId !== null) {
      return () => navigation.navigate('AssociationPayment', { paymentId });
    }
    return invoiceId === null
      ? undefined
      : () => navigation.navigate('AssociationInvoice', { invoiceId });
  }

  return (
    <Screen>
      <StatementList
        query={query}
        getRowAction={getRowAction}
        header={
          <QueryView query={accountQuery}>
            {(account) => (
              <>
                <AccountCard {...account} />
                <RequiresAccess access="manage_finance">
                  <CollectionSection householdId={householdId} />
                </RequiresAccess>
              </>
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
