import {
  listMeterReadingsEndpoint,
  METER_UNITS,
  readingValueSchema,
  setMeterReadingEndpoint,
} from '@brf/contract/modules/consumption';
import { addMonths } from '@brf/contract/values/dates';
import { formatNumber } from '@brf/contract/values/numbers';
import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { usePagedQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Badge } from '../../ui/content/badge.tsx';
import { Section } from '../../ui/content/section.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import {
  createDecimalFieldSchema,
  DecimalField,
  formatDecimal,
} from '../../ui/form/number-fields.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { FilterChips } from '../../ui/inputs/chips.tsx';
import { MonthStepper } from '../../ui/inputs/month-stepper.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';

const filters = ['all', 'missing'] as const;
const meters = [
  { name: 'water', kind: 'water' },
  { name: 'hotWater', kind: 'hot_water' },
  { name: 'electricity', kind: 'electricity' },
] as const;
const valueFieldSchema = createDecimalFieldSchema(readingValueSchema);
const readingsFormSchema = z.object({
  water: valueFieldSchema,
  hotWater: valueFieldSchema,
  electricity: valueFieldSchema,
});

export function MeterReadingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getToday } = useFormatters();
  const [month, setMonth] = useState(() => addMonths(getToday().slice(0, 7), -1));
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');
  const query = usePagedQuery(listMeterReadingsEndpoint, { month, filter });
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        isFiltered={filter !== 'all'}
        header={
          <>
            <MonthStepper month={month} onChange={setMonth} />
            <FilterChips
              options={filters.map((value) => ({
                value,
                label: t(`consumption.readingFilters.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        renderItem={(readings) => (
          <ListRow
            title={t('common.apartment', { apartmentNumber: readings.apartmentNumber })}
            subtitle={joinDetails(
              ...meters.map(
                ({ name, kind }) =>
                  readings[name] !== null &&
                  `${formatNumber(readings[name])}\u00A0${METER_UNITS[kind]}`,
              ),
            )}
            trailing={
              readings.isMissing ? (
                <Badge tone="warning" label={t('consumption.readingFilters.missing')} />
              ) : undefined
            }
            onPress={() => navigation.navigate('EditMeterReadings', { readings, month })}
          />
        )}
        empty={{
          icon: Gauge,
          title: t('households.noApartments'),
          message: t('households.noApartmentsHint'),
        }}
      />
    </Screen>
  );
}

export function EditMeterReadingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatMonthAndYear } = useFormatters();
  const { readings, month } = useRouteParams<'EditMeterReadings'>();
  const closeAfterSave = useCloseAfterSave();
  const setReading = useEndpointMutation(setMeterReadingEndpoint);
  const form = useZodForm(readingsFormSchema, {
    water: formatDecimal(readings.water),
    hotWater: formatDecimal(readings.hotWater),
    electricity: formatDecimal(readings.electricity),
  });

  async function saveChanges(values: z.output<typeof readingsFormSchema>): Promise<void> {
    for (const { name, kind } of meters.filter(
      (meter) => values[meter.name] !== readings[meter.name],
    )) {
      await setReading({ apartmentId: readings.id, month, kind, value: values[name] });
    }
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) => closeAfterSave(saveChanges(values))}
    >
      <Section
        title={joinDetails(
          t('common.apartment', { apartmentNumber: readings.apartmentNumber }),
          formatMonthAndYear(month),
        )}
      />
      {meters.map(({ name }) => (
        <DecimalField
          key={name}
          control={form.control}
          name={name}
          label={t(`consumption.meters.${name}`)}
        />
      ))}
    </FormScreen>
  );
}
