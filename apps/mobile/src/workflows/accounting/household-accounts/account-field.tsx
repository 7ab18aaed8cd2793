import {
  listHouseholdAccountsEndpoint,
  type HouseholdAccount,
} from '@brf/contract/workflows/accounting/household-accounts';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../api/queries.ts';
import { joinDetails } from '../../../i18n/join-details.ts';
import type { FieldProps } from '../../../ui/form/field.tsx';
import { SheetField } from '../../../ui/form/sheet-field.tsx';
import { SearchSheet } from '../../../ui/screens/search-sheet.tsx';
import { useDescribeAccount } from './account-row.tsx';

function AccountSheet(props: {
  onChoose: (account: HouseholdAccount) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listHouseholdAccountsEndpoint, { search });
  const describeAccount = useDescribeAccount();
  return (
    <SearchSheet
      {...props}
      title={t('accounting.accounts.choose')}
      query={query}
      describeItem={describeAccount}
      onSearch={setSearch}
    />
  );
}

export function AccountField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output, HouseholdAccount | undefined>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetField<Input, Output, HouseholdAccount>
      {...props}
      icon={DoorClosed}
      placeholder={t('accounting.accounts.choose')}
      formatValue={({ apartmentNumber, names }) =>
        joinDetails(t('common.apartment', { apartmentNumber }), names[0])
      }
      renderSheet={(sheetProps) => <AccountSheet {...sheetProps} />}
    />
  );
}
