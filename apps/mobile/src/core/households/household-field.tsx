import { listCurrentHouseholdsEndpoint } from '@brf/contract/core/current-households';
import type { TFunction } from 'i18next';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { usePagedQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import type { FieldProps } from '../../ui/form/field.tsx';
import { SheetField } from '../../ui/form/sheet-field.tsx';
import { SearchSheet } from '../../ui/screens/search-sheet.tsx';

/** The form schema of a `HouseholdField`. Leave the field out of the default values to start with no choice. */
export const householdChoiceSchema = z.object({
  id: z.string(),
  apartmentNumber: z.string(),
  isSublet: z.boolean(),
  hasApp: z.boolean(),
});
export type HouseholdChoice = z.infer<typeof householdChoiceSchema>;

export function formatHousehold(
  t: TFunction,
  { apartmentNumber, isSublet }: Pick<HouseholdChoice, 'apartmentNumber' | 'isSublet'>,
): string {
  return joinDetails(
    t('common.apartment', { apartmentNumber }),
    isSublet && t('households.subletHousehold'),
  );
}

interface HouseholdSheetProps {
  apartmentId?: string;
  onChoose: (household: HouseholdChoice) => void;
  onClose: () => void;
}

/** Like `ApartmentSheet`, but lists an owner's household and its sublets separately. */
export function HouseholdSheet({ apartmentId, ...props }: HouseholdSheetProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listCurrentHouseholdsEndpoint, { apartmentId, search });
  return (
    <SearchSheet
      {...props}
      title={t('households.chooseApartment')}
      query={query}
      onSearch={setSearch}
      describeItem={(household) => ({
        title: formatHousehold(t, household),
        subtitle: joinDetails(
          household.streetAddress,
          !household.hasApp && t('households.withoutApp'),
        ),
      })}
    />
  );
}

export function HouseholdField<Input extends FieldValues, Output>({
  apartmentId,
  ...props
}: FieldProps<Input, Output, HouseholdChoice | undefined> & { apartmentId?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetField<Input, Output, HouseholdChoice>
      {...props}
      icon={DoorClosed}
      placeholder={t('households.chooseApartment')}
      formatValue={(household) => formatHousehold(t, household)}
      renderSheet={(sheetProps) => <HouseholdSheet {...sheetProps} apartmentId={apartmentId} />}
    />
  );
}
