import {
  listHouseholdAccountsEndpoint,
  type HouseholdAccount,
} from '@brf/contract/workflows/accounting/household-accounts';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../api/queries.ts';
import { joinDetails } from '../../../i18n/join-details.ts';
import { TextButton } from '../../../ui/buttons/text-button.tsx';
import { QueryView } from '../../../ui/feedback/query-view.tsx';
import { FieldFrame, type FieldProps } from '../../../ui/form/field.tsx';
import { PickerButton } from '../../../ui/form/picker-button.tsx';
import { SearchInput } from '../../../ui/inputs/search-input.tsx';
import { ListGroup, ListRow } from '../../../ui/lists/list-row.tsx';
import { Sheet } from '../../../ui/screens/sheet.tsx';
import { AccountRow } from './account-row.tsx';

function HouseholdSheet({
  onChoose,
  onClose,
}: {
  onChoose: (account: HouseholdAccount) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listHouseholdAccountsEndpoint, { search });

  function chooseAccount(account: HouseholdAccount): void {
    onClose();
    onChoose(account);
  }

  return (
    <Sheet title={t('accounting.accounts.choose')} onClose={onClose}>
      <SearchInput onSearch={setSearch} />
      <QueryView query={query}>
        {(accounts) => (
          <ListGroup>
            {accounts.length === 0 && <ListRow title={t('common.noMatches')} />}
            {accounts.map((account) => (
              <AccountRow
                key={account.id}
                account={account}
                onPress={() => chooseAccount(account)}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
      {query.hasNextPage && (
        <TextButton label={t('common.showMore')} onPress={() => query.fetchNextPage()} />
      )}
    </Sheet>
  );
}

export function HouseholdField<Input extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Input, Output, HouseholdAccount | undefined>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const account: HouseholdAccount | undefined = field.value;
  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <PickerButton
        icon={DoorClosed}
        label={label}
        hasError={fieldState.invalid}
        isOpen={isOpen}
        onOpenChange={setIsOpen}
        valueText={
          account === undefined
            ? t('accounting.accounts.choose')
            : joinDetails(
                t('common.apartment', { apartmentNumber: account.apartmentNumber }),
                account.names[0],
              )
        }
      />
      {isOpen && <HouseholdSheet onChoose={field.onChange} onClose={() => setIsOpen(false)} />}
    </FieldFrame>
  );
}
