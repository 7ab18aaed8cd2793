import type { InvoiceKind } from '@brf/contract/core/billing';
import type { Fulfilment } from '../../core/billing/invoices/fulfilment.ts';
import { confirmPaidBooking } from '../../modules/bookings/holds.ts';
import { revertBooking } from '../../modules/bookings/revoke-booking.ts';
import {
  fulfilGroceryOrder,
  revertGroceryOrder,
} from '../../modules/groceries/orders/fulfil-grocery-order.ts';
import { fulfilSale, revertSale } from '../../modules/marketplace/sales/fulfil-sale.ts';
import { serviceOrderFulfilment } from '../../modules/service-orders/billing/fulfil-service-order.ts';

export const fulfilments: Record<InvoiceKind, Fulfilment> = {
  fee: { fulfilInvoice: null, revertFulfilment: null },
  gym: { fulfilInvoice: null, revertFulfilment: null },
  booking: { fulfilInvoice: confirmPaidBooking, revertFulfilment: revertBooking },
  market: { fulfilInvoice: fulfilSale, revertFulfilment: revertSale },
  service: serviceOrderFulfilment,
  grocery: { fulfilInvoice: fulfilGroceryOrder, revertFulfilment: revertGroceryOrder },
};
