import { randomUUID } from 'node:crypto';
import type { Resource, ResourceFields, ResourceKind } from '@brf/contract/modules/bookings';
import { RESOURCE_PRESETS } from '@brf/contract/modules/bookings/presets';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { addDays } from '@brf/contract/values/dates';
import { createBlock } from '../../src/modules/bookings/admin/blocks.ts';
import { createBooking } from '../../src/modules/bookings/create-booking.ts';
import { createResource } from '../../src/modules/bookings/resources.ts';
import { computeSlots } from '../../src/modules/bookings/slots/schedule.ts';
import {
  createWallScreen,
  pairWallScreen,
} from '../../src/modules/bookings/wall-screen/wall-screens.ts';
import { payDemoInvoice } from './billing.ts';
import type { DemoContext } from './demo-context.ts';

export async function seedBookings(context: DemoContext): Promise<void> {
  const { dependencies, admin, resident, neighbours } = context;

  function addResource(
    kind: ResourceKind,
    name: string,
    priceOre: number,
    fields: Partial<ResourceFields> = {},
  ): Promise<Known<Resource>> {
    return createResource(dependencies, admin, {
      ...RESOURCE_PRESETS[kind],
      id: randomUUID(),
      kind,
      name,
      priceOre,
      groupName: '',
      isBilledOnNotice: false,
      houseRules: '',
      isArchived: false,
      ...fields,
    });
  }
  const laundryFields = {
    groupName: 'Tvättstuga',
    houseRules: 'Rensa luddfiltret och torka av maskinerna efter dig.',
  };
  const laundry = await addResource('laundry', 'Tvättstuga 1', 0, laundryFields);
  const secondLaundry = await addResource('laundry', 'Tvättstuga 2', 0, laundryFields);
  const sauna = await addResource('sauna', 'Bastu', 0, {
    houseRules: 'Sitt på en handduk och vädra efteråt.',
  });
  const guestApartment = await addResource('guest_apartment', 'Gästlägenhet', 35_000, {
    houseRules: 'Ta med egna lakan och städa före utcheckningen.',
  });
  await addResource('padel', 'Padelbana', 12_000);

  const bookings = [
    { actor: neighbours.nils, resource: laundry, dayCount: 1, slotIndex: 0 },
    { actor: neighbours.lukasz, resource: secondLaundry, dayCount: 1, slotIndex: 0 },
    { actor: resident, resource: laundry, dayCount: 1, slotIndex: 2 },
    { actor: neighbours.gunnel, resource: laundry, dayCount: 2, slotIndex: 1 },
    { actor: neighbours.lukasz, resource: sauna, dayCount: 1, slotIndex: 3 },
    { actor: neighbours.samira, resource: guestApartment, dayCount: 7, slotIndex: 0 },
  ];
  for (const { actor, resource, dayCount, slotIndex } of bookings) {
    const slots = computeSlots(resource.schedule, addDays(actor.today, dayCount), actor.timeZone);
    for (const { startsAt, endsAt } of slots.slice(slotIndex, slotIndex + 1)) {
      const { invoiceId } = await createBooking(dependencies, actor, {
        id: randomUUID(),
        resourceId: resource.id,
        startsAt: startsAt.toISOString(),
        endsAt: endsAt.toISOString(),
      });
      if (invoiceId !== null) {
        await payDemoInvoice(context, actor, invoiceId);
      }
    }
  }

  const { code } = await createWallScreen(dependencies, admin, {
    name: 'Källaren',
    resourceIds: [laundry.id, secondLaundry.id, sauna.id],
  });
  await pairWallScreen(dependencies, code, '127.0.0.1');

  const blockDate = addDays(admin.today, 3);
  for (const { id: resourceId } of [laundry, secondLaundry]) {
    await createBlock(dependencies, admin, {
      id: randomUUID(),
      resourceId,
      startDate: blockDate,
      startTime: '08:00',
      endDate: blockDate,
      endTime: '14:00',
      reason: 'Service av maskinerna',
      confirmedBookingIds: [],
      excludedBookingIds: [],
    });
  }
}
