import { randomUUID } from 'node:crypto';
import * as listings from '@brf/contract/modules/marketplace';
import * as requests from '@brf/contract/modules/marketplace/requests';
import * as sales from '@brf/contract/modules/marketplace/sales';
import * as threads from '@brf/contract/modules/marketplace/threads';
import { uploadTestPhoto } from '../../factories/files.ts';
import {
  createTestDispute,
  createTestListing,
  createTestLoan,
  createTestLoanRequest,
  createTestPaidSale,
  createTestReservation,
  createTestThread,
  LISTING_FIELDS,
  LOAN_PERIOD,
} from '../../factories/marketplace.ts';
import {
  createTestResident,
  setTestModuleEnabled,
  type TestResident,
} from '../../factories/members.ts';
import { defineCase } from '../authorisation-case.ts';

/** Creating a sale requires the module, although acting on one does not. */
function enableMarketplace({ association }: TestResident) {
  return setTestModuleEnabled(association.admin, 'marketplace', true);
}

async function addNeighbour(owner: TestResident) {
  return { owner, neighbour: await createTestResident(owner.association) };
}

async function addOwner(neighbour: TestResident) {
  return { neighbour, owner: await createTestResident(neighbour.association) };
}

async function createListingInput(caller: TestResident) {
  const { id: fileId } = await uploadTestPhoto(caller);
  const id = await createTestListing(caller, 'give', { photoIds: [fileId] });
  return {
    ...LISTING_FIELDS.give,
    photoIds: [fileId],
    id,
    listingId: id,
    fileId,
    variant: 'full' as const,
    isClosed: true,
  };
}

async function createSentRequestInput(caller: TestResident) {
  const { requestId, listingId } = await createTestLoanRequest(await addOwner(caller));
  return { id: requestId, requestId, listingId, loanPeriod: LOAN_PERIOD };
}

async function createReceivedRequestInput(caller: TestResident) {
  const { requestId } = await createTestLoanRequest(await addNeighbour(caller));
  return { requestId };
}

async function createLoanInput(caller: TestResident) {
  const { requestId, listingId, neighbour } = await createTestLoan(await addNeighbour(caller));
  return { requestId, listingId, neighbourMembershipId: neighbour.membershipId };
}

async function createReservationInput(caller: TestResident) {
  const { saleId, listingId } = await createTestReservation(await addOwner(caller));
  return { id: saleId, saleId, listingId, expectedPriceOre: LISTING_FIELDS.sell.terms.priceOre };
}

async function createPurchaseInput(caller: TestResident) {
  const { saleId } = await createTestPaidSale(await addOwner(caller));
  return { saleId, problemDescription: 'Broken' };
}

async function createSaleInput(caller: TestResident) {
  const { saleId } = await createTestPaidSale(await addNeighbour(caller));
  return { saleId };
}

async function createDisputeInput({ association }: TestResident) {
  const { saleId } = await createTestDispute(await addOwner(await createTestResident(association)));
  return { saleId, decision: 'refund' as const };
}

async function createThreadInput(caller: TestResident) {
  const { threadId } = await createTestThread(await addNeighbour(caller));
  return { threadId, id: randomUUID(), body: 'Hello' };
}

const resident = { access: 'resident', module: 'marketplace' } as const;
const listing = { ...resident, createInput: createListingInput };
const ownRecord = { ...resident, isPrivate: true };
const receivedRequest = { ...ownRecord, createInput: createReceivedRequestInput };
const ownThread = { ...ownRecord, createInput: createThreadInput };
const ownSale = { access: 'payer', isPrivate: true, prepareCaller: enableMarketplace } as const;
const ownPurchase = { ...ownSale, createInput: createPurchaseInput };
const dispute = {
  createInput: createDisputeInput,
  prepareCaller: enableMarketplace,
} as const;

export const cases = [
  defineCase(listings.listListingsEndpoint, resident),
  defineCase(listings.listOwnListingsEndpoint, resident),
  defineCase(listings.getListingEndpoint, listing),
  defineCase(listings.downloadListingPhotoEndpoint, listing),
  defineCase(listings.createListingEndpoint, { ...listing, isPrivate: true }),
  defineCase(listings.updateListingEndpoint, { ...listing, isPrivate: true }),
  defineCase(listings.setListingClosedEndpoint, { ...listing, isPrivate: true }),
  defineCase(listings.removeListingEndpoint, { ...listing, access: 'moderate_content' }),

  defineCase(requests.listListingRequestsEndpoint, resident),
  defineCase(requests.createListingRequestEndpoint, {
    ...resident,
    createInput: createSentRequestInput,
  }),
  defineCase(requests.withdrawListingRequestEndpoint, {
    ...ownRecord,
    createInput: createSentRequestInput,
  }),
  defineCase(requests.approveListingRequestEndpoint, receivedRequest),
  defineCase(requests.declineListingRequestEndpoint, receivedRequest),
  defineCase(requests.cancelLoanEndpoint, { ...ownRecord, createInput: createLoanInput }),
  defineCase(requests.markLoanReturnedEndpoint, { ...ownRecord, createInput: createLoanInput }),

  defineCase(sales.getSellerOnboardingEndpoint, resident),
  defineCase(sales.startSellerOnboardingEndpoint, resident),
  defineCase(sales.reserveListingEndpoint, { ...resident, createInput: createReservationInput }),
  defineCase(sales.listSalesEndpoint, { access: 'payer' }),
  defineCase(sales.getSaleEndpoint, ownPurchase),
  defineCase(sales.cancelReservationEndpoint, { ...ownSale, createInput: createReservationInput }),
  defineCase(sales.refundSaleEndpoint, { ...ownSale, createInput: createSaleInput }),
  defineCase(sales.confirmSaleDeliveryEndpoint, ownPurchase),
  defineCase(sales.reportSaleProblemEndpoint, ownPurchase),
  defineCase(sales.listSaleDisputesEndpoint, { access: 'moderate_content' }),
  defineCase(sales.getSaleDisputeEndpoint, { ...dispute, access: 'moderate_content' }),
  defineCase(sales.decideSaleDisputeEndpoint, { ...dispute, access: 'moderate_content' }),

  defineCase(threads.openListingThreadEndpoint, { ...ownRecord, createInput: createLoanInput }),
  defineCase(threads.listListingThreadsEndpoint, resident),
  defineCase(threads.getListingThreadEndpoint, ownThread),
  defineCase(threads.listListingMessagesEndpoint, ownThread),
  defineCase(threads.createListingMessageEndpoint, ownThread),
];
