import { resourceFieldsSchema, type ResourceFields } from '@brf/contract/modules/bookings';
import { RESOURCE_PRESETS } from '@brf/contract/modules/bookings/presets';
import {
  equalSlotsScheduleSchema,
  fixedPeriodsScheduleSchema,
  nightsScheduleSchema,
  scheduleSchema,
} from '@brf/contract/modules/bookings/schedules';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import {
  createAmountFieldSchema,
  createIntegerFieldSchema,
  formatAmountInput,
} from '../../../ui/form/number-fields.tsx';

const fieldSchemas = resourceFieldsSchema.shape;

export const resourceFormSchema = resourceFieldsSchema.extend({
  groupName: fieldSchemas.groupName.unwrap(),
  priceOre: createAmountFieldSchema(fieldSchemas.priceOre),
  maxActivePerHousehold: createIntegerFieldSchema(fieldSchemas.maxActivePerHousehold.unwrap()),
  maxAdvanceDays: createIntegerFieldSchema(fieldSchemas.maxAdvanceDays),
  cancelHours: createIntegerFieldSchema(fieldSchemas.cancelHours),
  schedule: z
    .discriminatedUnion('type', [
      equalSlotsScheduleSchema.extend({
        slotMinutes: createIntegerFieldSchema(equalSlotsScheduleSchema.shape.slotMinutes),
      }),
      fixedPeriodsScheduleSchema,
      nightsScheduleSchema.extend({
        maxNightCount: createIntegerFieldSchema(nightsScheduleSchema.shape.maxNightCount),
      }),
    ])
    .pipe(scheduleSchema),
});

type ResourceFormValues = z.input<typeof resourceFormSchema>;
export type ResourceFormControl = Control<ResourceFormValues, unknown, ResourceFields>;

export function convertToFormValues(resource: ResourceFields): ResourceFormValues {
  // Holds the fields of every schedule type, so that changing the type starts from usable values.
  const schedule = {
    ...RESOURCE_PRESETS.other.schedule,
    ...RESOURCE_PRESETS.guest_apartment.schedule,
    ...resource.schedule,
  };
  const scheduleValues = {
    ...schedule,
    slotMinutes: String(schedule.slotMinutes),
    maxNightCount: String(schedule.maxNightCount),
  };
  return {
    ...resource,
    priceOre: formatAmountInput(resource.priceOre),
    maxActivePerHousehold: String(resource.maxActivePerHousehold),
    maxAdvanceDays: String(resource.maxAdvanceDays),
    cancelHours: String(resource.cancelHours),
    schedule: scheduleValues,
  };
}
