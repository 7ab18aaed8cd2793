import { listCurrentHouseholdsEndpoint } from '@brf/contract/core/current-households';
import type { TFunction } from 'i18next';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { usePagedQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { FieldFrame, type FieldProps } from '../../ui/form/field.tsx';
import { PickerButton } from '../../ui/form/picker-button.tsx';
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
  control,
  name,
  label,
  apartmentId,
}: FieldProps<Input, Output, HouseholdChoice | undefined> & { apartmentId?: string }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const household: HouseholdChoice | undefined = field.value;
  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <PickerButton
        icon={DoorClosed}
        label={label}
        valueText={household ? formatHousehold(t, household) : t('households.chooseApartment')}
        hasError={fieldState.invalid}
        isOpen={isOpen}
        onOpenChange={setIsOpen}
      />
      {isOpen && (
        <HouseholdSheet
          apartmentId={apartmentId}
          onChoose={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
