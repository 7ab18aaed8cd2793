import {
  downloadOwnStatementEndpoint,
  getOwnBalanceEndpoint,
  listOwnStatementEndpoint,
  type Balance,
} from '@brf/contract/core/ledger';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery, usePagedQuery } from '../../api/queries.ts';
import { RequiresAccess } from '../../api/requires-access.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { Section } from '../../ui/content/section.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { Card } from '../../ui/layout.tsx';
import { ListGroup } from '../../ui/lists/list-row.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { useOpenFile } from '../files/use-open-file.ts';
import { CopyRow } from './bank-details.tsx';
import { BalanceRow, StatementList } from './statement-parts.tsx';

function StatementHeader({ balanceOre, bankgiro, ocr }: Balance): ReactNode {
  const { t } = useTranslation();
  const openStatement = useOpenFile(downloadOwnStatementEndpoint);
  return (
    <>
      <Card>
        <BalanceRow balanceOre={balanceOre} />
        {balanceOre < 0 && <Caption>{t('billing.creditHint')}</Caption>}
        <Button
          variant="secondary"
          label={t('billing.printStatement')}
          onPress={() => openStatement({}, `${t('billing.statement')}.pdf`)}
          requiresConnection
        />
      </Card>
      {bankgiro !== '' && (
        <RequiresAccess access="household">
          <Section title={t('billing.standingOrder')}>
            <ListGroup>
              <CopyRow label={t('billing.bankgiro')} value={bankgiro} />
              <CopyRow label={t('billing.permanentOcr')} value={ocr} />
            </ListGroup>
            <Caption>{t('billing.standingOrderHint')}</Caption>
          </Section>
        </RequiresAccess>
      )}
    </>
  );
}

export function StatementScreen(): ReactNode {
  const navigation = useNavigation();
  const balance = useEndpointQuery(getOwnBalanceEndpoint, {}).data?.balance;
  const query = usePagedQuery(listOwnStatementEndpoint, {});
  return (
    <Screen>
      <StatementList
        query={query}
        header={balance && <StatementHeader {...balance} />}
        getRowAction={({ invoiceId }) =>
          invoiceId === null ? undefined : () => navigation.navigate('Payment', { invoiceId })
        }
      />
    </Screen>
  );
}
