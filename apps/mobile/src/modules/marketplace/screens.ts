import { listingLink } from '@brf/contract/modules/marketplace';
import {
  saleDisputeLink,
  saleDisputesLink,
  saleLink,
  sellerAccountLink,
} from '@brf/contract/modules/marketplace/sales';
import { listingThreadLink } from '@brf/contract/modules/marketplace/threads';
import { guardPosting } from '../../core/accounts/posting-suspension.tsx';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { EditListingScreen, NewListingScreen } from './listings/listing-form-screens.tsx';
import { ListingScreen } from './listings/listing-screen.tsx';
import type { ListingTemplate } from './listings/listing-templates.ts';
import { MarketplaceScreen } from './marketplace-screen.tsx';
import { OwnTradesScreen, PaidTradesScreen } from './own-trades-screen.tsx';
import { LoanRequestScreen } from './requests/loan-request-screen.tsx';
import { SaleDisputeScreen, SaleDisputesScreen } from './sales/sale-dispute-screens.tsx';
import { SaleProblemScreen } from './sales/sale-problem-screen.tsx';
import { SaleScreen } from './sales/sale-screen.tsx';
import { SellerAccountScreen } from './sales/seller-account-screen.tsx';
import { ListingThreadScreen, ListingThreadsScreen } from './threads/listing-thread-screens.tsx';

export type MarketplaceParamList = {
  Marketplace: undefined;
  OwnTrades: undefined;
  PaidTrades: undefined;
  NewListing: { template: ListingTemplate };
  Listing: { listingId: string };
  EditListing: { listingId: string };
  LoanRequest: { listingId: string };
  ListingThreads: undefined;
  ListingThread: { threadId: string };
  Sale: { saleId: string };
  SaleProblem: { saleId: string };
  SellerAccount: undefined;
  SaleDisputes: undefined;
  SaleDispute: { saleId: string };
};

const residentAccess = { access: 'resident', module: 'marketplace' } as const;

export const marketplaceScreens: ScreenDefinitions<MarketplaceParamList> = {
  Marketplace: {
    ...residentAccess,
    component: MarketplaceScreen,
    titleKey: 'marketplace.title',
    path: 'marketplace',
  },
  OwnTrades: {
    ...residentAccess,
    component: OwnTradesScreen,
    titleKey: 'marketplace.own.title',
    path: 'marketplace/own',
  },
  SellerAccount: {
    ...residentAccess,
    component: SellerAccountScreen,
    titleKey: 'marketplace.onboarding.title',
    path: sellerAccountLink.pattern,
  },
  NewListing: {
    ...residentAccess,
    component: guardPosting(NewListingScreen),
    titleKey: 'marketplace.newListing',
  },
  Listing: {
    ...residentAccess,
    component: ListingScreen,
    titleKey: 'marketplace.listing',
    path: listingLink.pattern,
  },
  EditListing: {
    ...residentAccess,
    component: guardPosting(EditListingScreen),
    titleKey: 'marketplace.editListing',
  },
  LoanRequest: {
    ...residentAccess,
    component: LoanRequestScreen,
    titleKey: 'marketplace.requests.borrow',
  },
  ListingThreads: {
    ...residentAccess,
    component: ListingThreadsScreen,
    titleKey: 'marketplace.threads.title',
    path: 'marketplace/messages',
  },
  ListingThread: {
    ...residentAccess,
    component: ListingThreadScreen,
    titleKey: 'marketplace.threads.title',
    path: listingThreadLink.pattern,
  },
  SaleDisputes: {
    component: SaleDisputesScreen,
    titleKey: 'marketplace.disputes.title',
    path: saleDisputesLink.pattern,
    access: 'moderate_content',
    module: 'marketplace',
  },
  // These stay available after a move-out and while the module is disabled, so that a paid sale can end.
  PaidTrades: { component: PaidTradesScreen, titleKey: 'marketplace.own.title', access: 'payer' },
  Sale: {
    component: SaleScreen,
    titleKey: 'marketplace.title',
    path: saleLink.pattern,
    access: 'payer',
  },
  SaleProblem: {
    component: SaleProblemScreen,
    titleKey: 'marketplace.sales.reportProblem',
    access: 'payer',
  },
  SaleDispute: {
    component: SaleDisputeScreen,
    titleKey: 'marketplace.sales.problem',
    path: saleDisputeLink.pattern,
    access: 'moderate_content',
  },
};
