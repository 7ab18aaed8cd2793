import { RESOURCE_PRESETS } from '@brf/contract/modules/bookings/presets';
import { createBookingPinEndpoint } from '@brf/contract/modules/bookings/wall-screens';
import type { Page } from '@playwright/test';
import { createResidentAndResource } from '../apps/server/test/factories/bookings.ts';
import { createTestWallScreen } from '../apps/server/test/factories/wall-screens.ts';
import { openPreview } from './preview.ts';

/** Pairs `page` with a new association's laundry room, and returns a resident who has a PIN. */
export async function openWallScreen(page: Page) {
  const { resident, resource } = await createResidentAndResource({
    ...RESOURCE_PRESETS.laundry,
    name: 'Tvättstuga',
    kind: 'laundry',
  });
  const { code } = await createTestWallScreen(resident.association, [resource]);
  await page.setViewportSize({ width: 1280, height: 800 });
  await openPreview(page, undefined, 'screen');
  await page.getByRole('textbox').fill(code);
  await page.keyboard.press('Enter');
  await page.getByRole('table').waitFor();
  const credentials = await resident.apiClient.callEndpoint(createBookingPinEndpoint, {});
  return { resident, resource, credentials };
}

/** Taps tomorrow's last slot, and enters the PIN on the keypad. */
export async function enterWallBooking(
  page: Page,
  { apartmentNumber, pin }: { apartmentNumber: string; pin: string },
) {
  await page.getByRole('row').nth(2).getByRole('button').last().click();
  await page.locator('[name=apartmentNumber]').fill(apartmentNumber);
  for (const key of ['next', ...pin.split('')]) {
    await page.locator(`[data-key="${key}"]`).click();
  }
}
