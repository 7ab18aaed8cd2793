import type { SpaceType } from '@brf/contract/core/space-types';
import { listSpaceQueueEndpoint, setQueueEntryEndpoint } from '@brf/contract/modules/spaces';
import { dateSchema } from '@brf/contract/values/fields';
import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { usePagedQuery } from '../../api/queries.ts';
import { apartmentChoiceSchema, ApartmentField } from '../../core/households/apartment-field.tsx';
import { ApartmentHeading } from '../../core/households/apartment-heading.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Menu } from '../../navigation/menu.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { FilterChips } from '../../ui/inputs/chips.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { listTypeOptions } from './space-parts.tsx';

export function SpaceQueuesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const [type, setType] = useState<SpaceType>('garage');
  const query = usePagedQuery(listSpaceQueueEndpoint, { type });
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={
          <>
            <Menu
              items={[
                {
                  screen: 'ImportSpaceQueue',
                  titleKey: 'spaces.importQueue',
                  icon: FileSpreadsheet,
                },
              ]}
            />
            <FilterChips options={listTypeOptions(t)} value={type} onChange={setType} />
          </>
        }
        renderItem={(entry) => (
          <ListRow
            title={`${entry.position}. ${t('common.apartment', entry)}`}
            subtitle={t('spaces.since', { date: formatDate(entry.joinedOn) })}
            onPress={() => navigation.navigate('QueueEntry', { type, entry })}
          />
        )}
        empty={{
          icon: ListOrdered,
          title: t('spaces.emptyQueue'),
          message: t('spaces.emptyQueueHint'),
        }}
        floatingAction={{
          icon: Plus,
          label: t('spaces.addToQueue'),
          onPress: () => navigation.navigate('QueueEntry', { type }),
        }}
      />
    </Screen>
  );
}

const entrySchema = z.object({ apartment: apartmentChoiceSchema, joinedOn: dateSchema });

export function QueueEntryScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  const { type, entry } = useRouteParams<'QueueEntry'>();
  const closeAfterSave = useCloseAfterSave();
  const setEntry = useEndpointMutation(setQueueEntryEndpoint);
  const form = useZodForm(entrySchema, {
    apartment: entry && { id: entry.apartmentId, apartmentNumber: entry.apartmentNumber },
    joinedOn: entry?.joinedOn ?? today,
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={({ apartment, joinedOn }) =>
        closeAfterSave(setEntry({ type, apartmentId: apartment.id, joinedOn }))
      }
    >
      {entry ? (
        <ApartmentHeading apartmentId={entry.apartmentId} />
      ) : (
        <ApartmentField control={control} name="apartment" label={t(`spaces.types.${type}`)} />
      )}
      <DateTimeField
        control={control}
        name="joinedOn"
        mode="date"
        label={t('spaces.joinedOn')}
        maxDate={today}
      />
      {entry && (
        <ConfirmationButton
          variant="danger"
          label={t('spaces.removeFromQueue')}
          question={t('spaces.removeFromQueueQuestion')}
          onConfirm={() =>
            closeAfterSave(setEntry({ type, apartmentId: entry.apartmentId, joinedOn: null }))
          }
        />
      )}
    </FormScreen>
  );
}
