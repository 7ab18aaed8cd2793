import { formatAmount } from '@brf/contract/values/money';
import type { HouseholdAccount } from '@brf/contract/workflows/accounting/household-accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../i18n/join-details.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import type { Action } from '../../../ui/buttons/use-action.ts';
import { Text } from '../../../ui/content/text.tsx';
import { ListRow, type ListRowProps } from '../../../ui/lists/list-row.tsx';

export function useDescribeAccount(): (account: HouseholdAccount) => ListRowProps {
  const { t } = useTranslation();
  const { formatDate, getToday } = useFormatters();
  return ({ apartmentNumber, names, startsOn, endsOn, balanceOre }) => ({
    title: t('common.apartment', { apartmentNumber }),
    subtitle: joinDetails(
      names.join(', '),
      startsOn > getToday() && t('accounting.accounts.from', { date: formatDate(startsOn) }),
      endsOn && t('accounting.accounts.until', { date: formatDate(endsOn) }),
    ),
    trailing: (
      <Text variant="label" colour={balanceOre < 0 ? 'primary' : 'text'}>
        {formatAmount(balanceOre)}
      </Text>
    ),
  });
}

export function AccountRow({
  account,
  onPress,
}: {
  account: HouseholdAccount;
  onPress?: Action;
}): ReactNode {
  const describeAccount = useDescribeAccount();
  return <ListRow {...describeAccount(account)} onPress={onPress} />;
}
