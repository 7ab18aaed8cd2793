import {
  downloadBrokerStatementEndpoint,
  listApartmentTransfersEndpoint,
} from '@brf/contract/modules/applications/apartment-transfers';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Handshake from 'lucide-react-native/icons/handshake';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../api/queries.ts';
import { useHasAccess } from '../../../api/session-context.ts';
import { useOpenFile } from '../../../core/files/use-open-file.ts';
import { ApartmentSheet } from '../../../core/households/apartment-field.tsx';
import { ApartmentHeading } from '../../../core/households/apartment-heading.tsx';
import { getLabelKey } from '../../../i18n/label-key.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { useAction } from '../../../ui/buttons/use-action.ts';
import { Badge } from '../../../ui/content/badge.tsx';
import { ListGroup, ListRow } from '../../../ui/lists/list-row.tsx';
import { PagedList } from '../../../ui/lists/paged-list.tsx';
import { Screen } from '../../../ui/screens/screen.tsx';

type TransferAction = 'sale' | 'share' | 'statement';

/** Without `apartmentId`, each action first opens `ApartmentSheet`. */
function TransferActions({ apartmentId }: { apartmentId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canReadFinance = useHasAccess('read_finance');
  const openStatement = useOpenFile(downloadBrokerStatementEndpoint);
  const [pendingAction, setPendingAction] = useState<TransferAction | null>(null);
  const { runAction } = useAction((action: TransferAction, id: string) =>
    action === 'statement'
      ? openStatement({ apartmentId: id }, `${t('apartmentTransfers.brokerStatement')}.pdf`)
      : navigation.navigate('NewApartmentTransfer', { apartmentId: id, kind: action }),
  );
  const startAction = (action: TransferAction): void =>
    apartmentId === undefined ? setPendingAction(action) : runAction(action, apartmentId);

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Handshake}
          title={t('apartmentTransfers.recordSale')}
          onPress={() => startAction('sale')}
        />
        <ListRow
          icon={UsersRound}
          title={t('apartmentTransfers.recordShare')}
          subtitle={t('apartmentTransfers.shareHint')}
          onPress={() => startAction('share')}
        />
        {canReadFinance && (
          <ListRow
            icon={FileText}
            title={t('apartmentTransfers.brokerStatement')}
            subtitle={t('apartmentTransfers.statementHint')}
            onPress={() => startAction('statement')}
          />
        )}
      </ListGroup>
      {pendingAction !== null && (
        <ApartmentSheet
          onChoose={({ id }) => runAction(pendingAction, id)}
          onClose={() => setPendingAction(null)}
        />
      )}
    </>
  );
}

export function ApartmentTransfersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const apartmentId = useRouteParams<'ApartmentTransfers'>()?.apartmentId;
  const query = usePagedQuery(listApartmentTransfersEndpoint, { apartmentId });
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={
          <>
            {apartmentId !== undefined && <ApartmentHeading apartmentId={apartmentId} />}
            <TransferActions apartmentId={apartmentId} />
          </>
        }
        renderItem={({ id, kind, status, apartmentNumber, takeoverDate }) => (
          <ListRow
            title={t(getLabelKey(`apartmentTransfers.titles.${kind}`), { apartmentNumber })}
            subtitle={t('apartmentTransfers.takeoverOn', { date: formatDate(takeoverDate) })}
            trailing={
              <Badge
                label={t(getLabelKey(`apartmentTransfers.statuses.${status}`))}
                tone={status === 'pending' ? 'warning' : 'neutral'}
              />
            }
            onPress={() => navigation.navigate('ApartmentTransfer', { transferId: id })}
          />
        )}
        empty={{
          icon: Handshake,
          title: t('apartmentTransfers.empty'),
          message: t('apartmentTransfers.emptyHint'),
        }}
      />
    </Screen>
  );
}
