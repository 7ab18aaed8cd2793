import { listApartmentsEndpoint } from '@brf/contract/core/households';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { usePagedQuery } from '../../api/queries.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { QueryView } from '../../ui/feedback/query-view.tsx';
import { FieldFrame, type FieldProps } from '../../ui/form/field.tsx';
import { PickerButton } from '../../ui/form/picker-button.tsx';
import { SearchInput } from '../../ui/inputs/search-input.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { Sheet } from '../../ui/screens/sheet.tsx';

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

  function chooseApartment(apartment: ApartmentChoice): void {
    onClose();
    onChoose(apartment);
  }

  return (
    <Sheet title={t('households.chooseApartment')} onClose={onClose}>
      <SearchInput onSearch={setSearch} />
      <QueryView query={query}>
        {(apartments) => (
          <ListGroup>
            {apartments.length === 0 && <ListRow title={t('common.noMatches')} />}
            {apartments.map(({ id, apartmentNumber, streetAddress }) => (
              <ListRow
                key={id}
                title={t('common.apartment', { apartmentNumber })}
                subtitle={streetAddress}
                onPress={() => chooseApartment({ id, apartmentNumber })}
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
