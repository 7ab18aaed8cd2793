import { listApartmentsEndpoint } from '@brf/contract/core/households';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { usePagedQuery } from '../../api/queries.ts';
import type { FieldProps } from '../../ui/form/field.tsx';
import { SheetField } from '../../ui/form/sheet-field.tsx';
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

export function ApartmentField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output, ApartmentChoice | undefined>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetField<Input, Output, ApartmentChoice>
      {...props}
      icon={DoorClosed}
      placeholder={t('households.chooseApartment')}
      formatValue={({ apartmentNumber }) => t('common.apartment', { apartmentNumber })}
      renderSheet={(sheetProps) => <ApartmentSheet {...sheetProps} />}
    />
  );
}
