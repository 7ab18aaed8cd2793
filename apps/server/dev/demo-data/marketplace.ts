import { randomUUID } from 'node:crypto';
import type { ListingFields } from '@brf/contract/modules/marketplace';
import { addDays } from '@brf/contract/values/dates';
import { DAY_MS, HOUR_MS } from '../../src/infrastructure/clock.ts';
import type { MemberActor } from '../../src/infrastructure/http/actor.ts';
import { createListing } from '../../src/modules/marketplace/listings/listings.ts';
import type { ListingResult } from '../../src/modules/marketplace/listings/read-listings.ts';
import { createListingRequest } from '../../src/modules/marketplace/requests/create-request.ts';
import { reportSaleProblem } from '../../src/modules/marketplace/sales/disputes.ts';
import { reserveListing } from '../../src/modules/marketplace/sales/reserve-listing.ts';
import { findOrCreateSellerPayeeId } from '../../src/modules/marketplace/sales/sellers.ts';
import { createListingMessage } from '../../src/modules/marketplace/threads/messages.ts';
import { openListingThread } from '../../src/modules/marketplace/threads/threads.ts';
import { onboardDemoPayee, payDemoInvoice } from './billing.ts';
import { rewindClock, type DemoContext } from './demo-context.ts';
import { uploadDemoPhoto } from './files.ts';

interface DemoListing extends Omit<ListingFields, 'photoIds'> {
  imageName?: string;
  ageMs: number;
}

async function createDemoListing(
  context: DemoContext,
  owner: MemberActor,
  { imageName, ageMs, ...fields }: DemoListing,
): Promise<ListingResult> {
  const { dependencies } = context;
  if (fields.terms.type === 'sell') {
    await onboardDemoPayee(context, await findOrCreateSellerPayeeId(dependencies, owner));
  }
  const photoIds =
    imageName === undefined ? [] : [await uploadDemoPhoto(dependencies, owner, imageName)];
  return createListing(rewindClock(dependencies, ageMs), owner, {
    ...fields,
    id: randomUUID(),
    photoIds,
  });
}

/** Returns the id of the paid sale. */
async function buyDemoListing(
  context: DemoContext,
  buyer: MemberActor,
  listing: ListingResult,
): Promise<string> {
  const sale = await reserveListing(context.dependencies, buyer, {
    id: randomUUID(),
    listingId: listing.id,
    expectedPriceOre: listing.priceOre,
  });
  await payDemoInvoice(context, buyer, sale.invoiceId);
  return sale.id;
}

async function seedPurchase(context: DemoContext): Promise<void> {
  const { dependencies, resident, neighbours } = context;
  const listing = await createDemoListing(context, neighbours.samira, {
    title: 'Bordslampa i mässing',
    description: 'Fungerar fint. Glödlampa ingår.',
    terms: { type: 'sell', priceOre: 25_000 },
    imageName: 'lamp',
    ageMs: 3 * DAY_MS,
  });
  await buyDemoListing(context, resident, listing);
  const { id: threadId } = await openListingThread(dependencies, resident, {
    listingId: listing.id,
    neighbourMembershipId: resident.membershipId,
  });
  await createListingMessage(rewindClock(dependencies, 2 * HOUR_MS), resident, {
    id: randomUUID(),
    threadId,
    body: 'Hej! Jag tar gärna lampan. När kan jag hämta den?',
  });
  await createListingMessage(rewindClock(dependencies, HOUR_MS), neighbours.samira, {
    id: randomUUID(),
    threadId,
    body: 'Vad kul! Jag är hemma efter klockan 18.',
  });
}

async function seedDispute(context: DemoContext): Promise<void> {
  const { nils, lukasz } = context.neighbours;
  const listing = await createDemoListing(context, lukasz, {
    title: 'Kaffebryggare',
    description: 'Två år gammal och nyligen avkalkad.',
    terms: { type: 'sell', priceOre: 40_000 },
    ageMs: 6 * DAY_MS,
  });
  await reportSaleProblem(context.dependencies, nils, {
    saleId: await buyDemoListing(context, nils, listing),
    problemDescription: 'Värmeplattan blir inte varm.',
  });
}

async function seedLoans(context: DemoContext): Promise<void> {
  const { dependencies, resident, neighbours } = context;
  const { today } = resident;
  const terms = { type: 'lend', lendUntil: addDays(today, 120) } as const;
  await createDemoListing(context, neighbours.lukasz, {
    title: 'Trappstege',
    description: 'Fyra steg. Räcker för att nå taklampan.',
    terms,
    imageName: 'ladder',
    ageMs: 2 * DAY_MS,
  });
  const drill = await createDemoListing(context, resident, {
    title: 'Slagborrmaskin',
    description: 'Det här ingår: två batterier och borr för betong.',
    terms,
    imageName: 'drill',
    ageMs: 9 * HOUR_MS,
  });
  await createListingRequest(dependencies, neighbours.nils, {
    id: randomUUID(),
    listingId: drill.id,
    loanPeriod: { startsOn: addDays(today, 1), endsOn: addDays(today, 3) },
  });
}

async function seedOtherListings(context: DemoContext): Promise<void> {
  const { nils, gunnel, samira } = context.neighbours;
  await createDemoListing(context, nils, {
    title: 'Gul fåtölj',
    description: 'Skick: mycket gott\nMått: 78 × 82 × 95 cm\nHämtas: port 4, kvällstid',
    terms: { type: 'sell', priceOre: 90_000 },
    imageName: 'armchair',
    ageMs: 3 * HOUR_MS,
  });
  await createDemoListing(context, gunnel, {
    title: 'Fikus med kruka',
    description: 'Har blivit för stor för mitt fönster.',
    terms: { type: 'give' },
    imageName: 'plant',
    ageMs: DAY_MS,
  });
  await createDemoListing(context, samira, {
    title: 'Barnstol till cykel',
    description: 'Jag söker: en sits för pakethållaren\nBudget: runt 300 kr',
    terms: { type: 'purchase_request' },
    ageMs: 4 * DAY_MS,
  });
}

export async function seedMarketplace(context: DemoContext): Promise<void> {
  await seedPurchase(context);
  await seedDispute(context);
  await seedLoans(context);
  await seedOtherListings(context);
}
