import { randomUUID } from 'node:crypto';
import {
  createListingEndpoint,
  getListingEndpoint,
  updateListingEndpoint,
  type ListingFields,
} from '@brf/contract/modules/marketplace';
import {
  approveListingRequestEndpoint,
  createListingRequestEndpoint,
  type LoanPeriod,
} from '@brf/contract/modules/marketplace/requests';
import {
  getSaleEndpoint,
  getSellerOnboardingEndpoint,
  reportSaleProblemEndpoint,
  reserveListingEndpoint,
  startSellerOnboardingEndpoint,
} from '@brf/contract/modules/marketplace/sales';
import {
  createListingMessageEndpoint,
  openListingThreadEndpoint,
} from '@brf/contract/modules/marketplace/threads';
import { runJobs } from '../clients/control-client.ts';
import {
  completeTestOnboarding,
  listTestLedgerEntries,
  startTestPayment,
  submitTestCard,
} from './billing.ts';
import { createTestAssociation, createTestResident, type TestResident } from './members.ts';

const PRICE_ORE = 50_000;
export const LOAN_PERIOD = { startsOn: '2027-02-03', endsOn: '2027-02-05' };

export const LISTING_FIELDS = {
  sell: {
    title: 'Bookcase',
    description: 'Solid oak',
    terms: { type: 'sell', priceOre: PRICE_ORE },
    photoIds: [],
  },
  lend: {
    title: 'Drill',
    description: '',
    terms: { type: 'lend', lendUntil: '2099-12-31' },
    photoIds: [],
  },
  give: { title: 'Plant', description: '', terms: { type: 'give' }, photoIds: [] },
} satisfies Record<string, ListingFields>;

interface Traders {
  owner: TestResident;
  neighbour: TestResident;
}

export async function createTestTraders(): Promise<Traders> {
  const association = await createTestAssociation({ modules: ['marketplace'] });
  return {
    owner: await createTestResident(association, { name: 'Nils Berg' }),
    neighbour: await createTestResident(association),
  };
}

async function onboardTestSeller({ apiClient }: TestResident) {
  const { status } = await apiClient.callEndpoint(getSellerOnboardingEndpoint, {});
  if (status !== 'completed') {
    const { onboardingUrl } = await apiClient.callEndpoint(startSellerOnboardingEndpoint, {});
    await completeTestOnboarding(onboardingUrl);
    await apiClient.callEndpoint(getSellerOnboardingEndpoint, {});
  }
}

/** Onboards the owner if the type is `sell`. Returns the listing's id. */
export async function createTestListing(
  owner: TestResident,
  type: keyof typeof LISTING_FIELDS,
  fields: Partial<ListingFields> = {},
) {
  if (type === 'sell') {
    await onboardTestSeller(owner);
  }
  const { id } = await owner.apiClient.callEndpoint(createListingEndpoint, {
    id: randomUUID(),
    ...LISTING_FIELDS[type],
    ...fields,
  });
  return id;
}

export async function createTradersAndListing(
  type: keyof typeof LISTING_FIELDS,
  traders?: Traders,
) {
  const { owner, neighbour } = traders ?? (await createTestTraders());
  const listingId = await createTestListing(owner, type);
  return { owner, neighbour, admin: owner.association.admin, listingId };
}

export function getTestListing(member: TestResident, listingId: string) {
  return member.apiClient.callEndpoint(getListingEndpoint, { listingId });
}

export function setTestListingPrice(owner: TestResident, listingId: string, priceOre: number) {
  return owner.apiClient.callEndpoint(updateListingEndpoint, {
    ...LISTING_FIELDS.sell,
    listingId,
    terms: { type: 'sell', priceOre },
  });
}

export function reserveTestListing(buyer: TestResident, listingId: string) {
  return buyer.apiClient.callEndpoint(reserveListingEndpoint, {
    id: randomUUID(),
    listingId,
    expectedPriceOre: PRICE_ORE,
  });
}

export function getTestSale(member: TestResident, saleId: string) {
  return member.apiClient.callEndpoint(getSaleEndpoint, { saleId });
}

/** `neighbour` reserves an item that `owner` sells for 500 kr. */
export async function createTestReservation(traders?: Traders) {
  const trade = await createTradersAndListing('sell', traders);
  const { id: saleId, invoiceId } = await reserveTestListing(trade.neighbour, trade.listingId);
  return { ...trade, saleId, invoiceId };
}

export async function createTestPaidSale(traders?: Traders) {
  const reservation = await createTestReservation(traders);
  const paymentUrl = await startTestPayment(reservation.neighbour, reservation.invoiceId);
  await submitTestCard(paymentUrl);
  return { ...reservation, paymentUrl };
}

export async function createTestDispute(traders?: Traders) {
  const sale = await createTestPaidSale(traders);
  await sale.neighbour.apiClient.callEndpoint(reportSaleProblemEndpoint, {
    saleId: sale.saleId,
    problemDescription: 'A shelf is missing',
  });
  return sale;
}

/** Runs the due jobs, then returns the type of each movement of the payment's money. */
export async function executeTestTransfers(paymentUrl: string) {
  await runJobs();
  const entries = await listTestLedgerEntries(paymentUrl);
  return entries.map(({ type }) => type);
}

/** Returns the request's id. A request for a gift has no `loanPeriod`. */
export async function createTestRequest(
  requester: TestResident,
  listingId: string,
  loanPeriod: LoanPeriod | null = null,
) {
  const { id } = await requester.apiClient.callEndpoint(createListingRequestEndpoint, {
    id: randomUUID(),
    listingId,
    loanPeriod,
  });
  return id;
}

export function approveTestRequest(owner: TestResident, requestId: string) {
  return owner.apiClient.callEndpoint(approveListingRequestEndpoint, { requestId });
}

export async function createTestLoanRequest(traders?: Traders) {
  const trade = await createTradersAndListing('lend', traders);
  const requestId = await createTestRequest(trade.neighbour, trade.listingId, LOAN_PERIOD);
  return { ...trade, requestId };
}

export async function createTestLoan(traders?: Traders) {
  const request = await createTestLoanRequest(traders);
  await approveTestRequest(request.owner, request.requestId);
  return request;
}

export async function createTestThread(traders?: Traders) {
  const trade = await createTradersAndListing('give', traders);
  const { id: threadId } = await trade.neighbour.apiClient.callEndpoint(openListingThreadEndpoint, {
    listingId: trade.listingId,
    neighbourMembershipId: trade.neighbour.membershipId,
  });
  return { ...trade, threadId };
}

export function createTestListingMessage(
  author: TestResident,
  threadId: string,
  body = 'Is it still available?',
) {
  return author.apiClient.callEndpoint(createListingMessageEndpoint, {
    id: randomUUID(),
    threadId,
    body,
  });
}
