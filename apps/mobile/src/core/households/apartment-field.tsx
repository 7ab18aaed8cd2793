import { listApartmentsEndpoint } from '@brf/contract/core/households';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { usePagedQuery } from '../../api/queries.ts';
import { FieldFrame, type FieldProps } from '../../ui/form/field.tsx';
import { PickerButton } from '../../ui/form/picker-button.tsx';
import { SearchSheet } from '../../ui/screens/search-sheet.tsx';

/** The form schema of an `ApartmentField`. Leave the field out of the default values to start with no choice. */
export const apartmentChoiceSchema = z.object({ id: z.string(), apartmentNumber: z.string() });
type ApartmentChoice = z.infer<typeof apartmentChoiceSchema>;

interface ApartmentSheetProps {
  onChoose: (apartment: ApartmentChoice) => void;
  onClose: () => void;
}

/** Lets an admin search for an apartment. Choosing one also closes the sheet. */
export function ApartmentSheet({ onChoose, onClose }: ApartmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listApartmentsEndpoint, { filter: 'all', search });

  return (
    <SearchSheet
      title={t('households.chooseApartment')}
      query={query}
      describeItem={({ apartmentNumber, streetAddress }) => ({
        title: t('common.apartment', { apartmentNumber }),
        subtitle: streetAddress,
      })}
      onSearch={setSearch}
      onChoose={({ id, apartmentNumber }) => onChoose({ id, apartmentNumber })}
      onClose={onClose}
    />
  );
}

export function ApartmentField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Input, Output, ApartmentChoice | undefined>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const apartmentNumber: string | undefined = field.value?.apartmentNumber;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PickerButton
        icon={DoorClosed}
        label={label}
        valueText={
          apartmentNumber === undefined
            ? t('households.chooseApartment')
            : t('common.apartment', { apartmentNumber })
        }
        hasError={fieldState.invalid}
        isOpen={isOpen}
        onOpenChange={setIsOpen}
      />
      {isOpen && <ApartmentSheet onChoose={field.onChange} onClose={() => setIsOpen(false)} />}
    </FieldFrame>
  );
}
