import { formatAmount } from '@brf/contract/values/money';
import { listPayoutsEndpoint } from '@brf/contract/workflows/move-out';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Text } from '../../ui/content/text.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';

export function PayoutsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormatters();
  const query = usePagedQuery(listPayoutsEndpoint, {});
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        renderItem={({ title, priceOre, paidOutAt }) => (
          <ListRow
            title={title}
            subtitle={
              paidOutAt === null
                ? t('moveOut.awaitingPayout')
                : t('moveOut.paidOut', { date: formatLocalDate(paidOutAt) })
            }
            trailing={<Text variant="label">{formatAmount(priceOre)}</Text>}
          />
        )}
        empty={{
          icon: HandCoins,
          title: t('moveOut.noPayouts'),
          message: t('moveOut.noPayoutsHint'),
        }}
      />
    </Screen>
  );
}
