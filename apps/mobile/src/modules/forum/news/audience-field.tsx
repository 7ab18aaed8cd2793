import { listEntrancesEndpoint } from '@brf/contract/core/entrances';
import { listApartmentsEndpoint } from '@brf/contract/core/households';
import { audienceTypeSchema } from '@brf/contract/modules/forum/news-fields';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery, usePagedQuery } from '../../../api/queries.ts';
import { Caption } from '../../../ui/content/text.tsx';
import { QueryView } from '../../../ui/feedback/query-view.tsx';
import { ChoiceField } from '../../../ui/form/choice-field.tsx';
import { PickerButton } from '../../../ui/form/picker-button.tsx';
import { CheckboxList } from '../../../ui/inputs/checkbox-list.tsx';
import type { Option } from '../../../ui/inputs/chips.tsx';
import { SearchInput } from '../../../ui/inputs/search-input.tsx';
import { Column } from '../../../ui/layout.tsx';
import { Sheet } from '../../../ui/screens/sheet.tsx';
import { MissingOwnersNotice } from './audience-preview.tsx';
import type { NewsFormValues } from './news-form-values.ts';

interface AudienceFieldProps {
  control: Control<NewsFormValues>;
}

interface Choices {
  values: string[];
  labels: string[];
  toggleChoice: (option: Option<string>) => void;
}

function useChoices(control: Control<NewsFormValues>, name: 'entrances' | 'apartments'): Choices {
  const { field } = useController({ control, name, rules: { deps: 'audienceType' } });
  const values = field.value.map(({ value }) => value);
  return {
    values,
    labels: field.value.map(({ label }) => label),
    toggleChoice(option) {
      const otherChoices = field.value.filter(({ value }) => value !== option.value);
      field.onChange(values.includes(option.value) ? otherChoices : [...otherChoices, option]);
    },
  };
}

function EntranceChoices({ control }: AudienceFieldProps): ReactNode {
  const { t } = useTranslation();
  const query = useEndpointQuery(listEntrancesEndpoint, {});
  const { values, toggleChoice } = useChoices(control, 'entrances');
  return (
    <QueryView query={query}>
      {(entrances) => (
        <CheckboxList
          options={entrances.map(({ id, streetAddress }) => ({
            value: id,
            label: streetAddress || t('forum.audience.noAddress'),
          }))}
          values={values}
          onToggle={toggleChoice}
        />
      )}
    </QueryView>
  );
}

/** Shows the first page of matches, which a search narrows. */
function ApartmentSearch({ values, toggleChoice }: Choices): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listApartmentsEndpoint, { search });
  return (
    <>
      <SearchInput onSearch={setSearch} />
      <QueryView query={query}>
        {(apartments) => (
          <CheckboxList
            options={apartments.map(({ id, apartmentNumber }) => ({
              value: id,
              label: apartmentNumber,
            }))}
            values={values}
            onToggle={toggleChoice}
          />
        )}
      </QueryView>
      {query.data?.length === 0 && <Caption>{t('common.noMatches')}</Caption>}
      {query.hasNextPage && <Caption>{t('forum.audience.searchForMore')}</Caption>}
    </>
  );
}

function ApartmentChoices({ control }: AudienceFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const choices = useChoices(control, 'apartments');
  return (
    <>
      <PickerButton
        icon={DoorClosed}
        label={t('forum.audience.types.apartments')}
        valueText={choices.labels.join(', ') || t('forum.audience.chooseApartments')}
        hasError={false}
        isOpen={isOpen}
        onOpenChange={setIsOpen}
      />
      {isOpen && (
        <Sheet title={t('forum.audience.chooseApartments')} onClose={() => setIsOpen(false)}>
          <ApartmentSearch {...choices} />
        </Sheet>
      )}
    </>
  );
}

export function AudienceField({ control }: AudienceFieldProps): ReactNode {
  const { t } = useTranslation();
  const audienceType = useWatch({ control, name: 'audienceType' });
  return (
    <Column gap="sm">
      <ChoiceField
        control={control}
        name="audienceType"
        label={t('forum.audience.label')}
        options={audienceTypeSchema.options.map((value) => ({
          value,
          label: t(`forum.audience.types.${value}`),
        }))}
      />
      {audienceType === 'entrances' && <EntranceChoices control={control} />}
      {audienceType === 'apartments' && <ApartmentChoices control={control} />}
      {audienceType === 'owners' && <MissingOwnersNotice />}
    </Column>
  );
}
